import { fireEvent, screen } from '@testing-library/react-native';

import { insertPlan } from '@/test/factories/records';
import { createTestProject, readRows, setProjectStatus } from '@/test/factories/store';
import { createCiscoLog } from '@/test/factories/switchOutput';
import { pressButton, renderProject } from '@/test/support/renderApp';

async function renderSwitchCheck() {
  const context = await createTestProject();
  await insertPlan(context, ['moved']);
  await setProjectStatus(context, 'in_cutover');
  await renderProject(context, 'Cutover');
  await pressButton('Check from switch output');
  return context;
}

async function pasteOutput(context, hostname) {
  const log = createCiscoLog([{ label: 'Te1/0/1', status: 'notconnect' }], { hostname });
  context.system.readClipboard.mockResolvedValue(log);
  await pressButton('Paste');
}

describe('switch check', () => {
  it('copies the commands of the chosen platform', async () => {
    const { system } = await renderSwitchCheck();
    await fireEvent.press(await screen.findByRole('radio', { name: 'Aruba CX' }));

    await pressButton('Copy commands');

    expect(system.writeClipboard).toHaveBeenCalledWith(
      'no page\nshow interface brief\nshow mac-address-table\n',
    );
  });

  it('refuses output of the current switch', async () => {
    const context = await renderSwitchCheck();

    await pasteOutput(context, 'old-1');

    expect(await screen.findByText(/^This is output of old-1, a current switch/)).toBeOnTheScreen();
  });

  it('changes nothing before the verdicts are applied', async () => {
    const context = await renderSwitchCheck();

    await pasteOutput(context, 'new-1');

    await screen.findByText('Once applied: 1 failed.');
    expect(await readRows(context, 'mappings')).toMatchObject([{ state: 'moved', verdict: null }]);
  });
});
