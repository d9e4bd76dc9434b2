import { getShardKey, getTimelineKey } from '@infrastructure/storage/shard-keys';
import { buildCook } from '@test/builders';
import { launchApplication } from '@test/test-services';

import {
  buildRecords,
  createPhone,
  editRecord,
  flushPromises,
  getCook,
  getOutcome,
  listFileNames,
  readRecords,
  syncPhones,
  truncateBytes,
} from './test-phones';

const { cook, entry, records } = buildRecords();

let files;
let first;
let second;

beforeEach(async () => {
  files = new Map();
  first = await createPhone(files, { records });
  second = await createPhone(files);
});

function listSnapshots() {
  return listFileNames(files, 'snapshot_');
}

describe('uploads that are not finished', () => {
  async function pushEditAs(uploadState) {
    const { container } = first.services.cloud;
    const { writeText } = container;
    jest.spyOn(container, 'writeText').mockImplementationOnce((name, text) => {
      container.uploadStates.set(name, uploadState);
      return writeText(name, text);
    });
    await editRecord(first, 'cooks', cook);
    await syncPhones(first);
  }

  test('a pending upload leaves lastSyncAt unchanged', async () => {
    await pushEditAs('pending');

    expect(getOutcome(first)).toBe('transferring');
    expect(first.settings.getState().lastSyncAt).toBeNull();
  });

  test('the older snapshot stays until the newer one is uploaded', async () => {
    await syncPhones(first);
    await pushEditAs('pending');
    expect(listSnapshots()).toHaveLength(2);
    first.services.cloud.container.uploadStates.clear();

    await syncPhones(first);

    expect(listSnapshots()).toHaveLength(1);
  });

  test('an upload over quota is reported as full', async () => {
    await pushEditAs('over_quota');

    expect(getOutcome(first)).toBe('full');
  });

  test('no further snapshot is written behind one that is over quota', async () => {
    await pushEditAs('over_quota');
    await editRecord(first, 'cooks', cook);

    await syncPhones(first);

    expect(listSnapshots()).toHaveLength(1);
  });
});

describe('a cloud that fails', () => {
  test.each(['offline', 'full', 'signed_out'])(
    '%s is reported without setting lastSyncAt',
    async (condition) => {
      first.services.cloud.container.condition = condition;

      await syncPhones(first);

      expect(getOutcome(first)).toBe(condition);
      expect(first.settings.getState().lastSyncAt).toBeNull();
    },
  );

  test('a call times out after 10 s', async () => {
    const { container, taskScheduler } = first.services.cloud;
    container.condition = 'slow';
    const sync = first.sync.getState().syncNow();
    await flushPromises();
    taskScheduler.advanceTime(9999);
    await flushPromises();
    expect(getOutcome(first)).toBeUndefined();

    taskScheduler.advanceTime(1);
    await sync;

    expect(getOutcome(first)).toBe('timeout');
  });

  test('a full cloud still delivers records', async () => {
    second.services.cloud.container.condition = 'full';

    await syncPhones(first, second);

    expect(getCook(second, cook)).toEqual(cook);
  });
});

describe('local data loss', () => {
  beforeEach(() => syncPhones(first));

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
    const names = listSnapshots();
    const phone = await relaunchWithOneNewCook();
    phone.services.cloud.container.readText = () => Promise.reject(new Error('read failed'));

    await syncPhones(phone);

    expect(listSnapshots()).toEqual(names);
  });

  test('an own snapshot that reads as truncated is not removed', async () => {
    const [[name, bytes]] = files;
    files.set(name, truncateBytes(bytes));

    await syncPhones(await relaunchWithOneNewCook());

    expect(listSnapshots()).toContain(name);
  });
});
