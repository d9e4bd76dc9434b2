import { generateLogbook } from '@dev/sample-data/generate-logbook';
import { buildCook, buildRecordSet, TEST_NOW } from '@test/builders';

import { collectSnapshotRecords, formatRecordLines, formatSnapshot } from '../snapshot-format';

const scheduler = { yieldToEventLoop: jest.fn(async () => undefined) };
const cooks = [buildCook({ notes: 'Two\nlines, 225 °F 🔥' }), buildCook()];
const records = buildRecordSet({ cooks });

async function parseSnapshot(text, knownLines = []) {
  const collector = { records: buildRecordSet(), knownLines: new Set(knownLines) };
  const isComplete = await collectSnapshotRecords(text, collector, scheduler);
  return { records: collector.records, isComplete };
}

test('a snapshot parses to the records that it was formatted from', async () => {
  const text = await formatSnapshot(records, scheduler);

  expect(await parseSnapshot(text)).toEqual({ records, isComplete: true });
});

test('a snapshot truncated at any length is incomplete', async () => {
  const text = await formatSnapshot(records, scheduler);

  for (let length = 0; length < text.length; length += 1) {
    expect((await parseSnapshot(text.slice(0, length))).isComplete).toBe(false);
  }
});

test('an invalid record is left out and the others are kept', async () => {
  const invalidRecords = buildRecordSet({ cooks: [{ ...cooks[0], title: '' }, cooks[1]] });

  const result = await parseSnapshot(await formatSnapshot(invalidRecords, scheduler));

  expect(result).toEqual({ records: buildRecordSet({ cooks: [cooks[1]] }), isComplete: false });
});

test('a version that the phone holds is skipped', async () => {
  const heldLines = await formatRecordLines(buildRecordSet({ cooks: [cooks[0]] }), scheduler);

  const result = await parseSnapshot(await formatSnapshot(records, scheduler), heldLines);

  expect(result.records.cooks).toEqual([cooks[1]]);
});

test('validation yields after every 100 records', async () => {
  const manyCooks = Array.from({ length: 500 }, () => buildCook());
  const text = await formatSnapshot(buildRecordSet({ cooks: manyCooks }), scheduler);
  scheduler.yieldToEventLoop.mockClear();

  await parseSnapshot(text);

  expect(scheduler.yieldToEventLoop).toHaveBeenCalledTimes(5);
});

test("two snapshots of 5,000 cooks fit Android's 25 MB backup, as needed while one replaces the other", async () => {
  const logbook = generateLogbook({ cookCount: 5000, seed: 1, now: TEST_NOW });

  const text = await formatSnapshot(logbook, scheduler);

  expect(Buffer.byteLength(text) * 2).toBeLessThan(25_000_000);
});
