import { fireEvent, screen } from '@testing-library/react-native';

import { getPreferences } from '@/lib/queries/preferences';
import { pressButton, renderApp, TABLET_SIZE } from '@/test/support/renderApp';

it.each([
  ['Dark', 'radio', { theme: 'dark' }],
  ['Haptics', 'switch', { isHapticsEnabled: false }],
  ['Letter', 'radio', { paperSize: 'letter' }],
])('stores the change when %s is pressed', async (name, role, expectedPreferences) => {
  const { database } = await renderApp(undefined, { size: TABLET_SIZE });
  await pressButton('Preferences');

  await fireEvent.press(await screen.findByRole(role, { name }));

  expect(await getPreferences(database)).toMatchObject(expectedPreferences);
});
