import { createApplication, loadApplication } from '@application/application';
import { updateCook } from '@application/cooks/cook-operations';
import { generateLogbook } from '@dev/sample-data/generate-logbook';
import { buildCook, buildEntry, TEST_NOW } from '@test/builders';
import { createTestServices, launchApplication } from '@test/test-services';

import { getShardKey, getTimelineKey, METADATA_KEY } from '../shard-keys';

function writeCook(application, cook) {
  return application.logbook.getState().writeRecords(() => ({ cooks: [cook] }));
}

describe('with 5,000 cooks', () => {
  const records = generateLogbook({ cookCount: 5000, seed: 1, now: TEST_NOW });

  test('the logbook reopens whole from storage that refuses rows over 2 MB', async () => {
    const application = await launchApplication(await createTestServices({ records }));

    expect(application.logbook.getState().cooks.size).toBe(5000);
  });

  test('saving one cook writes under 100 KB', async () => {
    const services = await createTestServices({ records });
    const application = await launchApplication(services);
    services.keyValueStore.writtenLength = 0;

    await updateCook(application, records.cooks[0].id, (cook) => ({ ...cook, title: 'Ribs' }));

    expect(services.keyValueStore.writtenLength).toBeGreaterThan(0);
    expect(services.keyValueStore.writtenLength).toBeLessThan(100_000);
  });
});

test('launch reads no timeline', async () => {
  const cook = buildCook();
  const records = { cooks: [cook], entries: [buildEntry({ cookId: cook.id })] };
  const services = await createTestServices({ records });
  services.keyValueStore.unreadableKeys.add(getTimelineKey(cook.id));

  const application = await launchApplication(services);

  expect(application.logbook.getState().storageStatus.damagedShardCount).toBe(0);
});

test('the bucket of an id is part of the stored format', () => {
  expect(getShardKey('cooks', '3f2504e0-4f89-41d3-9a0c-0305e82c3301')).toBe('logbook/cooks/67');
});

test('overlapping writes to one cook both apply', async () => {
  const cook = buildCook();
  const services = await createTestServices({ records: { cooks: [cook] } });
  const application = await launchApplication(services);

  await Promise.all([
    updateCook(application, cook.id, (latest) => ({ ...latest, title: 'Ribs' })),
    updateCook(application, cook.id, (latest) => ({ ...latest, rating: 5 })),
  ]);

  const { cooks } = (await launchApplication(services)).logbook.getState();
  expect(cooks.get(cook.id)).toMatchObject({ title: 'Ribs', rating: 5 });
});

test('an edit is later than the version it edits when the clock is behind', async () => {
  const cook = buildCook({ updatedAt: '2030-01-01T00:00:00.000Z' });
  const application = await launchApplication(
    await createTestServices({ records: { cooks: [cook] } }),
  );

  await updateCook(application, cook.id, (latest) => latest);

  expect(application.logbook.getState().cooks.get(cook.id).updatedAt).toBe(
    '2030-01-01T00:00:00.001Z',
  );
});

test.each([0, 1])(
  'a write that fails after %d items leaves the state unchanged',
  async (itemCount) => {
    const services = await createTestServices();
    const application = await launchApplication(services);
    services.keyValueStore.remainingWriteCount = itemCount;

    const result = await writeCook(application, buildCook());

    expect(result).toEqual({ ok: false, error: 'write_failed' });
    expect(application.logbook.getState().cooks.size).toBe(0);
  },
);

test('data from a later format version is refused', async () => {
  const services = await createTestServices();
  services.keyValueStore.items.set(METADATA_KEY, '{"formatVersion":2}');

  expect(await loadApplication(createApplication(services))).toEqual({
    ok: false,
    error: 'newer_format',
  });
});
