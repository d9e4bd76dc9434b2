import fc from 'fast-check';

import { isLiveRecord } from '@domain/records/record';
import {
  buildCook,
  buildEntry,
  buildGrill,
  buildRecipe,
  createTestId,
  getInstantFromNow,
} from '@test/builders';

import { createNetworkedPhone } from './simulated-network';
import { advanceDays, editRecord, MINUTES_PER_DAY, readRecords, syncPhones } from './test-phones';

const SEED = 20270714;
const RUN_COUNT = 40;
const CLOCK_OFFSET_DAYS = [0, 2, -2];
const OFFLINE_PHONE_INDEX = 2;
const OFFLINE_DAY_COUNT = 120;
const OFFLINE_PERIOD_COUNT = 3;
const TEXT_FIELDS = { grills: 'name', cooks: 'title', recipes: 'name', entries: 'text' };
const TYPES = Object.keys(TEXT_FIELDS);
const WRITE_ACTIONS = ['create', 'edit', 'delete'];
/** Each runs a sync: alone, after files arrive, or before files leave. */
const NETWORK_ACTIONS = ['sync', 'download', 'upload'];

const stepsArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.nat(2),
    action: fc.constantFrom(...WRITE_ACTIONS, 'edit', ...NETWORK_ACTIONS),
    type: fc.constantFrom(...TYPES, 'cooks', 'entries'),
    recordIndex: fc.nat(2),
    deliveries: fc.array(fc.constantFrom('whole', 'truncated', 'late'), {
      minLength: 1,
      maxLength: 3,
    }),
    // Zero is frequent, so that versions tie.
    elapsedMinutes: fc.constantFrom(0, 0, 1, 600),
  }),
  { minLength: 15, maxLength: 30 },
);

/** The steps before, in each period of, and after the time that one phone is offline. */
const scenarioArbitrary = fc.array(stepsArbitrary, {
  minLength: OFFLINE_PERIOD_COUNT + 2,
  maxLength: OFFLINE_PERIOD_COUNT + 2,
});

function buildRecord(type, cookId) {
  const builders = {
    grills: buildGrill,
    cooks: buildCook,
    recipes: buildRecipe,
    entries: buildEntry,
  };
  return builders[type]({ id: createTestId(), cookId });
}

function selectVisibleRecords(records) {
  const cookIds = new Set(records.cooks.filter(isLiveRecord).map(({ id }) => id));
  return TYPES.flatMap((type) => records[type])
    .filter(
      (record) => isLiveRecord(record) && (!('cookId' in record) || cookIds.has(record.cookId)),
    )
    .sort((first, second) => first.id.localeCompare(second.id));
}

async function writeVersion(phone, { action, type, recordIndex }, writtenVersions) {
  const records = await readRecords(phone);
  const cook = records.cooks.filter(isLiveRecord)[recordIndex];
  if (action === 'create' && type === 'entries' && cook === undefined) return;
  const record =
    action === 'create'
      ? buildRecord(type, cook?.id)
      : records[type].filter(isLiveRecord)[recordIndex];
  if (record === undefined) return;
  const fields =
    action === 'delete'
      ? { deleted: true }
      : { [TEXT_FIELDS[type]]: `Edit ${writtenVersions.length}` };
  writtenVersions.push(await editRecord(phone, type, record, fields));
}

async function runSteps(phones, steps, writtenVersions) {
  for (const step of steps) {
    const phone = phones[step.phoneIndex];
    const isOnline = phone.services.cloud.container.condition === 'ok';
    for (const { services } of phones) services.clock.advanceMinutes(step.elapsedMinutes);
    if (WRITE_ACTIONS.includes(step.action)) await writeVersion(phone, step, writtenVersions);
    if (step.action === 'download' && isOnline) phone.downloadFiles(step.deliveries);
    if (NETWORK_ACTIONS.includes(step.action)) await syncPhones(phone);
    if (step.action === 'upload' && isOnline) phone.uploadFiles();
  }
}

async function exchangeAllFiles(phones) {
  for (const phone of phones) {
    for (const delivery of ['truncated', 'whole']) {
      phone.downloadFiles([delivery]);
      await syncPhones(phone);
    }
    phone.uploadFiles();
  }
}

