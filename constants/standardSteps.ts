/** The standard checklist of a switch replacement. The steps that move cables go in the middle. */

export interface StandardStep {
  title: string;
  notes: string;
}

export const PREPARATION_STEPS: readonly StandardStep[] = [
  {
    title: 'Announce the change',
    notes:
      'Confirm that the change is approved, tell the service desk, and silence monitoring for these switches.',
  },
  {
    title: 'Back up the configurations',
    notes:
      'Save the running configuration of each current and target switch, and copy it off the switch. Check console access.',
  },
  {
    title: 'Capture the baseline',
    notes:
      'Import the interface status and MAC address table of each current switch. Also keep its neighbor, PoE and spanning tree output.',
  },
  {
    title: 'Photograph the rack',
    notes:
      'Take the front and rear, close enough to read the cable labels. Label any cable without one.',
  },
];

export const UPLINK_STEP: StandardStep = {
  title: 'Move the uplinks first',
  notes:
    'Before moving access ports, confirm trunks, port channels, the spanning tree root and management access on the target.',
};

export const CLOSING_STEPS: readonly StandardStep[] = [
  {
    title: 'Check links against the baseline',
    notes:
      'Use Check from switch output with the target’s interface status and MAC address table. Look at error counters and the log.',
  },
  {
    title: 'Test phones, Wi-Fi and critical devices',
    notes:
      'Confirm PoE and DHCP, make a call, join the wireless network, and check cameras, doors and printers.',
  },
  {
    title: 'Decide to keep or back out',
    notes:
      'If a critical service is still down, back out while there is time. Back out, in Cutover, lists the cables in reverse order.',
  },
  {
    title: 'Save and clean up',
    notes:
      'Save and back up the target configuration, power down the old switches, dress and photograph the cables, and resume monitoring.',
  },
];
