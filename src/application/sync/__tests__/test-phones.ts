import { createMemoryContainer } from '@dev/fakes/memory-cloud';
import { getNextUpdatedAt } from '@domain/records/record';
import { buildCook, buildEntry, buildGrill, buildRecipe, createTestId } from '@test/builders';
import { createFakeCloudPorts } from '@test/fakes/cloud-ports';
import { createFakeIdGenerator } from '@test/fakes/system-fakes';
import { createTestApplication } from '@test/test-services';

export const MINUTES_PER_DAY = 24 * 60;

/** Builds one grill, cook, recipe and entry, each with a new id. */
export function buildRecords(cookFields) {
  const cook = buildCook(cookFields);
  const entry = buildEntry({ cookId: cook.id });
  const grills = [buildGrill({ id: createTestId() })];
  return {
    cook,
    entry,
    records: { grills, cooks: [cook], recipes: [buildRecipe()], entries: [entry] },
  };
}

/** Launches a phone on the cloud `files`. It is an Android phone when `backupContainer` is given. */
export function createPhone(files = new Map(), { backupContainer, ...options } = {}) {
  const container = createMemoryContainer(files);
  const idGenerator = createFakeIdGenerator();
  const cloud = createFakeCloudPorts({ idGenerator, container, backupContainer });
  return createTestApplication({ ...options, overrides: { cloud } });
}

/** Launches two phones on one cloud: `first` with `records`, and `second` empty. */
export async function createPhonePair(records) {
  const files = new Map();
  return { files, first: await createPhone(files, { records }), second: await createPhone(files) };
}

export async function syncPhones(...phones) {
  for (const phone of phones) await phone.sync.getState().syncNow();
}

export function getOutcome(phone, kind = 'icloud') {
  return phone.sync.getState().outcomes[kind];
}

export function getCook(phone, { id }) {
  return phone.logbook.getState().cooks.get(id);
}

export async function readRecords(phone) {
  return (await phone.logbook.getState().readAllRecords()).records;
}

/** Writes and returns the next version of `record`. */
export async function editRecord(phone, type, record, fields = {}) {
  const updatedAt = getNextUpdatedAt(record.updatedAt, phone.services.clock.getNow());
  const version = { ...record, ...fields, updatedAt };
  await phone.logbook.getState().writeRecords(() => ({ [type]: [version] }));
  return version;
}

export function advanceDays(dayCount, ...phones) {
  for (const phone of phones) phone.services.clock.advanceMinutes(dayCount * MINUTES_PER_DAY);
}

export function listFileNames(files, prefix) {
  return [...files.keys()].filter((name) => name.startsWith(prefix));
}

export function listSnapshots(files) {
  return listFileNames(files, 'snapshot_');
}

export function truncateBytes(bytes) {
  return bytes.slice(0, Math.floor(bytes.length / 2));
}

/** Resolves once every promise chain that waits for no timer has ended. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
