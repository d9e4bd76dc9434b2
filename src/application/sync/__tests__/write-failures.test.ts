import { createTestId } from '@test/builders';
import { launchApplication } from '@test/test-services';

import {
  buildRecords,
  createPhone,
  getCook,
  readRecords,
  syncPhones,
  truncateBytes,
} from './test-phones';

const localRecords = buildRecords({ photoIds: [createTestId()] }).records;
const remoteRecords = buildRecords({ photoIds: [createTestId()] }).records;

/** Makes the write at `failingIndex` fail, whichever store it goes to. A cloud write stops halfway. */
function injectFailure({ keyValueStore, photoStore, cloud }, failingIndex) {
  const injection = { writeCount: 0 };
  const synchronousTargets = [keyValueStore.items, cloud.deviceState];

  function interceptWrites(target, methodName, writePartially = () => undefined) {
    const write = target[methodName].bind(target);
    target[methodName] = (...parameters) => {
      injection.writeCount += 1;
      if (injection.writeCount - 1 !== failingIndex) return write(...parameters);
      writePartially(...parameters);
      const error = new Error(`${methodName} failed at failingIndex ${failingIndex}`);
      if (synchronousTargets.includes(target)) throw error;
      return Promise.reject(error);
    };
  }

  function writeTruncatedFile(name, content) {
    cloud.container.files.set(name, truncateBytes(Buffer.from(content)));
  }

  interceptWrites(keyValueStore.items, 'set');
  interceptWrites(photoStore, 'writePhotoBytes');
  interceptWrites(cloud.deviceState, 'writeText');
  interceptWrites(cloud.container, 'writeText', writeTruncatedFile);
  interceptWrites(cloud.container, 'writeBytes', writeTruncatedFile);
  interceptWrites(cloud.container, 'deleteFile');
  return injection;
}

/** Runs a sync that merges, pushes, removes a snapshot, and transfers a photo each way. */
async function runFailingSync(failingIndex) {
  const files = new Map();
  const phone = await createPhone(files, { records: localRecords });
  await syncPhones(phone, await createPhone(files, { records: remoteRecords }));
  for (const name of files.keys()) {
    if (name.includes(localRecords.cooks[0].photoIds[0])) files.delete(name);
  }
  const injection = injectFailure(phone.services, failingIndex);
  await syncPhones(phone);
  return { phone, files, writeCount: injection.writeCount };
}

async function forEachFailingWrite(assertRecovery) {
  const { writeCount } = await runFailingSync(-1);
  expect(writeCount).toBeGreaterThan(10);
  for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
    await assertRecovery(await runFailingSync(failingIndex));
  }
}

function expectRecords(actualRecords, expectedRecords) {
  for (const [type, records] of Object.entries(expectedRecords)) {
    expect(actualRecords[type]).toEqual(expect.arrayContaining(records));
  }
}

test('a failure at any write leaves a logbook that opens with every earlier record', () =>
  forEachFailingWrite(async ({ phone }) => {
    expectRecords(await readRecords(await launchApplication(phone.services)), localRecords);
  }));

test('the sync after a failure at any write completes the logbook', () =>
  forEachFailingWrite(async ({ phone }) => {
    await syncPhones(phone);

    expectRecords(await readRecords(phone), remoteRecords);
    expect(getCook(phone, remoteRecords.cooks[0])).toBeDefined();
    expect(phone.services.photoStore.files.size).toBe(2);
  }));

test('the sync after a failure at any write leaves a cloud that restores everything', () =>
  forEachFailingWrite(async ({ phone, files }) => {
    const newPhone = await createPhone(files);

    await syncPhones(phone, newPhone);

    expectRecords(await readRecords(newPhone), localRecords);
    expect(newPhone.services.photoStore.files).toEqual(phone.services.photoStore.files);
  }));
