import { createIssue } from '@/lib/commands/issues';
import { saveMapping } from '@/lib/commands/mappings/saveMapping';
import { addPhoto } from '@/lib/commands/photos';
import { insertDevice, insertPlan, insertStep, updateRecord } from '@/test/factories/records';
import { createTestProject, readLastAuditEntry, readRows } from '@/test/factories/store';

let context;

beforeEach(async () => {
  context = await createTestProject();
});

function saveChanges(mapping, changes) {
  return saveMapping(context, { ...mapping, mappingId: mapping.id, hops: [], ...changes });
}

describe('destination', () => {
  it('maps an unmapped port', async () => {
    const { mappings, target } = await insertPlan(context, ['unmapped']);

    await saveChanges(mappings[0], { destPortId: target.ports[1].id });

    expect(await readRows(context, 'mappings')).toMatchObject([
      { state: 'mapped', destPortId: target.ports[1].id },
    ]);
  });

  it('keeps the stored note and path when only the destination is given', async () => {
    const { mappings, target } = await insertPlan(context, ['unmapped']);
    const hops = [{ portId: mappings[0].sourcePortId, cableLabel: 'P-01' }];
    await saveChanges(mappings[0], { note: 'Behind the UPS', hops });

    await saveMapping(context, { mappingId: mappings[0].id, destPortId: target.ports[0].id });

    expect(await readRows(context, 'mappings')).toMatchObject([{ note: 'Behind the UPS' }]);
    expect(await readRows(context, 'cableHops')).toMatchObject(hops);
  });

  it('copies no value from the source port', async () => {
    const { mappings, target } = await insertPlan(context, ['unmapped']);
    await updateRecord(context, 'ports', mappings[0].sourcePortId, { vlan: '10', speed: '1000' });

    await saveChanges(mappings[0], { destPortId: target.ports[0].id });

    expect(await readRows(context, 'ports')).toContainEqual(target.ports[0]);
  });

  it('records the change by label', async () => {
    const { mappings, target } = await insertPlan(context, ['mapped']);

    await saveChanges(mappings[0], { destPortId: target.ports[1].id });

    expect((await readLastAuditEntry(context)).payload).toMatchObject({
      summary: 'Mapped old-1 Gi1/0/1 to new-1 Te1/0/2',
      records: [
        { before: { destination: 'new-1 Te1/0/1' }, after: { destination: 'new-1 Te1/0/2' } },
      ],
    });
  });

  it('rejects a port that another mapping uses', async () => {
    const { mappings } = await insertPlan(context, ['mapped', 'mapped']);

    await expect(saveChanges(mappings[1], { destPortId: mappings[0].destPortId })).rejects.toThrow(
      'Port already mapped from old-1 Gi1/0/1',
    );
  });

  it.each([
    [0, 'The source and destination cannot be the same port.'],
    [1, 'The destination must be on a target switch.'],
  ])('rejects the port at index %i of the current switch', async (portIndex, message) => {
    const { mappings, current } = await insertPlan(context, ['unmapped', 'unmapped']);

    await expect(
      saveChanges(mappings[0], { destPortId: current.ports[portIndex].id }),
    ).rejects.toThrow(message);
  });

  it('rejects a port of another project', async () => {
    const { mappings } = await insertPlan(context, ['unmapped']);
    const { target } = await insertPlan(await createTestProject({}, context), []);

    await expect(
      saveChanges(mappings[0], { destPortId: target.ports[0].id }),
    ).rejects.toMatchObject({ errorCode: 'not_found' });
  });

  it.each(['moved', 'failed'])('is locked while the mapping is %s', async (state) => {
    const { mappings } = await insertPlan(context, [state]);

    await expect(saveChanges(mappings[0], { destPortId: null })).rejects.toMatchObject({
      errorCode: 'invalid_state',
    });
  });
});

describe('swap', () => {
  it('exchanges the destinations of two mapped ports', async () => {
    const { mappings } = await insertPlan(context, ['mapped', 'mapped']);

    await saveChanges(mappings[0], { destPortId: mappings[1].destPortId, allowsSwap: true });

    expect(await readRows(context, 'mappings')).toMatchObject([
      { state: 'mapped', destPortId: mappings[1].destPortId },
      { state: 'mapped', destPortId: mappings[0].destPortId },
    ]);
  });

  it('records the earlier destination of both mappings', async () => {
    const { mappings } = await insertPlan(context, ['mapped', 'mapped']);

    await saveChanges(mappings[0], { destPortId: mappings[1].destPortId, allowsSwap: true });

    const { records } = (await readLastAuditEntry(context)).payload;
    expect(records.map((record) => record.before)).toEqual([
      { destination: 'new-1 Te1/0/1' },
      { destination: 'new-1 Te1/0/2' },
    ]);
  });

  it.each(['moved', 'verified', 'rolled_back'])(
    'is rejected when the other mapping is %s',
    async (state) => {
      const { mappings } = await insertPlan(context, ['mapped', state]);

      await expect(
        saveChanges(mappings[0], { destPortId: mappings[1].destPortId, allowsSwap: true }),
      ).rejects.toMatchObject({ errorCode: 'duplicate' });
    },
  );
});

