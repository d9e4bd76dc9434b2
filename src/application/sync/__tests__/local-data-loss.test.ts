import { getShardKey, getTimelineKey } from '@infrastructure/storage/shard-keys';
import { buildCook } from '@test/builders';
import { launchApplication } from '@test/test-services';

import {
  buildRecords,
  createPhone,
  editRecord,
  getCook,
  listSnapshots,
  readRecords,
  syncPhones,
  truncateBytes,
} from './test-phones';

const { cook, entry, records } = buildRecords();

let files;
let phone;

beforeEach(async () => {
  files = new Map();
  phone = await createPhone(files, { records });
  await syncPhones(phone);
});

test("an empty store is restored from the phone's own snapshot", async () => {
  phone.services.keyValueStore.items.clear();
  const relaunchedPhone = await launchApplication(phone.services);

  await syncPhones(relaunchedPhone);

  expect(await readRecords(relaunchedPhone)).toEqual({ ...records, photos: [] });
});

test('a shard that is corrupt at launch is restored', async () => {
  phone.services.keyValueStore.items.set(getShardKey('cooks', cook.id), '{');
  const relaunchedPhone = await launchApplication(phone.services);

  await syncPhones(relaunchedPhone);

  expect(getCook(relaunchedPhone, cook)).toEqual(cook);
});

test('a shard that is found corrupt during a push is restored before the push', async () => {
  const otherPhone = await createPhone(files);
  phone.services.keyValueStore.items.set(getTimelineKey(cook.id), '{');
  await editRecord(phone, 'cooks', cook);

  await syncPhones(phone, otherPhone);

  expect((await readRecords(otherPhone)).entries).toEqual([entry]);
});

async function relaunchWithOneNewCook() {
  phone.services.keyValueStore.items.clear();
  const relaunchedPhone = await launchApplication(phone.services);
  await editRecord(relaunchedPhone, 'cooks', buildCook());
  return relaunchedPhone;
}

test('nothing is pushed while a snapshot cannot be read', async () => {
  const names = listSnapshots(files);
  const relaunchedPhone = await relaunchWithOneNewCook();
  relaunchedPhone.services.cloud.container.readText = () =>
    Promise.reject(new Error('read failed'));

  await syncPhones(relaunchedPhone);

  expect(listSnapshots(files)).toEqual(names);
});

test('an own snapshot that reads as truncated is not removed', async () => {
  const [[name, bytes]] = files;
  files.set(name, truncateBytes(bytes));

  await syncPhones(await relaunchWithOneNewCook());

  expect(listSnapshots(files)).toContain(name);
});
