import { updateRows } from '@/lib/database/bulkWrites';
import { insertDevice } from '@/test/factories/records';
import { createTestProject, readRows } from '@/test/factories/store';

it('inserts more values than one statement can bind', async () => {
  const context = await createTestProject();
  const labels = Array.from({ length: 5000 }, (_, index) => String(index + 1));

  await insertDevice(context, { ports: labels });

  expect((await readRows(context, 'ports')).map((port) => port.label)).toEqual(labels);
});

it('inserts a value whose column is null in the first row', async () => {
  const context = await createTestProject();

  const { ports } = await insertDevice(context, { ports: ['1', { label: '2', vlan: '10' }] });

  expect(await readRows(context, 'ports')).toEqual(ports);
});

it('updates each row with its own values', async () => {
  const context = await createTestProject();
  const { ports } = await insertDevice(context, { ports: ['1', '2'] });
  const changes = [
    { id: ports[0].id, vlan: '10', isUplink: true },
    { id: ports[1].id, vlan: null, isUplink: false },
  ];

  await updateRows(context.database, 'ports', context.projectId, changes);

  expect(await readRows(context, 'ports')).toMatchObject(changes);
});

it('updates a value that all rows share together with one that differs', async () => {
  const context = await createTestProject();
  const { ports } = await insertDevice(context, { ports: ['1', '2'] });
  const changes = [
    { id: ports[0].id, vlan: '10', speed: '1000' },
    { id: ports[1].id, vlan: '20', speed: '1000' },
  ];

  await updateRows(context.database, 'ports', context.projectId, changes);

  expect(await readRows(context, 'ports')).toMatchObject(changes);
});

it('sets the common fields that a row does not override', async () => {
  const context = await createTestProject();
  const { ports } = await insertDevice(context, { ports: ['1', '2'] });
  const changes = [
    { id: ports[0].id, vlan: '10' },
    { id: ports[1].id, vlan: '20' },
  ];

  await updateRows(context.database, 'ports', context.projectId, changes, {
    vlan: '1',
    speed: '100',
  });

  expect(await readRows(context, 'ports')).toMatchObject([
    { vlan: '10', speed: '100' },
    { vlan: '20', speed: '100' },
  ]);
});

it('does not update a row of another project', async () => {
  const context = await createTestProject();
  const { ports } = await insertDevice(context);

  await updateRows(context.database, 'ports', 'other-project-id', [
    { id: ports[0].id, vlan: '10' },
  ]);

  expect(await readRows(context, 'ports')).toEqual(ports);
});
