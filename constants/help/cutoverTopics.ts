import type { HelpTopic } from '@/types/help';

export const CUTOVER_TOPICS = {
  cutover: {
    title: 'Cutover',
    summary: 'One tap per cable',
    icon: 'lightning-bolt',
    entries: [
      {
        heading: 'Moving cables',
        text: 'Move the cable shown, then tap Mark moved. Undo corrects a wrong tap. If the app closes, it reopens at the same cable.',
      },
      {
        heading: 'Verifying',
        text: 'A moved cable waits to be verified. Tap Pass or Fail for each one, or verify them all with Check from switch output.',
      },
      {
        heading: 'When a link fails',
        text: 'Fix it and choose Retest. If the port is bad, choose Use another port, which is Other port on a large tablet. Or put the cable back in the old switch and choose Roll back. Further actions are under the button with three dots.',
      },
      {
        heading: 'Backing out',
        text: 'Back out, in the menu of Cutover, shows the moved cables in reverse order. Tap Moved back for each, or Roll back all. You give the reason once. Patchover warns you when moving them back would take longer than the window has left.',
      },
    ],
  },
  switchOutput: {
    title: 'Check from switch output',
    summary: 'Verify every cable at once',
    icon: 'console',
    entries: [
      {
        heading: 'Before the move',
        text: 'Import the interface status and MAC table of the current switch. That is the baseline. The screen lists the commands for each platform.',
      },
      {
        heading: 'After the move',
        text: 'On Cutover choose Check from switch output, and paste the same commands’ output from the target. Each cable gets a verdict, worst first. Nothing changes until you apply them.',
      },
      {
        heading: 'What passes',
        text: 'A cable passes when its link is up, nothing that was compared is worse than before, and a MAC address from the baseline is on its new port. Cables that cannot be confirmed wait for your decision.',
      },
    ],
  },
  issues: {
    title: 'Issues and photos',
    summary: 'Record what you find',
    icon: 'alert-outline',
    entries: [
      {
        heading: 'Issues',
        text: 'Link an issue to a cable, device or step. Issues are resolved or reopened, never deleted. An open critical issue blocks sign-off.',
      },
      {
        heading: 'Photos',
        text: 'Add photos to devices, cables, steps and issues, from the camera or the library. They are stored without their location.',
      },
    ],
  },
  scanning: {
    title: 'Scanning',
    summary: 'Find a cable by its label',
    icon: 'qrcode-scan',
    entries: [
      {
        heading: 'What a scan finds',
        text: 'Asset tags, cable labels, port labels and the labels that Patchover prints. During a cutover, scanning a cable opens it ready to mark.',
      },
      {
        heading: 'No match',
        text: 'Choose Create a device to use it as an asset tag, or Label a cable. Without the camera, type the code.',
      },
    ],
  },
} satisfies Record<string, HelpTopic>;
