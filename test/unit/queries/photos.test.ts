import { listOwnerPhotos, listProjectPhotos } from '@/lib/queries/photos';
import { insertIssue, insertPhoto, insertPlan, insertStep } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

it('labels each photo with its owner', async () => {
  const context = await createTestProject();
  const { current, mappings } = await insertPlan(context, ['mapped']);
  const step = await insertStep(context, { title: 'Back up' });
  const issue = await insertIssue(context, { title: 'Bent latch' });
  const owners = { device: current, mapping: mappings[0], step, issue };
  for (const [ownerType, { id }] of Object.entries(owners)) {
    await insertPhoto(context, { ownerType, ownerId: id });
  }

  const photos = await listProjectPhotos(context.database, context.projectId);

  expect(photos.map((photo) => photo.ownerLabel)).toEqual([
    'old-1',
    'old-1 Gi1/0/1',
    'Back up',
    'Bent latch',
  ]);
});

it('lists one owner’s photos, newest first', async () => {
  const context = await createTestProject();
  const { current, target } = await insertPlan(context, ['mapped']);
  const owner = { ownerType: 'device', ownerId: current.id };
  const olderPhoto = await insertPhoto(context, owner);
  const newerPhoto = await insertPhoto(context, owner);
  await insertPhoto(context, { ownerType: 'device', ownerId: target.id });

  expect(await listOwnerPhotos(context.database, context.projectId, owner)).toEqual([
    newerPhoto,
    olderPhoto,
  ]);
});
