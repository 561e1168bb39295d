import type { HelpTopic } from '@/types/help';

export const CLOSE_OUT_TOPICS = {
  history: {
    title: 'History',
    summary: 'Who changed what, and when',
    icon: 'history',
    entries: [
      {
        heading: 'Every change is recorded',
        text: 'Each entry holds the operator, the time and the values before and after. Entries cannot be edited or deleted. Change the operator from the menu when someone takes over.',
      },
      {
        heading: 'Finding a change',
        text: 'Search for any part of a port, name, reason or note. An entry must contain every word. The two filters narrow the list by kind of record and by action.',
      },
      {
        heading: 'Integrity',
        text: 'Each entry is chained to the one before it, and History checks the chain when it opens. This makes the log tamper-evident. To confirm a copy, compare its head hash with the one printed in the report.',
      },
    ],
  },
  signOff: {
    title: 'Sign-off',
    summary: 'Close the job',
    icon: 'check-decagram-outline',
    entries: [
      {
        heading: 'Blockers',
        text: 'Cables that are not verified, ports in use without a decision, and open critical issues. To sign with blockers, choose Override and give a reason. The report prints it.',
      },
      {
        heading: 'Warnings',
        text: 'Unfinished steps, VLAN or speed mismatches, broken paths and a broken history do not block signing. The report lists them.',
      },
      {
        heading: 'After signing',
        text: 'The project is read-only, and exports still work. Reopen, at the top of the screen, needs a reason, and the earlier signature stays in History.',
      },
    ],
  },
  reports: {
    title: 'Reports',
    summary: 'PDF, paper and CSV',
    icon: 'file-document-outline',
    entries: [
      {
        heading: 'The report',
        text: 'Choose its sections and create the PDF. It always states whether it is signed, with any blockers, warnings and omitted sections.',
      },
      {
        heading: 'Paper for the rack',
        text: 'The cut sheet lists the cables in working order with tick boxes. Labels carry a QR code and both ends of a cable; print them on full-sheet label paper.',
      },
      {
        heading: 'CSV',
        text: 'Export the port map, the issues or the audit log. An exported port map can be imported again.',
      },
    ],
  },
  projectFile: {
    title: 'Backup and handover',
    summary: 'The project file',
    icon: 'content-save-outline',
    entries: [
      {
        heading: 'Your only backup',
        text: 'Patchover never syncs, and its data is left out of device backups. Choose Save project file in Reports, or in the project’s menu in the Projects list. The file holds everything, including photos and history.',
      },
      {
        heading: 'Another device',
        text: 'Choose Open project file in the Projects list. If the project is already there and the file continues its history, you can update it. If both copies have changed, nothing is overwritten.',
      },
      {
        heading: 'Finished projects',
        text: 'Archive keeps a project read-only until you restore it. Delete removes it and its photos from this device for good. Both are in the project’s menu.',
      },
    ],
  },
} satisfies Record<string, HelpTopic>;
