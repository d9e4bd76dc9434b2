import {
  buildRecords,
  createPhonePair,
  editRecord,
  flushPromises,
  getCook,
  getOutcome,
  listSnapshots,
  syncPhones,
} from './test-phones';

const { cook, records } = buildRecords();

let files;
let first;
let second;

beforeEach(async () => {
  ({ files, first, second } = await createPhonePair(records));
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
    expect(listSnapshots(files)).toHaveLength(2);
    first.services.cloud.container.uploadStates.clear();

    await syncPhones(first);

    expect(listSnapshots(files)).toHaveLength(1);
  });

  test('an upload over quota is reported as full', async () => {
    await pushEditAs('over_quota');

    expect(getOutcome(first)).toBe('full');
  });

  test('no further snapshot is written behind one that is over quota', async () => {
    await pushEditAs('over_quota');
    await editRecord(first, 'cooks', cook);

    await syncPhones(first);

    expect(listSnapshots(files)).toHaveLength(1);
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
