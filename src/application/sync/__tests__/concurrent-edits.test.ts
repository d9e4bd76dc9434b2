import { exportZip, importZip, SILENT_TASK } from '@application/backup/__tests__/backup-helpers';
import { deleteCook, updateCook } from '@application/cooks/cook-operations';
import { createTestId } from '@test/builders';
import { createPhotoBytes } from '@test/fakes/photo-fakes';

import { advanceDays, buildRecords, createPhonePair, readRecords, syncPhones } from './test-phones';

const photoId = createTestId();
const { cook, entry, records } = buildRecords({ photoIds: [photoId] });

let phone;
let otherPhone;

beforeEach(async () => {
  ({ first: phone, second: otherPhone } = await createPhonePair(records));
  await syncPhones(phone, otherPhone);
});

async function expectWholeCook(application) {
  expect(await readRecords(application)).toMatchObject({
    cooks: [{ id: cook.id, deleted: false, photoIds: [photoId] }],
    photos: [{ id: photoId }],
    entries: [entry],
  });
  expect(application.services.photoStore.files.get(photoId)).toEqual(createPhotoBytes(photoId));
}

test.each([1, 40])(
  'a removed photo returns with a later edit from a phone that was offline for %d days',
  async (dayCount) => {
    await updateCook(phone, cook.id, (latestCook) => ({ ...latestCook, photoIds: [] }));
    await syncPhones(phone);
    advanceDays(dayCount, phone, otherPhone);
    await syncPhones(phone);

    await updateCook(otherPhone, cook.id, (latestCook) => ({ ...latestCook, notes: 'Windy' }));
    await syncPhones(otherPhone, phone);

    await expectWholeCook(phone);
  },
);

test('a cook that is restored from a backup returns whole on a phone that purged it', async () => {
  const zipBytes = await exportZip(phone);
  await deleteCook(phone, cook.id);
  for (let monthCount = 0; monthCount < 3; monthCount += 1) {
    await syncPhones(phone, otherPhone);
    advanceDays(31, phone, otherPhone);
  }

  const { value } = await importZip(phone, zipBytes);
  await value.restoreOffer.restoreRecords(SILENT_TASK);
  await syncPhones(phone, otherPhone);

  await expectWholeCook(otherPhone);
});
