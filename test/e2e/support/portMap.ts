import { getButton, isPhone, openGeneratedProject, openSection, pressButton } from './actions';

export async function openPortMap(page, projectOptions) {
  await openGeneratedProject(page, projectOptions);
  await openSection(page, 'Port map');
}

/** `ends` is the source, followed by " to " and the destination if there is one. */
export function getMappingRow(page, ends) {
  return page.getByRole('button', { name: new RegExp(`^${ends},`) });
}

export async function openMappingEditor(page, ends) {
  await getMappingRow(page, ends).click();
  await pressButton(page, 'Edit');
}

export async function openPicker(page, fieldLabel) {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}:`) }).click();
}

export async function openConnectRange(page) {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Connect a range');
}

/** In an open device picker, types `name` and presses the button that creates the device. */
export async function createDeviceInPicker(page, name, buttonName) {
  await page.getByRole('searchbox', { name: 'Device name' }).fill(name);
  await pressButton(page, buttonName);
}

export async function startSelecting(page) {
  if (isPhone(page)) await pressButton(page, 'More actions');
  await getButton(page, 'Select ports').click();
}

export async function searchPorts(page, searchText) {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox', { name: 'Search ports' }).fill(searchText);
}

/** Sockets are hidden from the accessibility tree, so this taps the position of a socket's number. */
export async function tapSocket(page, deviceName, socketNumber) {
  const faceplate = page.getByRole('img', { name: new RegExp(`^Front of ${deviceName}`) });
  // A forced click does not wait for the faceplate to stop moving.
  await faceplate.hover();
  await faceplate.getByText(String(socketNumber), { exact: true }).click({ force: true });
}
