import { formatTerminalLog, listAccessPorts, listUplinkPorts } from '@/dev/samples/sampleCabling';
import { createCiscoLog } from '@/test/factories/switchOutput';

import { captureScreen } from './captureScreen';
import {
  confirmOperator,
  loadSampleProjects,
  openGeneratedProject,
  openProject,
  openSection,
  pressButton,
  pressGuardedButton,
} from '../e2e/support/actions';
import { showPane } from '../e2e/support/cutover';
import { test } from '../e2e/support/fixtures';
import {
  createBaselinedCutover,
  enterSwitchOutput,
  openSwitchCheck,
} from '../e2e/support/switchCheck';

const PORT_BY_ENDPOINT_NAME = {
  'Desk 3-01': { macs: [1] },
  'Desk 3-02': { macs: [3] },
  'Desk 3-03': { macs: [2] },
  'Door controller by the east stairs and lifts': { status: 'notconnect' },
  'Camera 3E': { vlan: '1', macs: [5] },
  'AP-3-12': { speed: 'a-100', macs: [6] },
  'Printer 3E': {},
  'Desk 3-04': { macs: [8] },
  'Room panel': { macs: [9] },
  'Desk 3-05': { status: 'notconnect' },
};

test('switch check', async ({ page }) => {
  const ports = Object.values(PORT_BY_ENDPOINT_NAME);
  await createBaselinedCutover(page, Object.keys(PORT_BY_ENDPOINT_NAME), 8);
  await openSwitchCheck(page);
  await captureScreen(page, 'switch-check');
  await enterSwitchOutput(page, createCiscoLog(ports, { hostname: 'old-1' }));
  await captureScreen(page, 'switch-check-wrong-switch');
  await enterSwitchOutput(page, createCiscoLog(ports));
  await captureScreen(page, 'switch-check-verdicts');
  await pressGuardedButton(page, 'Apply verdicts');
  await pressGuardedButton(page, 'Pass undecided');
  await captureScreen(page, 'switch-check-pass-undecided');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Desk 3-02, /);
  await captureScreen(page, 'switch-check-evidence');
});

/** The moved cables of the floor refresh sample, with two desks swapped and a door reader down. */
function createSampleTargetLog() {
  const swappedLabels = { 'Gi2/0/2': 'Gi2/0/3', 'Gi2/0/3': 'Gi2/0/2' };
  const accessPorts = listAccessPorts(3, [
    'DDD.CAD.DDD.D.D.DAD.DD..DDD.CAD.DDD.DDD.DAC.DDD.',
    'DDD.C'.padEnd(48, '.'),
  ]).map((port) => ({ ...port, label: swappedLabels[port.label] ?? port.label }));
  const uplinkPorts = [1, 2].map((memberNumber) => ({
    ...listUplinkPorts(memberNumber)[0],
    label: `Te${memberNumber}/1/1`,
  }));
  return formatTerminalLog('idf3-new', [...accessPorts, ...uplinkPorts]);
}

test('switch check of a sample project', async ({ page }) => {
  await loadSampleProjects(page);
  await openProject(page, 'Floor 3 access refresh');
  await openSection(page, 'Cutover');
  await openSwitchCheck(page);
  await enterSwitchOutput(page, createSampleTargetLog());
  await captureScreen(page, 'switch-check-sample');
  await pressGuardedButton(page, 'Apply verdicts');
  await confirmOperator(page);
  await pressButton(page, 'Back');
  await showPane(page, 'Verify');
  await pressButton(page, / · Failed · Desk 3-29/);
  await captureScreen(page, 'cutover-fault');
});

test('switch check of an incomplete log', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 300, isInCutover: true });
  await openSection(page, 'Cutover');
  await openSwitchCheck(page);
  await captureScreen(page, 'switch-check-no-baseline');
  const log = createCiscoLog([{}, {}], { hostname: null, hasMacTable: false });
  await enterSwitchOutput(page, `${log}Gi1/0/3 Desk 3 conn`);
  await captureScreen(page, 'switch-check-choose-switch');
  await pressButton(page, 'new-1');
  await captureScreen(page, 'switch-check-incomplete');
  await pressButton(page, 'Show');
  await captureScreen(page, 'switch-check-unread-lines');
});

test('switch check without mappings', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 4, isMapped: false, isInCutover: true });
  await openSection(page, 'Cutover');
  await openSwitchCheck(page);
  await captureScreen(page, 'switch-check-empty');
});
