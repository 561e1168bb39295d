import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 30_000 });

// A mutation that is still pending when its test ends renews its garbage collection timer forever.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// react-native-sortables causes both: it passes the dependency lists that only a browser needs,
// and it reads the native tag of its scroll view, which the test renderer does not have.
const IGNORED_WARNING =
  /^\[Reanimated\] (Dependencies should only be used on the web|animatedRef is not initialized)/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNING.test(message)) printWarning(message, ...details);
};

// The app runs on real timers and a real database, so it also renders between the steps of a
// test, and tests wait for the result with findBy. Events and renders still run inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
