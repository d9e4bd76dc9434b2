import { createTestId } from '@test/builders';

import {
  advanceDays,
  buildRecords,
  createPhone,
  editRecord,
  readRecords,
  syncPhones,
} from './test-phones';

const photoId = createTestId();
const { cook, entry, records } = buildRecords({ photoIds: [photoId] });

let files;
let phone;

beforeEach(async () => {
  files = new Map();
  phone = await createPhone(files, { records });
  phone.services.cloud.container.condition = 'signed_out';
});

async function syncAfterDays(dayCount) {
  advanceDays(dayCount, phone);
  await syncPhones(phone);
  return readRecords(phone);
}

test.each(['grills', 'cooks', 'recipes'])(
  'deleted %s become tombstones after 30 days',
  async (type) => {
    const { id, updatedAt } = await editRecord(phone, type, records[type][0], { deleted: true });

    expect((await syncAfterDays(30))[type]).toEqual([{ id, updatedAt, deleted: true }]);
  },
);

test('a deleted record keeps its content for 29 days', async () => {
  const deletedCook = await editRecord(phone, 'cooks', cook, { deleted: true });

  expect((await syncAfterDays(29)).cooks).toEqual([deletedCook]);
});

test('a deleted entry becomes a tombstone with its cookId', async () => {
  const { id, updatedAt } = await editRecord(phone, 'entries', entry, { deleted: true });

  expect((await syncAfterDays(30)).entries).toEqual([
    { id, updatedAt, deleted: true, cookId: cook.id },
  ]);
});

test('entries are purged with their deleted cook', async () => {
  await editRecord(phone, 'cooks', cook, { deleted: true });

  expect((await syncAfterDays(30)).entries).toEqual([]);
});

test('purged entries do not return from a phone that still has them', async () => {
  await editRecord(phone, 'cooks', cook, { deleted: true });
  await syncAfterDays(30);
  phone.services.cloud.container.condition = 'ok';

  await syncPhones(await createPhone(files, { records }), phone);

  expect((await readRecords(phone)).entries).toEqual([]);
});

test('a deleted entry stays deleted when a later edit restores its purged cook', async () => {
  await editRecord(phone, 'entries', entry, { deleted: true });
  await editRecord(phone, 'cooks', cook, { deleted: true });
  await syncAfterDays(30);
  phone.services.cloud.container.condition = 'ok';
  const otherPhone = await createPhone(files, { records, now: phone.services.clock.getNow() });
  await editRecord(otherPhone, 'cooks', cook);

  await syncPhones(otherPhone, phone);

  expect((await readRecords(phone)).entries).toEqual([expect.objectContaining({ deleted: true })]);
});

test.each([0, 1, 2, 3])(
  "a purge that stops after %d rows keeps the deletion of a purged cook's entry",
  async (rowCount) => {
    await editRecord(phone, 'entries', entry, { deleted: true });
    await editRecord(phone, 'cooks', cook, { deleted: true });
    phone.services.keyValueStore.remainingWriteCount = rowCount;

    const { entries } = await syncAfterDays(30);

    expect(entries).toEqual([expect.objectContaining({ id: entry.id, deleted: true })]);
  },
);

describe('a photo that a merge left unlisted', () => {
  beforeEach(async () => {
    await editRecord(phone, 'cooks', cook, { photoIds: [] });
    await syncPhones(phone);
  });

  test('stays for 29 days', async () => {
    expect((await syncAfterDays(29)).photos).toHaveLength(1);
    expect(phone.services.photoStore.files.has(photoId)).toBe(true);
  });

  test('loses its record and its file after 30 days', async () => {
    expect((await syncAfterDays(30)).photos).toEqual([]);
    expect(phone.services.photoStore.files.size).toBe(0);
  });
});

test('a listed photo is never removed', async () => {
  await syncPhones(phone);

  await syncAfterDays(365);

  expect(phone.services.photoStore.files.has(photoId)).toBe(true);
});
