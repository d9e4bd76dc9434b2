import type { LogbookRepository, StartupRecords } from '@domain/records/logbook-repository';
import type { RecordSet } from '@domain/records/record-set';
import { parseJson } from '@domain/system/parse-json';
import type { IdGenerator, KeyValueStore } from '@domain/system/system-ports';
import type { EnqueueTask } from '@domain/system/task-queue';

import { createChunkedKeyValueStore } from './chunked-key-value-store';
import { applyShardEdit, groupChangesByShardKey, type ShardRecord } from './shard-edits';
import {
  getQuarantineKey,
  getTimelineKey,
  listShardKeys,
  METADATA_KEY,
  TIMELINE_KEY_PREFIX,
} from './shard-keys';
import { createMetadata, readMetadata, type StorageMetadata } from './storage-metadata';

/** Each storage call resolves on a later turn, so taps are handled between two batches. */
const BATCH_KEY_COUNT = 32;

type ReadShards = (keys: string[]) => Promise<ShardRecord[][]>;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_KEY_COUNT) }, (_, index) =>
    items.slice(index * BATCH_KEY_COUNT, (index + 1) * BATCH_KEY_COUNT),
  );
}

const runImmediately: EnqueueTask = (task) => task();

function isShard(value: unknown): value is ShardRecord[] {
  return (
    Array.isArray(value) &&
    value.every((record: Partial<ShardRecord> | null) => typeof record?.id === 'string')
  );
}

async function readRecords<Type extends keyof RecordSet>(
  readShards: ReadShards,
  keys: string[],
): Promise<RecordSet[Type]> {
  // Records pass their schema before they are written, and parsing them again would slow launch.
  return (await readShards(keys)).flat() as RecordSet[Type];
}

async function readStartupRecords(readShards: ReadShards): Promise<StartupRecords> {
  return {
    grills: await readRecords<'grills'>(readShards, listShardKeys('grills')),
    cooks: await readRecords<'cooks'>(readShards, listShardKeys('cooks')),
    recipes: await readRecords<'recipes'>(readShards, listShardKeys('recipes')),
  };
}

export function createShardedLogbookRepository(
  rowStore: KeyValueStore,
  idGenerator: IdGenerator,
): LogbookRepository {
  const keyValueStore = createChunkedKeyValueStore(rowStore, idGenerator);
  let metadata = createMetadata(idGenerator.createId());
  const damagedKeys = new Set<string>();

  async function writeMetadata(nextMetadata: StorageMetadata): Promise<void> {
    await keyValueStore.setItems([[METADATA_KEY, JSON.stringify(nextMetadata)]]);
    metadata = nextMetadata;
  }

  /** The shard is removed last, once its copy and the new `epoch` are stored. */
  async function quarantineShard(key: string, text: string): Promise<void> {
    damagedKeys.add(key);
    const epoch = idGenerator.createId();
    await keyValueStore.setItems([[getQuarantineKey(key, epoch), text]]);
    await writeMetadata(createMetadata(epoch));
    await keyValueStore.removeItems([key]);
  }

  /** A corrupt shard reads as empty once it is quarantined. Rejects when it stays in place. */
  async function readShards(keys: string[]): Promise<ShardRecord[][]> {
    const texts = await keyValueStore.getItems(keys);
    const shards: ShardRecord[][] = [];
    for (const [index, key] of keys.entries()) {
      const text = texts[index] ?? '[]';
      const value = parseJson(text);
      const isValid = isShard(value);
      if (!isValid) await quarantineShard(key, text);
      shards.push(isValid ? value : []);
    }
    return shards;
  }

  async function readShardBatches(keys: string[], runBatch: EnqueueTask): Promise<ShardRecord[][]> {
    const shards: ShardRecord[][] = [];
    for (const batchKeys of splitIntoBatches(keys)) {
      shards.push(...(await runBatch(() => readShards(batchKeys))));
    }
    return shards;
  }

  /** One unreadable key fails a whole batch, so a failed batch is read again key by key. */
  async function readAvailableShards(keys: string[]): Promise<ShardRecord[][]> {
    try {
      return await readShards(keys);
    } catch {
      const shards: ShardRecord[][] = [];
      for (const key of keys) {
        try {
          shards.push(...(await readShards([key])));
        } catch {
          damagedKeys.add(key);
        }
      }
      return shards;
    }
  }

  /** An empty shard is removed, so that `loadAllRecords` reads no timeline of a purged cook. */
  async function writeShards(shards: { key: string; records: ShardRecord[] }[]): Promise<void> {
    const filledShards = shards.filter(({ records }) => records.length > 0);
    const emptyShards = shards.filter(({ records }) => records.length === 0);
    await keyValueStore.setItems(
      filledShards.map(({ key, records }) => [key, JSON.stringify(records)]),
    );
    await keyValueStore.removeItems(emptyShards.map(({ key }) => key));
  }

  return {
    async loadStartupRecords() {
      const [metadataText] = await keyValueStore.getItems([METADATA_KEY]);
      metadata = readMetadata(parseJson(metadataText)) ?? metadata;
      return readStartupRecords(readAvailableShards);
    },

    loadTimeline: (cookId) => readRecords<'entries'>(readShards, [getTimelineKey(cookId)]),

    async loadAllRecords(runBatch = runImmediately) {
      const readBatches: ReadShards = (shardKeys) => readShardBatches(shardKeys, runBatch);
      const keys = await runBatch(keyValueStore.listKeys);
      const timelineKeys = keys.filter((key) => key.startsWith(TIMELINE_KEY_PREFIX));
      return {
        ...(await readStartupRecords(readBatches)),
        photos: await readRecords<'photos'>(readBatches, listShardKeys('photos')),
        entries: await readRecords<'entries'>(readBatches, timelineKeys),
      };
    },

    async saveChanges(changes) {
      const editsByKey = groupChangesByShardKey(changes);
      if (editsByKey.size === 0) return;

      const shards = await readShardBatches([...editsByKey.keys()], runImmediately);
      // A write can stop part-way. The revision goes first, so that sync notices the stored part.
      await writeMetadata({ ...metadata, revision: metadata.revision + 1 });
      const edits = [...editsByKey].map(([key, edit], index) => ({
        key,
        edit,
        shard: shards[index] ?? [],
      }));
      for (const batch of splitIntoBatches(edits)) {
        await writeShards(
          batch.map(({ key, edit, shard }) => ({ key, records: applyShardEdit(shard, edit) })),
        );
      }
    },

    getStatus: () => ({
      epoch: metadata.epoch,
      revision: metadata.revision,
      damagedShardCount: damagedKeys.size,
    }),
  };
}
