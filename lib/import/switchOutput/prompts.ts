export interface Prompt {
  /** Null for a command that a script or a document prints without its prompt. */
  hostname: string | null;
  command: string;
}

const PROMPT_PATTERNS = [
  // `admin@idf3> show ...`
  /^[\w.-]+@([\w.-]+) ?[#>] ?(.*)$/,
  // `idf3#show ...`, `idf3(config-if)#do show ...`
  /^(\w[\w.:/-]*)(?:\([^)]*\))?[#>] ?(.*)$/,
  // A ProCurve hostname can contain spaces, so only a show command tells it from prose.
  /^(\w[\w .-]*)(?:\([^)]*\))?[#>] ?(sh(?:ow?)? .*)$/,
];

/** `show arp`, `$ show arp` or `------ show arp ------` */
const COMMAND_WITHOUT_PROMPT = /^\W*(show .*\w)/;

const FULL_MAC_TABLE_COMMAND =
  /^(?:do |run )?sh\w* (?:mac\S*(?: ad\S*)?|eth\S* t\w*)(?: dy\w*| br\w*)?(?: ?\| ?no-more)?$/i;

export function parsePrompt(line: string): Prompt | null {
  for (const pattern of PROMPT_PATTERNS) {
    const [, hostname, command = ''] = pattern.exec(line) ?? [];
    if (hostname) return { hostname: hostname.trim(), command };
  }
  const [, command] = COMMAND_WITHOUT_PROMPT.exec(line) ?? [];
  return command ? { hostname: null, command } : null;
}

/** Returns whether `command` lists the whole MAC table, as opposed to one port, VLAN or address. */
export function isFullMacTableCommand(command: string): boolean {
  return FULL_MAC_TABLE_COMMAND.test(command);
}
