import { getShardKey, getTimelineKey } from '@infrastructure/storage/shard-keys';
import { buildCook, buildEntry, buildGrill, buildRecipe, TEST_NOW } from '@test/builders';
import { launchApplication } from '@test/test-services';

import {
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

const cook = buildCook();
const entry = buildEntry({ cookId: cook.id });
const records = {
  grills: [buildGrill()],
  cooks: [cook],
  recipes: [buildRecipe()],
  entries: [entry],
};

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

describe('exchanging records', () => {
  test('every record type reaches an empty phone', async () => {
    await syncPhones(first, second);

    expect(await readRecords(second)).toEqual({ ...records, photos: [] });
  });

  test('a successful sync sets lastSyncAt', async () => {
    await syncPhones(first);

    expect(first.settings.getState().lastSyncAt).toBe(TEST_NOW.toISOString());
  });

  test('an empty logbook writes no snapshot', async () => {
    await syncPhones(second);

    expect(files.size).toBe(0);
  });

  test('a sync with nothing new reads and writes no snapshot and loads no record', async () => {
    await syncPhones(first, second, first);
    const phone = await launchApplication(first.services);
    const { cloud, keyValueStore } = phone.services;
    const spies = [
      jest.spyOn(cloud.container, 'readText'),
      jest.spyOn(cloud.container, 'writeText'),
      jest.spyOn(keyValueStore, 'getItems'),
    ];

    await syncPhones(phone);

    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });

  test('two phones stop writing snapshots once they agree', async () => {
    await syncPhones(first, second);
    const names = listSnapshots();

    await syncPhones(first, second, first, second);

    expect(listSnapshots()).toEqual(names);
  });

  test('an edit made during a pull is kept', async () => {
    await syncPhones(first, second);
    await editRecord(first, 'cooks', cook, { title: 'Earlier edit' });
    await syncPhones(first);
    second.services.clock.advanceMinutes(1);
    const { container } = second.services.cloud;
    const { readText } = container;
    container.readText = (name) =>
      editRecord(second, 'cooks', cook, { title: 'Later edit' }).then(() => readText(name));

    await syncPhones(second);

    expect(getCook(second, cook).title).toBe('Later edit');
  });

  test('an edit made during a push is sent by the next sync', async () => {
    const { container } = first.services.cloud;
    const { writeText } = container;
    jest.spyOn(container, 'writeText').mockImplementationOnce(async (name, text) => {
      await editRecord(first, 'cooks', cook, { title: 'Burnt ends' });
      await writeText(name, text);
    });

    await syncPhones(first, first, second);

    expect(getCook(second, cook).title).toBe('Burnt ends');
  });

  test('syncNow does not start a sync while one runs', async () => {
    const { container } = first.services.cloud;
    container.condition = 'slow';
    const listFiles = jest.spyOn(container, 'listFiles');
    void first.sync.getState().syncNow();
    await flushPromises();

    void first.sync.getState().syncNow();
    await flushPromises();

    expect(listFiles).toHaveBeenCalledTimes(1);
  });
});

describe('snapshot files', () => {
  test('a phone removes its own older snapshot and no other', async () => {
    await syncPhones(first, second);
    const [, secondName] = listSnapshots();
    await editRecord(first, 'cooks', cook);

    await syncPhones(first);

    expect(listSnapshots()).toEqual([secondName, expect.any(String)]);
  });

  test('a truncated snapshot is read again once it is whole', async () => {
    await syncPhones(first);
    const [[name, bytes]] = files;
    files.set(name, truncateBytes(bytes));
    await syncPhones(second);
    files.set(name, bytes);

    await syncPhones(second);

    expect((await readRecords(second)).entries).toEqual([entry]);
  });

  test('an emptied cloud deletes nothing and is filled again', async () => {
    await syncPhones(first);
    files.clear();

    await syncPhones(first, second);

    expect(getCook(second, cook)).toEqual(cook);
  });

  test('a snapshot in a newer format is reported and left alone', async () => {
    files.set('snapshot_v2_future.bin', new Uint8Array([1]));

    await syncPhones(first);

    expect(getOutcome(first)).toBe('newer_format');
    expect(files.has('snapshot_v2_future.bin')).toBe(true);
  });

  test('a foreign file in the container is ignored', async () => {
    files.set('snapshot_v1_holiday (1).jsonl', new Uint8Array([1]));

    await syncPhones(first);

    expect(getOutcome(first)).toBe('synced');
  });
});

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
