import {
  buildRecords,
  createPhone,
  editRecord,
  flushPromises,
  getCook,
  getOutcome,
  listSnapshots,
  syncPhones,
} from './test-phones';

const { cook, records } = buildRecords();

let files;
let phone;

beforeEach(async () => {
  files = new Map();
  phone = await createPhone(files, { records });
});

describe('uploads that are not finished', () => {
  async function pushEditAs(uploadState) {
    const { container } = phone.services.cloud;
    const { writeText } = container;
    jest.spyOn(container, 'writeText').mockImplementationOnce((name, text) => {
      container.uploadStates.set(name, uploadState);
      return writeText(name, text);
    });
    await editRecord(phone, 'cooks', cook);
    await syncPhones(phone);
  }

  test('a pending upload leaves lastSyncAt unchanged', async () => {
    await pushEditAs('pending');

    expect(getOutcome(phone)).toBe('transferring');
    expect(phone.settings.getState().lastSyncAt).toBeNull();
  });

  test('the older snapshot stays until the newer one is uploaded', async () => {
    await syncPhones(phone);
    await pushEditAs('pending');
    expect(listSnapshots(files)).toHaveLength(2);
    phone.services.cloud.container.uploadStates.clear();

    await syncPhones(phone);

    expect(listSnapshots(files)).toHaveLength(1);
  });

  test('an upload over quota is reported as full', async () => {
    await pushEditAs('over_quota');

    expect(getOutcome(phone)).toBe('full');
  });

  test('no further snapshot is written behind one that is over quota', async () => {
    await pushEditAs('over_quota');
    await editRecord(phone, 'cooks', cook);

    await syncPhones(phone);

    expect(listSnapshots(files)).toHaveLength(1);
  });
});

describe('a cloud that fails', () => {
  test.each(['offline', 'full', 'signed_out'])(
    '%s is reported without setting lastSyncAt',
    async (condition) => {
      phone.services.cloud.container.condition = condition;

      await syncPhones(phone);

      expect(getOutcome(phone)).toBe(condition);
      expect(phone.settings.getState().lastSyncAt).toBeNull();
    },
  );

  test('a call times out after 10 s', async () => {
    const { container, taskScheduler } = phone.services.cloud;
    container.condition = 'slow';
    const sync = phone.sync.getState().syncNow();
    await flushPromises();
    taskScheduler.advanceTime(9999);
    await flushPromises();
    expect(getOutcome(phone)).toBeUndefined();

    taskScheduler.advanceTime(1);
    await sync;

    expect(getOutcome(phone)).toBe('timeout');
  });

  test('a full cloud still delivers records', async () => {
    const otherPhone = await createPhone(files);
    otherPhone.services.cloud.container.condition = 'full';

    await syncPhones(phone, otherPhone);

    expect(getCook(otherPhone, cook)).toEqual(cook);
  });
});
