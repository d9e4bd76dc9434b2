import { TEST_NOW } from '@test/builders';
import { launchApplication } from '@test/test-services';

import {
  buildRecords,
  createPhonePair,
  editRecord,
  flushPromises,
  getCook,
  getOutcome,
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
});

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
    const names = listSnapshots(files);

    await syncPhones(first, second, first, second);

    expect(listSnapshots(files)).toEqual(names);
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
    const [, secondName] = listSnapshots(files);
    await editRecord(first, 'cooks', cook);

    await syncPhones(first);

    expect(listSnapshots(files)).toEqual([secondName, expect.any(String)]);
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
