import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/app/App';
import { savePreferences } from '@/lib/commands/preferences';
import { createTestStore } from '@/test/factories/store';

const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1194, height: 834 };

/** Mounts the app on `store`, or on a fresh install. */
export async function renderApp(store?, { size = PHONE_SIZE } = {}) {
  const services = store ?? (await createTestStore());
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  await render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}

/** Mounts the app at a drawer section of the project from `createTestProject`. */
export async function renderProject(context, section = 'Home', options = {}) {
  await savePreferences(context.database, {
    lastLocation: { projectId: context.projectId, section },
  });
  await renderApp(context, options);
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Answers the prompt that precedes the first write of a launch. */
export async function confirmOperator() {
  await screen.findByText('Who is working?');
  await pressButton('Continue');
}
