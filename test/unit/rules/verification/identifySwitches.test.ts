import { parseTerminalLog } from '@/lib/import/switchOutput/parseSwitchOutput';
import { identifySwitches } from '@/lib/rules/verification/identifySwitches';
import {
  CISCO_MAC_HEADER,
  createCiscoLog,
  createVerificationPlan,
} from '@/test/factories/switchOutput';

const PLAN = createVerificationPlan([{}, { destDeviceName: 'new-2' }]);

function createLog(hostname, ports = [{}, {}]) {
  return createCiscoLog(ports, { hostname });
}

function identifyLog(log, chosenDeviceId = null) {
  return identifySwitches(PLAN, parseTerminalLog(log), chosenDeviceId);
}

describe('identifySwitches', () => {
  it('matches each hostname to a target switch, ignoring case', () => {
    expect(identifyLog(createLog('NEW-1') + createLog('new-2')).targetOutputs).toMatchObject([
      { deviceId: 'new-1' },
      { deviceId: 'new-2' },
    ]);
  });

  it.each([
    ['old-1', 'This is output of old-1, a current switch. Run the commands on the target switch.'],
    ['core', 'This is output of core, which is not a switch of this project.'],
  ])('refuses output of %s', (hostname, message) => {
    expect(identifyLog(createLog(hostname))).toEqual({ status: 'other_hostname', message });
  });

  it('does not guess the switch of output without a prompt', () => {
    expect(identifyLog(createLog(null)).status).toBe('no_hostname');
  });

  it('prefers the chosen switch to the hostname', () => {
    expect(identifyLog(createLog('old-1'), 'new-1').targetOutputs).toMatchObject([
      { deviceId: 'new-1' },
    ]);
  });

  it('rejects the ports of a current switch even when a target is chosen', () => {
    const log = createLog(null, [{ label: 'Fa0/1' }, { label: 'Fa0/2' }]);

    expect(identifyLog(log, 'new-1').message).toContain('lists the ports of old-1');
  });

  it('rejects output without any destination port', () => {
    expect(identifyLog(createLog('new-1', [{ label: 'Te9/0/1' }])).message).toContain(
      'none of the destination ports',
    );
  });

  it('rejects text without a table', () => {
    expect(identifyLog('% Invalid input').message).toContain('no interface status or MAC table');
  });

  it('rejects a MAC table without an interface status', () => {
    expect(identifyLog(CISCO_MAC_HEADER).message).toContain('has no interface status');
  });

  it('leaves out another switch in the same log, with a warning', () => {
    expect(identifyLog(createLog('old-1') + createLog('new-1'))).toMatchObject({
      targetOutputs: [{ deviceId: 'new-1' }],
      warnings: ['The output of old-1 is left out: it is not a target switch.'],
    });
  });
});