describe('source', () => {
  it('moves the destination to the mapping of the chosen port', async () => {
    const { mappings } = await insertPlan(context, ['mapped', 'unmapped']);

    await saveChanges(mappings[0], { sourcePortId: mappings[1].sourcePortId });

    expect(await readRows(context, 'mappings')).toMatchObject([
      { state: 'unmapped', destPortId: null },
      { state: 'mapped', destPortId: mappings[0].destPortId },
    ]);
  });

  it('moves the step links with the destination', async () => {
    const { mappings } = await insertPlan(context, ['mapped', 'unmapped']);
    await insertStep(context, { mappingIds: [mappings[0].id] });

    await saveChanges(mappings[0], { sourcePortId: mappings[1].sourcePortId });

    expect(await readRows(context, 'stepMappings')).toMatchObject([{ mappingId: mappings[1].id }]);
  });

  it('rejects a port that is already mapped', async () => {
    const { mappings } = await insertPlan(context, ['mapped', 'mapped']);

    await expect(
      saveChanges(mappings[0], { sourcePortId: mappings[1].sourcePortId }),
    ).rejects.toThrow('old-1 Gi1/0/2 is already mapped to new-1 Te1/0/2.');
  });

  it('rejects a port of a target switch', async () => {
    const { mappings, target } = await insertPlan(context, ['mapped']);

    await expect(saveChanges(mappings[0], { sourcePortId: target.ports[1].id })).rejects.toThrow(
      'The source must be on a current switch.',
    );
  });
});

describe('state', () => {
  it('resets a verified mapping on any change', async () => {
    const { mappings } = await insertPlan(context, ['verified']);

    await saveChanges(mappings[0], { note: 'Slow to boot' });

    expect(await readRows(context, 'mappings')).toMatchObject([
      { state: 'mapped', verifiedAt: null, movedAt: null },
    ]);
  });

  it('keeps a verified mapping when nothing changed', async () => {
    const { mappings } = await insertPlan(context, ['verified']);

    await saveChanges(mappings[0], { note: '  ' });

    expect(await readRows(context, 'mappings')).toEqual(mappings);
  });

  it('keeps a verified mapping that gets a photo', async () => {
    const { mappings } = await insertPlan(context, ['verified']);
    const owner = { ownerType: 'mapping', ownerId: mappings[0].id };

    await addPhoto(context, { owner, uri: 'file:///camera/photo.heic' });

    expect(await readRows(context, 'mappings')).toEqual(mappings);
  });

  it('keeps a verified mapping that gets an issue', async () => {
    const { mappings } = await insertPlan(context, ['verified']);
    const target = { targetType: 'mapping', targetId: mappings[0].id };

    await createIssue(context, { title: 'Worn cable', severity: 'low', target });

    expect(await readRows(context, 'mappings')).toEqual(mappings);
  });

  it.each(['moved', 'failed', 'rolled_back'])('stays %s when the note changes', async (state) => {
    const { mappings } = await insertPlan(context, [state]);

    await saveChanges(mappings[0], { note: 'Slow to boot' });

    expect(await readRows(context, 'mappings')).toEqual([{ ...mappings[0], note: 'Slow to boot' }]);
  });
});

describe('cable path', () => {
  it('saves a broken path', async () => {
    const { mappings } = await insertPlan(context, ['mapped']);
    const panel = await insertDevice(context, { type: 'patch_panel', name: 'PP-A' });

    await saveChanges(mappings[0], { hops: [{ portId: panel.ports[0].id, cableLabel: 'P-1' }] });

    expect(await readRows(context, 'cableHops')).toMatchObject([
      { seq: 1, portId: panel.ports[0].id, cableLabel: 'P-1' },
    ]);
  });

  it('rejects a port of another project', async () => {
    const { mappings } = await insertPlan(context, ['mapped']);
    const panel = await insertDevice(await createTestProject({}, context), { type: 'patch_panel' });

    await expect(
      saveChanges(mappings[0], { hops: [{ portId: panel.ports[0].id }] }),
    ).rejects.toMatchObject({ errorCode: 'not_found' });
  });
});
