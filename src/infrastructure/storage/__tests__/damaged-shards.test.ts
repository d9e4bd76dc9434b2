import { buildCook } from '@test/builders';
import { createTestServices, launchApplication } from '@test/test-services';

import { getShardKey } from '../shard-keys';

function writeCooks(application, cooks) {
  return application.logbook.getState().writeRecords(() => ({ cooks }));
}

const [damagedCook, intactCook] = [buildCook(), buildCook()];
const damagedKey = getShardKey('cooks', damagedCook.id);
let services;

beforeEach(async () => {
  services = await createTestServices({ records: { cooks: [damagedCook, intactCook] } });
});

test.each(['[{"id":', '', '{}', '[null]'])(
  'the other shards open when a shard holds "%s"',
  async (text) => {
    services.keyValueStore.items.set(damagedKey, text);

    const { cooks } = (await launchApplication(services)).logbook.getState();

    expect([...cooks.values()]).toEqual([intactCook]);
  },
);

test('the other shards open when a shard cannot be read', async () => {
  services.keyValueStore.unreadableKeys.add(damagedKey);

  const { cooks } = (await launchApplication(services)).logbook.getState();

  expect([...cooks.values()]).toEqual([intactCook]);
});

test('the text of a corrupt shard is still stored after a write to its bucket', async () => {
  services.keyValueStore.items.set(damagedKey, '[{"id":');

  await writeCooks(await launchApplication(services), [damagedCook]);

  expect([...services.keyValueStore.items.values()]).toContain('[{"id":');
});

test('a corrupt shard stays in place when the disk has no room for a copy', async () => {
  services.keyValueStore.items.set(damagedKey, '[{"id":');
  services.keyValueStore.remainingWriteCount = 0;

  await launchApplication(services);

  expect(services.keyValueStore.items.get(damagedKey)).toBe('[{"id":');
});

test('a shard is not overwritten while it cannot be read', async () => {
  const storedText = services.keyValueStore.items.get(damagedKey);
  services.keyValueStore.unreadableKeys.add(damagedKey);

  await writeCooks(await launchApplication(services), [{ ...damagedCook, title: 'Ribs' }]);

  expect(services.keyValueStore.items.get(damagedKey)).toBe(storedText);
});

test('a quarantine changes the storage epoch', async () => {
  const { epoch } = services.logbookRepository.getStatus();
  services.keyValueStore.items.set(damagedKey, '[{"id":');

  const { storageStatus } = (await launchApplication(services)).logbook.getState();

  expect(storageStatus.epoch).not.toBe(epoch);
});

test('a quarantine that fails keeps the storage epoch', async () => {
  const { epoch } = services.logbookRepository.getStatus();
  services.keyValueStore.items.set(damagedKey, '[{"id":');
  services.keyValueStore.remainingWriteCount = 0;

  const { storageStatus } = (await launchApplication(services)).logbook.getState();

  expect(storageStatus.epoch).toBe(epoch);
});

test.each([3, 4, 5])(
  'the state matches storage after a write that quarantines a shard and stops after %d rows',
  async (rowCount) => {
    const application = await launchApplication(services);
    services.keyValueStore.items.set(damagedKey, '[{"id":');
    services.keyValueStore.remainingWriteCount = rowCount;

    await writeCooks(application, [{ ...intactCook, title: 'Burnt ends' }, damagedCook]);

    const { cooks } = (await launchApplication(services)).logbook.getState();
    expect(application.logbook.getState().cooks).toEqual(cooks);
  },
);
