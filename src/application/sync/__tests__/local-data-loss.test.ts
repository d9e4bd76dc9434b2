import { getShardKey, getTimelineKey } from '@infrastructure/storage/shard-keys';
import { buildCook } from '@test/builders';
import { launchApplication } from '@test/test-services';

import {
  buildRecords,
  createPhonePair,
  editRecord,
  getCook,
  listSnapshots,
  readRecords,
  syncPhones,
  truncateBytes,
} from './test-phones';

const { cook, entry, records } = buildRecords();

let files;
let first;
let second;

beforeEach(async () => {
  ({ files, first, second } = await createPhonePair(records));
  await syncPhones(first);
});

test("an empty store is restored from the phone's own snapshot", async () => {
  first.services.keyValueStore.items.clear();
  const phone = await launchApplication(first.services);

  await syncPhones(phone);

  expect(await readRecords(phone)).toEqual({ ...records, photos: [] });
});

test('a shard that is corrupt at launch is restored', async () => {
  first.services.keyValueStore.items.set(getShardKey('cooks', cook.id), '{');
  const phone = await launchApplication(first.services);

  await syncPhones(phone);

  expect(getCook(phone, cook)).toEqual(cook);
});

test('a shard that is found corrupt during a push is restored before the push', async () => {
  first.services.keyValueStore.items.set(getTimelineKey(cook.id), '{');
  await editRecord(first, 'cooks', cook);

  await syncPhones(first, second);

  expect((await readRecords(second)).entries).toEqual([entry]);
});

async function relaunchWithOneNewCook() {
  first.services.keyValueStore.items.clear();
  const phone = await launchApplication(first.services);
  await editRecord(phone, 'cooks', buildCook());
  return phone;
}

test('nothing is pushed while a snapshot cannot be read', async () => {
  const names = listSnapshots(files);
  const phone = await relaunchWithOneNewCook();
  phone.services.cloud.container.readText = () => Promise.reject(new Error('read failed'));

  await syncPhones(phone);

  expect(listSnapshots(files)).toEqual(names);
});

test('an own snapshot that reads as truncated is not removed', async () => {
  const [[name, bytes]] = files;
  files.set(name, truncateBytes(bytes));

  await syncPhones(await relaunchWithOneNewCook());

  expect(listSnapshots(files)).toContain(name);
});
