import fc from 'fast-check';

import { MAX_IMPORT_BYTE_COUNT } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import { readPortRecords } from '@/lib/import/importRequest';
import { readTextFile } from '@/lib/import/readTextFile';
import { createRequest, importLines, readLines } from '@/test/factories/imports';
import { createTestProject, createTestStore } from '@/test/factories/store';
import { createPickedFile } from '@/test/fakes/pickedFile';
import { createMutatedText } from '@/test/support/mutatedText';

const CLEAN_TEXT = 'Switch,Port,VLAN,Description\nsw,Gi0/1,10,Café\nsw,Gi0/2,"10,20,30",Uplink\n';

function createPortLines(rowCount) {
  return ['Port', ...Array.from({ length: rowCount }, (_, index) => `Gi0/${index}`)];
}

describe('the form of a file', () => {
  it.each([
    ['semicolons', 'Switch;Port;VLAN;Description\nsw;Gi0/1;10;Café\nsw;Gi0/2;10,20,30;Uplink'],
    ['tabs', 'Switch\tPort\tVLAN\tDescription\nsw\tGi0/1\t10\tCafé\nsw\tGi0/2\t10,20,30\tUplink'],
    ['a BOM', `\uFEFF${CLEAN_TEXT}`],
    ['zero-width characters', CLEAN_TEXT.replace('sw,Gi0/1', 'sw\u200B,\uFEFFGi0/1\u200B')],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
    ['a sep= line', `sep=,\n${CLEAN_TEXT}`],
    ['title rows', `Floor 3; ports\nSwitch:,sw\n,,,\n${CLEAN_TEXT}`],
    ['blank rows', CLEAN_TEXT.replaceAll('\n', '\n\n,,,\n')],
    ['trailing delimiters', CLEAN_TEXT.replaceAll('\n', ',,\n')],
    [
      'padding and case',
      ' SWITCH , port ,Vlan, DESCRIPTION\nsw, Gi0/1, 10, Café\nsw , Gi0/2, "10,20,30" , "Uplink" ',
    ],
    [
      'reordered and extra columns',
      '#,Description,VLAN,Port,Room,Switch\n1,Café,10,Gi0/1,A,sw\n2,Uplink,"10,20,30",Gi0/2,B,sw',
    ],
    ['full-width digits', CLEAN_TEXT.replace('Gi0/1,10', 'Gi０／１,１０')],
    ['text formulas', CLEAN_TEXT.replace('Gi0/1', '="Gi0/1"')],
  ])('changes nothing with %s', (_name, text) => {
    expect(readLines(text)).toEqual(readLines(CLEAN_TEXT));
  });

  it.each([
    ['speeds', 'Port,Speed\n1,１０００', 'Port,Speed\n1,1000'],
    ['a voice VLAN', 'Port,VLAN\n1,１０ voice ２０', 'Port,VLAN\n1,10 voice 20'],
    ['a combined column', 'Switch / Port,VLAN\nsw / ５,10', 'Switch / Port,VLAN\nsw / 5,10'],
    ['a file without a header', 'sw,Gi０/１,１０\nsw,Gi０/２,１０', 'sw,Gi0/1,10\nsw,Gi0/2,10'],
  ])('reads full-width digits in %s', (_name, text, cleanText) => {
    expect(readLines(text)).toEqual(readLines(cleanText));
  });

  it('keeps full-width characters in a name and a description', () => {
    const [record] = readPortRecords(createRequest('Switch,Port,Description\nＳＷ１,1,１階'));

    expect(record).toMatchObject({ device: 'ＳＷ１', values: { description: '１階' } });
  });

  it('counts blank lines and multi-line cells in line numbers', () => {
    const records = readPortRecords(createRequest('Port,Description\n\n1,"two\nlines"\n2,x'));

    expect(records.map((record) => record.lineNumber)).toEqual([3, 5]);
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['nothing', ' \n', 'This file is empty'],
    ['a header alone', 'Switch,Port\n', 'a header but no rows'],
    ['5,001 rows', createPortLines(5001), 'limit of 5,000 rows'],
    ['251 columns', 'x,'.repeat(251), 'limit of 250 columns'],
    ['an unclosed quote', 'Port,Description\n1,ok\n2,"open\n3,ok', 'A quote (") on line 3'],
    ['a quote that a later cell closes', 'Port,Description\n1,"open\n2,"ok"', 'on line 2'],
    ['prose', 'Dear team\nthe window moved', 'neither a port list nor switch output'],
    ['no port column', 'Customer,City\nAcme,Oslo', 'No column holds ports'],
  ])('is refused when it has %s', (_name, text, message) => {
    expect(() => readLines(text)).toThrow(message);
  });

  it.each([
    ['a workbook', Buffer.from('504b0304140006000800', 'hex')],
    ['a photo', Buffer.from('ffd8ffe1124578696620', 'hex')],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
    ['UTF-16 without a BOM', Buffer.from('Port\n1', 'utf16le')],
    ['Latin-1', Buffer.from(CLEAN_TEXT, 'latin1')],
  ])('is refused with the way to save it when it is %s', async (_name, bytes) => {
    await expect(readTextFile(createPickedFile('ports', bytes))).rejects.toThrow('CSV UTF-8');
  });

  it('is refused unread when it is over 10 MB', async () => {
    const file = { name: 'big.csv', byteCount: MAX_IMPORT_BYTE_COUNT + 1, readBytes: jest.fn() };

    await expect(readTextFile(file)).rejects.toThrow('limit of 10 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

it('accepts exactly 5,000 rows', () => {
  expect(readLines(createPortLines(5000))).toHaveLength(5000);
});

it('imports a mutated file or refuses it with a message for the user', async () => {
  const store = await createTestStore();
  const originalText = [
    'Switch,Port,VLAN,Speed,New switch,New port,Patch panel,Panel port,Endpoint,Tag',
    'a,Gi0/1,10,1G,b,1,p,1,pc,C-1',
    'a,Gi0/2,"10,20",1000,b,2,p,2,pc,C-2',
    'b,3,Data (10),auto,,,,,a,',
  ].join('\n');
  const token = fc.constantFrom(
    ...'",;\t\n\r\0\uFEFF\uD800 \'=-/.(01abp',
    '__proto__',
    'skip',
    '9'.repeat(400),
  );
  const mutatedText = createMutatedText([originalText], {
    insertedText: fc.string({ unit: token, maxLength: 3 }),
    maxDeleteCount: 6,
    maxEditCount: 6,
  });
  const property = fc.asyncProperty(mutatedText, async (text) => {
    const context = await createTestProject({}, store);
    await importLines(context, text).catch((error) => expect(error).toBeInstanceOf(AppError));
  });

  await fc.assert(property, { seed: 8, numRuns: 400 });
});

// A pattern that is quadratic in a cell of this length exceeds the test timeout.
it.each(['0', '1/', '1,', '1-', "'", '(', 'a / ', 'a ', '1 '])(
  'reads very long cells of %j',
  (unit) => {
    const cell = `"${unit.repeat(100_000)}!"`;

    const rows = readLines(['Switch,Port,VLAN,Speed,New port', Array(5).fill(cell).join()]);

    expect(rows).toMatchObject([{ outcome: 'error' }]);
  },
);
