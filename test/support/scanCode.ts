import { act, screen } from '@testing-library/react-native';

import { pressButton } from './renderApp';

/** Opens Scan and emits each of `codes` from the camera in the same frame. */
export async function scanCode(context, ...codes) {
  await pressButton('Scan');
  await screen.findByRole('button', { name: 'Turn torch on' });
  await act(async () => {
    for (const code of codes) context.scanner.emitCode(code);
  });
}
