import { addPhotoFiles } from '@application/photos/photo-files';
import { buildCook, createTestId } from '@test/builders';
import { createTestServices, launchApplication } from '@test/test-services';

import { purgeExpiredData } from '../purge-expired-data';
import { advanceDays } from './test-phones';

async function purgeAfterRelaunch(services, dayCount) {
  const application = await launchApplication(services);
  advanceDays(dayCount, application);
  await purgeExpiredData(application);
}

test('the photo of a restored draft stays after 30 days', async () => {
  const services = await createTestServices();
  const { drafts } = await launchApplication(services);
  const newPhotos = await addPhotoFiles(services, ['file:///camera.jpg']);
  drafts.saveDraft({
    route: { key: 'cook-form', name: 'CookForm' },
    recordId: createTestId(),
    changedValues: { photos: { newPhotos } },
  });
  await purgeAfterRelaunch(services, 0);

  await purgeAfterRelaunch(services, 30);

  expect(await services.photoStore.listPhotoIds()).toEqual([newPhotos[0].id]);
});

test('the photo of a cook in a quarantined shard stays after 30 days', async () => {
  const cook = buildCook({ photoIds: [createTestId()] });
  const services = await createTestServices({ records: { cooks: [cook] } });
  const { items } = services.keyValueStore;
  const shardKey = [...items.keys()].find((key) => key.startsWith('logbook/cooks/'));
  items.set(shardKey, items.get(shardKey).slice(0, -1));
  await purgeAfterRelaunch(services, 0);
  await purgeAfterRelaunch(services, 1);

  await purgeAfterRelaunch(services, 30);

  expect(await services.photoStore.listPhotoIds()).toEqual(cook.photoIds);
});
