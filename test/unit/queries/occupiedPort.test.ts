import { changeDestination } from '@/lib/commands/changeDestination';
import {
  markMappingsMoved,
  retryMappings,
  rollBackMappings,
  undoMappings,
} from '@/lib/commands/cutover';
import { undoRollback } from '@/lib/commands/undoRollback';
import { getLocatedCable } from '@/lib/queries/cutoverCables';
import { getMappingDetail } from '@/lib/queries/mappingDetail';
import { createTraceDiagram } from '@/lib/rules/traceDiagram';
import { createTestCutover, readStates } from '@/test/factories/cutover';

let context;
let mappingId;

async function changePortFromState(state) {
  const cutover = await createTestCutover([state]);
  context = cutover.context;
  [mappingId] = cutover.mappingIds;
  await changeDestination(context, {
    mapping: cutover.mappings[0],
    destPortId: cutover.target.ports[1].id,
    isPreviousPortFaulty: true,
  });
}

function selectMapping(state) {
  return { mappings: [{ id: mappingId, state }] };
}

async function readOccupiedPort() {
  return (await getLocatedCable(context.database, context.projectId, mappingId)).occupiedPort;
}

it('finds an unmoved cable in its source after a change of port', async () => {
  await changePortFromState('mapped');

  expect(await readOccupiedPort()).toBeNull();
});

describe('a moved cable that is given another port', () => {
  beforeEach(() => changePortFromState('failed'));

  it('is still in its previous destination', async () => {
    expect(await readOccupiedPort()).toMatchObject({ deviceName: 'new-1', portLabel: 'Te1/0/1' });
  });

  it('is traced to its previous destination', async () => {
    const detail = await getMappingDetail(context.database, context.projectId, mappingId);

    const { nodes } = createTraceDiagram(detail);

    expect(nodes.filter((node) => node.holdsCable)).toMatchObject([
      { title: expect.stringContaining('Te1/0/1') },
    ]);
  });

  it('is in its previous destination again when the next move is undone', async () => {
    await markMappingsMoved(context, selectMapping('mapped'));

    await undoMappings(context, selectMapping('moved'));

    expect(await readOccupiedPort()).toMatchObject({ portLabel: 'Te1/0/1' });
  });

  it('can be rolled back without moving to the other port', async () => {
    await rollBackMappings(context, { ...selectMapping('mapped'), reason: 'Out of time' });

    expect(await readStates(context, 'mappings')).toEqual(['rolled_back']);
  });

  it('is in its previous destination again when that rollback is undone', async () => {
    await rollBackMappings(context, { ...selectMapping('mapped'), reason: 'Out of time' });

    await undoRollback(context, { mappingId, previousState: 'mapped' });

    expect(await readOccupiedPort()).toMatchObject({ portLabel: 'Te1/0/1' });
  });

  it('is in its source after a rollback', async () => {
    await markMappingsMoved(context, selectMapping('mapped'));
    await rollBackMappings(context, { ...selectMapping('moved'), reason: 'No link' });

    await retryMappings(context, selectMapping('rolled_back'));

    expect(await readOccupiedPort()).toBeNull();
  });
});
