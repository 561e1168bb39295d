import { describePlannedRow, formatRejection, listImportEffects } from '@/lib/format/importText';
import { importLines } from '@/test/factories/imports';
import { createTestProject } from '@/test/factories/store';

const HEADER = 'Switch,Port,VLAN,New switch,New port';

let context;

beforeEach(async () => {
  context = await createTestProject();
});

it('names the line, the value and the remedy of a row error', async () => {
  const { rows } = await importLines(context, [HEADER, 'a,1,5000,,']);

  expect(formatRejection(rows[0].record, rows[0].rejection)).toBe(
    'Line 2: VLAN 5000 is out of range. Use 1 to 4094.',
  );
});

it('counts the logical interfaces that were skipped', async () => {
  const report = await importLines(context, [HEADER, 'a,1,,,', 'a,Po1,,,', 'a,Vlan204,,,']);

  expect(listImportEffects(report).map((effect) => effect.title)).toContain(
    '2 logical interfaces skipped',
  );
});

it('shows both values of an overwritten field', async () => {
  await importLines(context, [HEADER, 'a,1,10,,']);

  const { rows } = await importLines(context, [HEADER, 'a,1,20,,'], { overwritesValues: true });

  expect(describePlannedRow(rows[0])).toBe('VLAN 10 → 20');
});
