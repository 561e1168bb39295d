import { readPortRecords } from '@/lib/import/importRequest';
import { createRequest, readLines } from '@/test/factories/imports';

function readRow(line, choices = {}) {
  return readLines(['Switch,Port,VLAN,New switch,New port', 'a,Gi0/9,1,b,9', line], choices)[1];
}

it.each(['IGNORE,IGNORE', ',skip', 'Not moving,'])(
  'reads the destination %j as Not moving',
  (cells) => {
    expect(readRow(`a,1,,${cells}`)).toEqual({
      device: 'a',
      port: '1',
      destinationPort: 'Not moving',
    });
  },
);

it.each(['-,-', 'N/A,n/a', 'TBD,TBD'])('reads the destination %j as blank', (cells) => {
  expect(readRow(`a,1,,${cells}`)).toEqual({ device: 'a', port: '1' });
});

it.each([
  ['a logical interface', 'a,Vlan204,9999,IGNORE,IGNORE'],
  ['a repeated header', 'Switch,Port,VLAN,New switch,New port'],
  ['a total', 'Total,48,,,'],
  ['a comment', '#a,1,10,b,1'],
  ['a heading', ',Second floor,,,'],
])('skips %s', (_name, line) => {
  expect(readRow(line).outcome).toBe('skipped');
});

it.each(['1-Jan', 'Jan-13', '01/01/2005', '2001-01-05', '1.1.2005', '38353'])(
  'rejects the port %s as a date',
  (port) => {
    expect(readRow(`a,${port},,,`).message).toContain(`“${port}” was turned into a date`);
  },
);

it('rejects a panel port that was turned into a date', () => {
  const [row] = readLines(['Port,Patch panel,Panel port', 'Gi0/1,PP-A,12-Jan']);

  expect(row.message).toContain('Panel port “12-Jan” was turned into a date');
});

it.each(['1-12', '30101'])('accepts the panel port %s', (panelPort) => {
  const [row] = readLines(['Port,Patch panel,Panel port', `Gi0/1,PP-A,${panelPort}`]);

  expect(row).toEqual({ device: 'old-1', port: 'Gi0/1', patchPanel: 'PP-A', panelPort });
});

it.each(['1-24', 'Gi0/1-4', 'Gi0/1 - Gi0/4', '"Gi0/1,Gi0/2"'])(
  'rejects %s as several ports',
  (port) => {
    expect(readRow(`a,${port},,,`).message).toContain('more than one port');
  },
);

it.each([
  ['a,1,10,20,b,1', 'more cells than the header'],
  ['a,1,10,#N/A,#N/A', 'Destination device is the formula error #N/A'],
  ['a,1,10,b,Po1', '“Po1” is a logical interface'],
  ['a,1,10,b,Gi1/0/7?', '“Gi1/0/7?” has text after the port'],
  ['a,1,10,b,Gi1/0/8 or 9', '“Gi1/0/8 or 9” has text after the port'],
  ['〃,1,10,b,1', 'Device is the ditto mark “〃”'],
  ['a,1,Voice,,', 'VLAN “Voice” has no number'],
])('rejects %s and names the cause', (line, message) => {
  expect(readRow(line)).toMatchObject({
    outcome: 'error',
    message: expect.stringContaining(message),
  });
});

it('uses the number that the user gave to a VLAN name, in any case', () => {
  const row = readRow('a,1,VOICE,,', { vlanNumbers: [{ name: 'Voice', vlan: '20' }] });

  expect(row).toEqual({ device: 'a', port: '1', vlan: '20' });
});

it('reads a port that has only tagged VLANs as a trunk', () => {
  expect(readLines(['Port,VLAN,Tagged VLANs', '1,,10:20'])[0].vlan).toBe('trunk');
});

it('reads the VLAN of an unassigned port as blank', () => {
  expect(readRow('a,1,unassigned,,')).toEqual({ device: 'a', port: '1' });
});

it('warns of a second port list beside the first', () => {
  const [record] = readPortRecords(createRequest(['Port,VLAN,,Port,VLAN', '1,10,,25,20']));

  expect(record.warning).toContain('“25” in a second “Port” column is left out');
});

it.each(['### UPLINK ###,5', 'Total Security NVR,Gi0/1'])(
  'reads %j as a port when the description is the first column',
  (line) => {
    const [description, port] = line.split(',');

    expect(readLines(['Description,Port', line])).toEqual([{ device: 'old-1', port, description }]);
  },
);

it('skips a total when the description is the first column', () => {
  expect(readLines(['Description,Port', 'Desk,1', 'Total,48'])[1].outcome).toBe('skipped');
});

it.each(['IDF1-SW2', 'core-sw-02'])(
  'rejects the switch heading %s in the port column',
  (heading) => {
    const [row] = readLines(['Port,VLAN', `${heading},`, 'Gi1/0/1,10', 'Gi1/0/2,10']);

    expect(row).toMatchObject({
      outcome: 'error',
      message: expect.stringContaining('add a Device column'),
    });
  },
);

it.each([
  ['differs on each row', ['pc-1', 'pc-2', 'pc-3'], { device: '10.0.0.2', endpoint: 'pc-1' }],
  ['repeats', ['idf-1', 'idf-1', 'idf-1'], { device: 'idf-1' }],
])('reads a Hostname beside Switch IP that %s', (_description, hostnames, expectedRow) => {
  const lines = hostnames.map((hostname, index) => `10.0.0.2,Gi1/0/${index + 1},${hostname}`);

  expect(readLines(['Switch IP,Port,Hostname', ...lines])[0]).toMatchObject(expectedRow);
});
