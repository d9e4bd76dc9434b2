import { getShardKey } from '@infrastructure/storage/shard-keys';
import { buildCook, createTestId } from '@test/builders';
import { createPhotoBytes } from '@test/fakes/photo-fakes';
import { launchApplication } from '@test/test-services';

import {
  advanceDays,
  createPhonePair,
  editRecord,
  getOutcome,
  listFileNames,
  syncPhones,
  truncateBytes,
} from './test-phones';

const photoIds = [createTestId(), createTestId()];
const cook = buildCook({ photoIds });
const expectedFiles = new Map(photoIds.map((id) => [id, createPhotoBytes(id)]));

let files;
let first;
let second;

beforeEach(async () => {
  ({ files, first, second } = await createPhonePair({ cooks: [cook] }));
  await syncPhones(first);
});

function listPhotos() {
  return listFileNames(files, 'photo_');
}

describe('transfers', () => {
  test('photos arrive byte for byte', async () => {
    await syncPhones(second);

    expect(second.services.photoStore.files).toEqual(expectedFiles);
  });

  test('a photo that the cloud has is not uploaded again', async () => {
    await syncPhones(second, second, first);

    expect(listPhotos()).toHaveLength(2);
  });

  test('a photo that arrives after its record is downloaded by a later sync', async () => {
    const [name] = listPhotos();
    const bytes = files.get(name);
    files.delete(name);
    await syncPhones(second);
    files.set(name, bytes);

    await syncPhones(second);

    expect(second.services.photoStore.files).toEqual(expectedFiles);
  });

  test('a truncated download is not stored', async () => {
    second.services.cloud.container.readBytes = async (name) => truncateBytes(files.get(name));

    await syncPhones(second);

    expect(second.services.photoStore.files.size).toBe(0);
  });

  test('an interrupted upload is replaced', async () => {
    const [name] = listPhotos();
    files.set(name, truncateBytes(files.get(name)));

    await syncPhones(first, second);

    expect(second.services.photoStore.files).toEqual(expectedFiles);
  });

  test('an unreadable photo does not block the next one', async () => {
    jest
      .spyOn(second.services.cloud.container, 'readBytes')
      .mockRejectedValueOnce(new Error('EIO'));

    await syncPhones(second);

    expect([...second.services.photoStore.files.keys()]).toEqual([photoIds[1]]);
  });

  test('a full disk is reported as storage_failed', async () => {
    second.services.photoStore.remainingWriteCount = 0;

    await syncPhones(second);

    expect(getOutcome(second)).toBe('storage_failed');
  });

  test('an edit ends the transfers early', async () => {
    second.services.cloud.container.readBytes = (name) =>
      editRecord(second, 'cooks', cook).then(() => files.get(name));

    await syncPhones(second);

    expect(second.services.photoStore.files.size).toBe(1);
    expect(getOutcome(second)).toBe('transferring');
  });
});

describe('unlisted photos in the cloud', () => {
  let editedCook;

  beforeEach(async () => {
    editedCook = await editRecord(first, 'cooks', cook, { photoIds: [photoIds[0]] });
    await syncPhones(first);
  });

  test('a photo stays for 29 days', async () => {
    advanceDays(29, first);

    await syncPhones(first);

    expect(listPhotos()).toHaveLength(2);
  });

  test('a photo is removed after 30 days', async () => {
    advanceDays(30, first);

    await syncPhones(first);

    expect(listPhotos()).toEqual([expect.stringContaining(photoIds[0])]);
  });

  test('listing a photo again restarts its 30 days', async () => {
    const relistingCook = await editRecord(first, 'cooks', editedCook, { photoIds });
    await syncPhones(first);
    advanceDays(30, first);
    await editRecord(first, 'cooks', relistingCook, { photoIds: [] });

    await syncPhones(first);

    expect(listPhotos()).toHaveLength(2);
  });

  test('no photo is removed while a snapshot is unmerged', async () => {
    files.set('snapshot_v2_future.bin', new Uint8Array([1]));
    advanceDays(30, first);

    await syncPhones(first);

    expect(listPhotos()).toHaveLength(2);
  });

  test('no photo is removed while a shard is damaged', async () => {
    first.services.keyValueStore.items.set(getShardKey('cooks', cook.id), '{');
    advanceDays(30, first);

    await syncPhones(await launchApplication(first.services));

    expect(listPhotos()).toHaveLength(2);
  });
});