async function runScenario([firstSteps, ...laterSteps]) {
  const serverFiles = new Map();
  const cooks = [buildRecord('cooks'), buildRecord('cooks')];
  const entries = [...cooks, ...cooks].map(({ id }) => buildRecord('entries', id));
  const records = {
    grills: [buildRecord('grills')],
    recipes: [buildRecord('recipes')],
    cooks,
    entries,
  };
  const writtenVersions = Object.values(records).flat();
  const phones = [];
  for (const offsetDays of CLOCK_OFFSET_DAYS) {
    const now = getInstantFromNow(offsetDays * MINUTES_PER_DAY);
    phones.push(await createNetworkedPhone(serverFiles, { records, now }));
  }
  const offlineContainer = phones[OFFLINE_PHONE_INDEX].services.cloud.container;

  await runSteps(phones, firstSteps, writtenVersions);
  offlineContainer.condition = 'offline';
  for (const steps of laterSteps.slice(0, OFFLINE_PERIOD_COUNT)) {
    await runSteps(phones, steps, writtenVersions);
    advanceDays(OFFLINE_DAY_COUNT / OFFLINE_PERIOD_COUNT, ...phones);
  }
  offlineContainer.condition = 'ok';
  await runSteps(phones, laterSteps.at(-1), writtenVersions);
  for (let roundCount = 0; roundCount < 4; roundCount += 1) await exchangeAllFiles(phones);

  const settledNames = [...serverFiles.keys()];
  await exchangeAllFiles(phones);
  const logbooks = await Promise.all(phones.map(readRecords));
  return {
    writtenVersions,
    visibleRecordLists: logbooks.map(selectVisibleRecords),
    settledNames,
    finalNames: [...serverFiles.keys()],
  };
}

/** Returns, for each record, the written versions that have its latest `updatedAt`. */
function listLatestVersionGroups(writtenVersions) {
  return [...new Set(writtenVersions.map(({ id }) => id))].map((id) => {
    const versions = writtenVersions.filter((version) => version.id === id);
    const latestInstant = versions
      .map(({ updatedAt }) => updatedAt)
      .sort()
      .at(-1);
    return versions.filter(({ updatedAt }) => updatedAt === latestInstant);
  });
}

const results = [];

beforeAll(async () => {
  for (const scenario of fc.sample(scenarioArbitrary, { seed: SEED, numRuns: RUN_COUNT })) {
    results.push(await runScenario(scenario));
  }
}, 180_000);

test('all phones converge', () => {
  for (const { visibleRecordLists } of results) {
    expect(visibleRecordLists[1]).toEqual(visibleRecordLists[0]);
    expect(visibleRecordLists[2]).toEqual(visibleRecordLists[0]);
  }
});

test('nothing deleted returns unless it was edited later', () => {
  for (const { writtenVersions, visibleRecordLists } of results) {
    const deletedIds = listLatestVersionGroups(writtenVersions)
      .filter((versions) => versions.some(({ deleted }) => deleted))
      .map(([{ id }]) => id);

    expect(visibleRecordLists[0].filter(({ id }) => deletedIds.includes(id))).toEqual([]);
  }
});

test('only a later write to the same record replaces an edit', () => {
  for (const { writtenVersions, visibleRecordLists } of results) {
    // Deleting a cook also counts as a write to its entries, which are purged with it.
    const everDeletedIds = writtenVersions.filter(({ deleted }) => deleted).map(({ id }) => id);
    const liveGroups = listLatestVersionGroups(writtenVersions).filter((versions) =>
      versions.every(({ deleted, cookId }) => !deleted && !everDeletedIds.includes(cookId)),
    );

    for (const versions of liveGroups) {
      expect(versions).toContainEqual(
        visibleRecordLists[0].find(({ id }) => id === versions[0].id),
      );
    }
  }
});

test('the cloud settles on one snapshot for each phone', () => {
  for (const { settledNames, finalNames } of results) {
    expect(finalNames).toEqual(settledNames);
    expect(finalNames).toHaveLength(3);
  }
});
