import { MAX_ENTRIES_PER_COOK } from '@domain/timeline/timeline-entry';
import { getTimelineKey, METADATA_KEY } from '@infrastructure/storage/shard-keys';
import { buildCook, buildEntry, getInstantFromNow, TEST_NOW } from '@test/builders';
import { createTestApplication } from '@test/test-services';

import { addEntry, deleteEntry, updateEntry } from '../timeline-operations';

const cook = buildCook({ status: 'in_progress' });

function launchWithEntries(entries) {
  return createTestApplication({ records: { cooks: [cook, buildCook()], entries } });
}

function getEntries(application) {
  return application.logbook.getState().timelines.get(cook.id);
}

function buildEntries(count) {
  return Array.from({ length: count }, () => buildEntry({ cookId: cook.id, meatTempC: 60 }));
}

test('addEntry stores an entry that occurred now', async () => {
  const application = await launchWithEntries([]);

  await addEntry(application, cook.id, { kind: 'reading', meatTempC: 71 });

  expect(await application.services.logbookRepository.loadTimeline(cook.id)).toMatchObject([
    { meatTempC: 71, pitTempC: null, occurredAt: TEST_NOW.toISOString() },
  ]);
});

test("addEntry writes only the cook's timeline and the storage revision", async () => {
  const application = await launchWithEntries([]);
  const setItems = jest.spyOn(application.services.keyValueStore, 'setItems');

  await addEntry(application, cook.id, { kind: 'spritz' });

  const writtenKeys = setItems.mock.calls.flatMap(([items]) => items.map(([key]) => key));
  expect(writtenKeys).toEqual([METADATA_KEY, getTimelineKey(cook.id)]);
});

test('addEntry keeps the identity of the cooks map', async () => {
  const application = await launchWithEntries([]);
  const { cooks } = application.logbook.getState();

  await addEntry(application, cook.id, { kind: 'spritz' });

  expect(application.logbook.getState().cooks).toBe(cooks);
});

test('concurrent additions stop at MAX_ENTRIES_PER_COOK', async () => {
  const application = await launchWithEntries(buildEntries(MAX_ENTRIES_PER_COOK - 1));

  const results = await Promise.all([
    addEntry(application, cook.id, { kind: 'flip' }),
    addEntry(application, cook.id, { kind: 'flip' }),
  ]);

  expect(results).toMatchObject([{ ok: true }, { ok: false, error: 'limit_reached' }]);
  expect(getEntries(application)).toHaveLength(MAX_ENTRIES_PER_COOK);
});

test('updateEntry edits an entry of a full timeline', async () => {
  const entries = buildEntries(MAX_ENTRIES_PER_COOK);
  const application = await launchWithEntries(entries);

  const result = await updateEntry(application, entries[0], { meatTempC: 61 });

  expect(result).toMatchObject({ ok: true, value: { meatTempC: 61 } });
});

test('addEntry fails for a cook that no longer exists', async () => {
  const application = await launchWithEntries([]);

  const result = await addEntry(application, buildCook().id, { kind: 'flip' });

  expect(result).toEqual({ ok: false, error: 'cook_missing' });
});

test('addEntry does not overwrite a timeline that cannot be read', async () => {
  const application = await launchWithEntries(buildEntries(2));
  const { items, unreadableKeys } = application.services.keyValueStore;
  const storedText = items.get(getTimelineKey(cook.id));
  unreadableKeys.add(getTimelineKey(cook.id));

  const result = await addEntry(application, cook.id, { kind: 'flip' });

  expect(result).toEqual({ ok: false, error: 'write_failed' });
  expect(items.get(getTimelineKey(cook.id))).toBe(storedText);
});

test('updateEntry reorders the timeline when occurredAt changes', async () => {
  const [first, second] = buildEntries(2);
  const application = await launchWithEntries([first, second]);

  await updateEntry(application, first, { occurredAt: getInstantFromNow(-5) });

  expect(getEntries(application).map(({ id }) => id)).toEqual([second.id, first.id]);
});

test('deleteEntry stores a tombstone that is newer than an entry from a fast clock', async () => {
  const entry = buildEntry({ cookId: cook.id, updatedAt: getInstantFromNow(60) });
  const application = await launchWithEntries([entry]);

  await deleteEntry(application, entry);

  const [tombstone] = await application.services.logbookRepository.loadTimeline(cook.id);
  expect(tombstone.deleted).toBe(true);
  expect(tombstone.updatedAt > entry.updatedAt).toBe(true);
});

test('updateEntry restores a deleted entry with a version newer than its tombstone', async () => {
  const [entry] = buildEntries(1);
  const application = await launchWithEntries([entry]);
  const { value: tombstone } = await deleteEntry(application, entry);

  await updateEntry(application, tombstone, {});

  expect(getEntries(application)).toMatchObject([{ id: entry.id, meatTempC: 60 }]);
  expect(getEntries(application)[0].updatedAt > tombstone.updatedAt).toBe(true);
});
