import { buildCook } from '@test/builders';

import { startSyncScheduler } from '../sync-scheduler';
import { createPhone, editRecord, flushPromises } from './test-phones';

const cook = buildCook();

let phone;
let stopScheduler;
let syncCount;

async function advanceTime(durationMs) {
  phone.services.cloud.taskScheduler.advanceTime(durationMs);
  await flushPromises();
}

beforeEach(async () => {
  phone = await createPhone(new Map(), { records: { cooks: [cook] } });
  syncCount = 0;
  phone.sync.subscribe((state, previous) => {
    if (state.isSyncing && !previous.isSyncing) syncCount += 1;
  });
  stopScheduler = startSyncScheduler(phone, phone.sync);
});

test('a sync runs 2 s after launch', async () => {
  await advanceTime(1999);
  expect(syncCount).toBe(0);

  await advanceTime(1);

  expect(syncCount).toBe(1);
});

describe('after the first sync', () => {
  beforeEach(async () => {
    await advanceTime(2000);
    syncCount = 0;
  });

  test('a sync runs on foreground', async () => {
    phone.services.appLifecycle.emitForeground();
    await advanceTime(0);

    expect(syncCount).toBe(1);
  });

  test('changes share one sync, 5 s after the last', async () => {
    await editRecord(phone, 'cooks', cook);
    await advanceTime(4000);
    await editRecord(phone, 'cooks', cook);
    await advanceTime(4000);
    expect(syncCount).toBe(0);

    await advanceTime(1000);

    expect(syncCount).toBe(1);
  });

  test('a pending change is synced at once on background', async () => {
    await editRecord(phone, 'cooks', cook);

    phone.services.appLifecycle.emitBackground();
    await flushPromises();

    expect(syncCount).toBe(1);
  });

  test('background without a change starts no sync', async () => {
    phone.services.appLifecycle.emitBackground();
    await flushPromises();

    expect(syncCount).toBe(0);
  });

  test('an idle phone syncs every 5 minutes', async () => {
    for (let minuteCount = 0; minuteCount < 10; minuteCount += 1) await advanceTime(60_000);

    expect(syncCount).toBe(2);
  });

  test('a failed sync is retried after 5, 10 and 20 s', async () => {
    phone.services.cloud.container.condition = 'offline';
    await phone.sync.getState().syncNow();

    for (let secondCount = 0; secondCount < 60; secondCount += 1) await advanceTime(1000);

    expect(syncCount).toBe(4);
  });

  test('a stopped scheduler leaves no timer', async () => {
    stopScheduler();
    await editRecord(phone, 'cooks', cook);

    expect(phone.services.cloud.taskScheduler.tasks.size).toBe(0);
  });
});
