import { getRecordLink } from '@/lib/queries/recordLinks';
import { insertDevice, insertIssue, insertPhoto } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

function getLink(context, entity, id) {
  return getRecordLink(context.database, context.projectId, { entity, id });
}

it('links a port to its device', async () => {
  const context = await createTestProject();
  const device = await insertDevice(context);

  expect(await getLink(context, 'port', device.ports[0].id)).toEqual({
    screen: 'DeviceDetail',
    params: { deviceId: device.id },
  });
});

it('links a photo to its owner', async () => {
  const context = await createTestProject();
  const issue = await insertIssue(context);
  const photo = await insertPhoto(context, { ownerType: 'issue', ownerId: issue.id });

  expect(await getLink(context, 'photo', photo.id)).toEqual({
    screen: 'IssueDetail',
    params: { issueId: issue.id },
  });
});

it('says that a deleted record no longer exists', async () => {
  const context = await createTestProject();

  await expect(getLink(context, 'step', 'deleted')).rejects.toThrow('This step no longer exists.');
});
