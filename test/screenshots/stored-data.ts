/** Runs in the page. Stores `items`, a list of `[key, value]`, and returns every stored item. */
async function exchangeItems(items) {
  const awaitRequest = (request) =>
    new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
  const database = await awaitRequest(indexedDB.open('emberlog-records'));
  const store = database.transaction('items', 'readwrite').objectStore('items');
  for (const [key, value] of items) store.put(value, key);
  const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(awaitRequest));
  return keys.map((key, index) => [key, values[index]]);
}

/** Writes `items`, a list of `[key, value]`, to the preview's storage and restarts the app. */
export async function storeItems(page, items) {
  await page.evaluate(exchangeItems, items);
  await page.reload();
}

/** Replaces the records of each stored shard of `type`, such as "cooks", with `mapRecords` of them. */
export async function editShards(page, type, mapRecords) {
  const items = await page.evaluate(exchangeItems, []);
  const editedItems = items
    .filter(([key]) => key.startsWith(`logbook/${type}/`))
    .map(([key, value]) => [key, JSON.stringify(mapRecords(JSON.parse(value)))]);
  await storeItems(page, editedItems);
}

/** Merges `getChanges(record)` into each stored record of `type`. */
export function editRecords(page, type, getChanges) {
  return editShards(page, type, (records) =>
    records.map((record) => ({ ...record, ...getChanges(record) })),
  );
}
