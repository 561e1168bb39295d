import type { HelpTopic } from '@/types/help';

export const PLANNING_TOPICS = {
  overview: {
    title: 'How Patchover works',
    summary: 'Plan, cut over, hand over',
    icon: 'map-outline',
    entries: [
      {
        heading: 'Plan',
        text: 'Bring in the current switch, add the target switch and give each cable a destination in the port map. Comparison lists what is still missing.',
      },
      {
        heading: 'Cut over',
        text: 'Start the cutover and move one cable per tap. Verify each link by hand, or all at once from the new switch’s output.',
      },
      {
        heading: 'Hand over',
        text: 'Sign off, share the PDF report and save the project file.',
      },
      {
        heading: 'Cable states',
        text: 'A cable goes from Mapped to Moved, then to Verified or Failed. Rolled back means that it is in the old switch again. A port without a destination is Unmapped.',
      },
    ],
  },
  devices: {
    title: 'Devices and racks',
    summary: 'Switches, panels and endpoints',
    icon: 'dns-outline',
    entries: [
      {
        heading: 'Current and target',
        text: 'Cables move from a current switch to a target switch. A stack is one device.',
      },
      {
        heading: 'Ports without typing',
        text: 'Choose a model to fill in its port names and uplinks. For any other device give a port count, or a pattern such as Gi[1-2]/0/[1-48].',
      },
      {
        heading: 'Port settings',
        text: 'Open a device and choose Edit ports to set the VLAN, speed or description of one port or of several. Save, next port steps through them in order.',
      },
      {
        heading: 'Panels and endpoints',
        text: 'Open an endpoint, or tap a free port of a panel, and choose Connect to a switch port. Connect a range patches a whole panel at once.',
      },
      {
        heading: 'Racks',
        text: 'A device with a U position appears in Racks; choose Place to give it one. A target may share the position of the switch that it replaces.',
      },
    ],
  },
  import: {
    title: 'Import',
    summary: 'Cut sheets and patch schedules',
    icon: 'tray-arrow-down',
    entries: [
      {
        heading: 'What you can import',
        text: 'A CSV file saved as CSV UTF-8, cells pasted from a spreadsheet, or the terminal output of the current switch. The limit is 5,000 rows and 10 MB.',
      },
      {
        heading: 'Check the columns',
        text: 'Patchover guesses the header row and what each column holds. Correct any guess before you check the rows. Nothing is saved until you import.',
      },
      {
        heading: 'Rows with errors',
        text: 'Only valid rows are imported. Export the rejected rows with their messages, fix them and import that file.',
      },
      {
        heading: 'Importing again',
        text: 'Identical rows are skipped and blanks are filled. A value that differs is an error unless you choose to overwrite. Cables that have moved never change.',
      },
    ],
  },
  portMap: {
    title: 'Port map',
    summary: 'Where each cable goes',
    icon: 'ethernet',
    entries: [
      {
        heading: 'Auto-map',
        text: 'Same position keeps each cable in the same place on the new switch, across vendors. Fill in order packs the cables from a port that you choose. Auto-map never overwrites a mapping.',
      },
      {
        heading: 'One port at a time',
        text: 'Open a row and tap Choose destination, or Edit to change one. If the new destination is already taken, Edit offers to swap the two. Tapping a port on a faceplate opens its cable.',
      },
      {
        heading: 'Not moving',
        text: 'A port is in use if its link was up, or it has a cable path, a description or a VLAN other than 1. Each port in use needs a destination or Not moving before sign-off.',
      },
      {
        heading: 'Many ports at once',
        text: 'Choose Select ports to map, unmap or mark several ports, or to generate their steps. Search finds ports, descriptions, cable labels and MAC addresses.',
      },
    ],
  },
  cablePaths: {
    title: 'Cable paths',
    summary: 'From the endpoint to the switch',
    icon: 'ray-start-vertex-end',
    entries: [
      {
        heading: 'Recording a path',
        text: 'A path runs from an endpoint through any patch panels to the source port. Import a patch schedule, use Connect a range in the port map, or edit the hops of one mapping.',
      },
      {
        heading: 'Broken paths',
        text: 'The trace shows where a path breaks and why. A broken path is a warning and never stops you moving the cable.',
      },
    ],
  },
  comparison: {
    title: 'Comparison',
    summary: 'Check the plan before the night',
    icon: 'compare-horizontal',
    entries: [
      {
        heading: 'What it checks',
        text: 'Ports without a destination, free capacity, VLANs, speeds, cable paths and rack positions. Tap a finding to go to where it is fixed.',
      },
      {
        heading: 'Not recorded',
        text: 'A VLAN or speed is compared only when both ports have one. Enter the target’s values under Devices, or import them. They are never copied from the source.',
      },
    ],
  },
  checklist: {
    title: 'Checklist',
    summary: 'The order of the work',
    icon: 'format-list-checks',
    entries: [
      {
        heading: 'Building it',
        text: 'Start from the standard checklist, generate steps from the port map, copy another project’s steps or write your own.',
      },
      {
        heading: 'Order',
        text: 'Cutover offers the cables in the order of their steps. Drag steps to reorder them while planning. During a cutover you can still add steps at the end.',
      },
      {
        heading: 'Finishing a step',
        text: 'A step is done once all of its cables are moved or verified. Skipping needs a reason.',
      },
    ],
  },
} satisfies Record<string, HelpTopic>;
