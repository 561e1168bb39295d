import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import { parseSwitchOutput, parseTerminalLog } from '@/lib/import/switchOutput/parseSwitchOutput';
import {
  CISCO_MAC_HEADER,
  CISCO_STATUS_HEADER,
  createCiscoLog,
  createMacAddress,
} from '@/test/factories/switchOutput';

const LOG = createCiscoLog([{ macs: [1] }, { macs: [2] }]);
const BACKSPACES = '\b'.repeat(9);

describe('a terminal log', () => {
  it.each([
    ['CRLF line ends', LOG.replaceAll('\n', '\r\n')],
    ['CR line ends', LOG.replaceAll('\n', '\r')],
    ['a byte order mark', `\uFEFF${LOG}`],
    ['tabs', LOG.replaceAll('  ', '\t')],
    ['no-break spaces', LOG.replaceAll(' ', '\u00A0')],
    ['indentation', LOG.replace(/^/gm, '    ')],
    ['color sequences', LOG.replaceAll('connected', '\x1B[32mconnected\x1B[0m')],
    ['timestamps', LOG.replace(/^/gm, '[2027-01-16 22:04:05.120] ')],
  ])('gives the same result with %s', (_variation, log) => {
    expect(parseSwitchOutput(log)).toEqual(parseSwitchOutput(LOG));
  });

  it.each([
    ` --More-- ${BACKSPACES}        ${BACKSPACES}`,
    ' --More--         ',
    '\x1B[7m--More--\x1B[m\x1B[K',
    '---(more 45%)---',
    '-- MORE --, next page: Space, next line: Enter, quit: Control-C\x1B[2K',
  ])('reads the row that follows the pager prompt %j', (pagerPrompt) => {
    const log = LOG.replace('Gi1/0/2', `${pagerPrompt}Gi1/0/2`);

    expect(parseSwitchOutput(log)).toEqual(parseSwitchOutput(LOG));
  });

  it.each([
    ['idf3#sh int stat', 'idf3'],
    ['idf3>show interfaces status', 'idf3'],
    ['idf3(config-if)#do sh int status', 'idf3'],
    ['admin@idf3> show interfaces terse', 'idf3'],
    ['HP Switch 5406zl# show interfaces status', 'HP Switch 5406zl'],
    ['show interfaces status', null],
  ])('takes the hostname from "%s"', (prompt, hostname) => {
    const log = prompt + createCiscoLog([{}], { hostname: null });

    expect(parseSwitchOutput(log).hostname).toBe(hostname);
  });

  it('takes the hostname from the closing prompt when the first was not copied', () => {
    const log = `${createCiscoLog([{}], { hostname: null })}idf3#`;

    expect(parseSwitchOutput(log).hostname).toBe('idf3');
  });

  it.each(['new-1#show arp', '------ show arp ------'])('ends a table at "%s"', (command) => {
    const log = `${LOG}${command}\nInternet 192.0.2.1 4 02aa.bb00.0009 ARPA Gi1/0/1`;

    expect(parseSwitchOutput(log)).toEqual(parseSwitchOutput(LOG));
  });

  it('reports a damaged row with its line number', () => {
    const log = LOG.replace(/Gi1\/0\/2 .*/, 'Gi1/0/2 conn');

    expect(parseSwitchOutput(log).unreadLines).toEqual([{ lineNumber: 4, text: 'Gi1/0/2 conn' }]);
  });

  it('returns null for text without a table', () => {
    expect(
      parseSwitchOutput('Port,Name,Status,Vlan,Duplex,Speed\nGi1/0/1,,connected,1,auto,auto'),
    ).toBeNull();
  });
});

describe('a repeated command', () => {
  it('gives a port its latest status', () => {
    const log = createCiscoLog([{ status: 'notconnect' }]) + createCiscoLog([{}]);

    expect(parseSwitchOutput(log).ports).toMatchObject([{ linkState: 'up' }]);
  });

  it('forgets an address that the latest full MAC table lacks', () => {
    expect(parseSwitchOutput(LOG + createCiscoLog([{}, {}])).macEntries).toEqual([]);
  });

  it('moves only the addresses that a filtered MAC table lists', () => {
    const log = `${LOG}new-1#show mac address-table interface gi1/0/3
      ${CISCO_MAC_HEADER}
      110 ${createMacAddress(2)} DYNAMIC Gi1/0/3`;

    expect(parseSwitchOutput(log).macEntries).toEqual([
      { portLabel: 'Gi1/0/1', macAddress: createMacAddress(1) },
      { portLabel: 'Gi1/0/3', macAddress: createMacAddress(2) },
    ]);
  });
});

describe('a log of two switches', () => {
  const log = LOG + createCiscoLog([{}], { hostname: 'new-2' });

  it('is split by hostname', () => {
    expect(parseTerminalLog(log).map(({ hostname, ports }) => [hostname, ports.length])).toEqual([
      ['new-1', 2],
      ['new-2', 1],
    ]);
  });

  it('is refused where one switch is expected', () => {
    expect(() => parseSwitchOutput(log)).toThrow('both new-1 and new-2');
  });
});

describe('limits', () => {
  it('refuses more than 5,000 ports', () => {
    const log = createCiscoLog(Array(MAX_IMPORT_ROW_COUNT + 1).fill({}));

    expect(() => parseSwitchOutput(log)).toThrow('The limit is 5,000');
  });

  it.each([
    ['unreadable lines', CISCO_STATUS_HEADER, (index) => `Gi1/0/${index} conn`],
    ['logical interfaces', CISCO_STATUS_HEADER, (index) => `Vlan${index}`],
    [
      'ports in a MAC table',
      CISCO_MAC_HEADER,
      (index) => `1 ${createMacAddress(index)} DYNAMIC Gi1/0/${index}`,
    ],
  ])('refuses more than 5,000 %s', (_case, header, formatLine) => {
    const lines = Array.from({ length: MAX_IMPORT_ROW_COUNT + 1 }, (_, index) => formatLine(index));

    expect(() => parseSwitchOutput([header, ...lines].join('\n'))).toThrow('The limit is 5,000');
  });

  it('accepts 5,000 ports that a log lists twice', () => {
    const log = createCiscoLog(Array(MAX_IMPORT_ROW_COUNT).fill({ macs: [1] }));

    expect(parseSwitchOutput(log + log).ports).toHaveLength(MAX_IMPORT_ROW_COUNT);
  });

  it('refuses more than 10 MB', () => {
    expect(() => parseSwitchOutput('x'.repeat(MAX_IMPORT_BYTE_COUNT + 1))).toThrow('10 MB');
  });
});
