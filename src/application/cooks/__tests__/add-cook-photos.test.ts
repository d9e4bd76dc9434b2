import { addPhotoFiles } from '@application/photos/photo-files';
import { buildCook } from '@test/builders';
import { createTestApplication } from '@test/test-services';

import { addCookPhotos } from '../add-cook-photos';

test.each([0, 1, 2, 3])(
  'a photo has a file exactly when its cook lists it, if the disk is full after %d writes',
  async (writeCount) => {
    const cook = buildCook();
    const application = await createTestApplication({ records: { cooks: [cook] } });
    const { logbook, services } = application;
    const newPhotos = await addPhotoFiles(services, ['file:///camera.jpg']);
    services.keyValueStore.remainingWriteCount = writeCount;

    await addCookPhotos(application, cook.id, newPhotos);

    const { photoIds } = logbook.getState().cooks.get(cook.id);
    expect(await services.photoStore.listPhotoIds()).toEqual(photoIds);
  },
);
