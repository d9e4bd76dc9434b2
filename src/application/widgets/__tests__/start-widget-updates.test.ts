import { setImmediate as waitForPendingTasks } from 'node:timers/promises';

import { buildCook, buildEntry, buildGrill, getInstantFromNow } from '@test/builders';
import { createTestApplication } from '@test/test-services';
import { TEST_LOCALIZATION } from '@test/widget-fixtures';

import { startWidgetUpdates } from '../start-widget-updates';

const currentCook = buildCook({ status: 'in_progress' });
const reading = buildEntry({ cookId: currentCook.id, meatTempC: 70 });

async function setUpUpdates(records, prepareServices) {
  const application = await createTestApplication({
    records: { grills: [buildGrill()], ...records },
  });
  const { services, logbook } = application;
  prepareServices?.(services);
  const stopUpdates = startWidgetUpdates(application, TEST_LOCALIZATION);
  await waitForPendingTasks();
  return {
    publisher: services.widgetPublisher,
    clock: services.clock,
    stopUpdates,
    async writeRecords(changes) {
      await logbook.getState().writeRecords(() => changes);
      await waitForPendingTasks();
    },
    async emitForeground() {
      services.appLifecycle.emitForeground();
      await waitForPendingTasks();
    },
  };
}

test('the start publishes one snapshot, with the stored meat reading', async () => {
  const { publisher } = await setUpUpdates({ cooks: [currentCook], entries: [reading] });

  expect(publisher.snapshots).toHaveLength(1);
  expect(publisher.getNowCooking().detail).toBe('Meat 70 °C');
});

test('a new meat reading is published', async () => {
  const { publisher, writeRecords } = await setUpUpdates({
    cooks: [currentCook],
    entries: [reading],
  });

  const occurredAt = getInstantFromNow(0);
  await writeRecords({
    entries: [buildEntry({ cookId: currentCook.id, meatTempC: 74, occurredAt })],
  });

  expect(publisher.getNowCooking().detail).toBe('Meat 74 °C');
});

test('a cook that arrives with its entries is published with its reading', async () => {
  const { publisher, writeRecords } = await setUpUpdates();

  await writeRecords({ cooks: [currentCook], entries: [reading] });

  expect(publisher.getNowCooking().detail).toBe('Meat 70 °C');
});

test('of two cooks in progress, the later start is shown', async () => {
  const laterCook = buildCook({
    status: 'in_progress',
    title: 'Wings',
    startAt: getInstantFromNow(-5),
  });

  const { publisher } = await setUpUpdates({ cooks: [laterCook, currentCook] });

  expect(publisher.getNowCooking().title).toBe('Wings');
});

test('a renamed grill is published', async () => {
  const { publisher, writeRecords } = await setUpUpdates({
    cooks: [buildCook({ status: 'planned' })],
  });

  await writeRecords({ grills: [buildGrill({ name: 'The offset' })] });

  expect(publisher.getNowCooking().grillName).toBe('The offset');
});

test('a later write that leaves the snapshot unchanged publishes nothing', async () => {
  const { publisher, clock, writeRecords } = await setUpUpdates({ cooks: [currentCook] });

  clock.advanceMinutes(10);
  await writeRecords({ cooks: [{ ...currentCook, notes: 'Windy' }] });

  expect(publisher.snapshots).toHaveLength(1);
});

test('a foreground publishes an unchanged snapshot', async () => {
  const { publisher, emitForeground } = await setUpUpdates({ cooks: [currentCook] });

  await emitForeground();

  expect(publisher.snapshots).toHaveLength(2);
});

test('a failed publication is retried after the next write', async () => {
  const { publisher, writeRecords } = await setUpUpdates({ cooks: [currentCook] }, (services) => {
    services.widgetPublisher.isFailing = true;
  });

  publisher.isFailing = false;
  await writeRecords({ cooks: [{ ...currentCook, notes: 'Windy' }] });

  expect(publisher.snapshots).toHaveLength(1);
});

test('a cook whose timeline cannot be read is published without a reading', async () => {
  const { publisher } = await setUpUpdates(
    { cooks: [currentCook], entries: [reading] },
    (services) => {
      services.logbookRepository.loadTimeline = () =>
        Promise.reject(new Error('Cannot read timeline'));
    },
  );

  expect(publisher.getNowCooking()).toMatchObject({ state: 'cooking', temperatures: [] });
});

test('nothing is published after the updates are stopped', async () => {
  const { publisher, stopUpdates, writeRecords, emitForeground } = await setUpUpdates();

  stopUpdates();
  await writeRecords({ cooks: [currentCook] });
  await emitForeground();

  expect(publisher.snapshots).toHaveLength(1);
});
