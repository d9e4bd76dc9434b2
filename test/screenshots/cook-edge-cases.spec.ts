import { captureStates } from './capture';
import { editRecords, storeItems } from './stored-data';
import { getButton, getVisibleText } from '../e2e/preview';

const LONGEST_TITLE =
  'Central Texas brisket with a coffee rub, burnt ends and pickled red onion for 12';
const LONGEST_GRILL_NAME = "Grandpa Joe's hand-welded reverse-flow offset on the trailer";

captureStates('longest texts', 'dataset=sample', async (page, capture) => {
  await editRecords(page, 'grills', () => ({ name: LONGEST_GRILL_NAME }));
  await editRecords(page, 'cooks', () => ({ title: LONGEST_TITLE }));
  await getButton(page, /^Now cooking/).waitFor();
  await capture('long-cooks');

  for (const status of ['Planned', 'In progress', 'Completed']) {
    await getButton(page, 'Search cooks').tap();
    await getButton(page, 'Status').tap();
    await page.getByRole('radio', { name: status }).tap();
    await getButton(page, new RegExp(`, ${status}, `))
      .first()
      .tap();
    await capture(`long-cook-${status.toLowerCase().replace(' ', '-')}`);
    await getButton(page, 'Back').tap();
    await getButton(page, 'Close search').tap();
  }
});

captureStates('two cooks in progress', 'dataset=sample', async (page, capture) => {
  await editRecords(page, 'cooks', ({ title, status }) =>
    title === 'Beer-can chicken' && status === 'planned'
      ? { status: 'in_progress', startAt: '2027-07-17T16:00:00.000Z' }
      : {},
  );
  await getVisibleText(page, 'Two cooks are in progress').waitFor();
  await capture('cooks-two-in-progress');
});

captureStates('damaged storage', 'dataset=sample', async (page, capture) => {
  await storeItems(page, [['logbook/cooks/0', '[{"id":']]);
  await getButton(page, 'OK').waitFor();
  await capture('cooks-damaged');
});

captureStates('deleted grill and missing photos', 'dataset=sample', async (page, capture) => {
  await editRecords(page, 'cooks', ({ photoIds }) => ({
    grillId: crypto.randomUUID(),
    photoIds: photoIds.map(() => crypto.randomUUID()),
  }));
  await getButton(page, 'Search cooks').tap();
  await page.getByRole('searchbox').fill('brisket');
  await capture('cooks-missing-photo');
  await getButton(page, /^Texas brisket/)
    .first()
    .tap();
  await capture('cook-missing-photo');
  await getButton(page, 'Photo 1 of 3').tap();
  await capture('photo-viewer-missing');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Edit').tap();
  await capture('cook-form-deleted-grill');
});

captureStates('form of a deleted cook', 'dataset=sample', async (page, capture) => {
  await getButton(page, /^Now cooking/).tap();
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Edit').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Pulled pork');
  await capture('cook-form-edit-live');
  await editRecords(page, 'cooks', ({ status }) => ({ deleted: status === 'in_progress' }));
  await getVisibleText(page, "This cook isn't here").waitFor();
  await capture('cook-form-not-found');
});

captureStates('load failure', 'dataset=sample', async (page, capture) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = new Proxy(IDBObjectStore.prototype.get, {
      apply(get, store, [key]) {
        if (key.startsWith('logbook/')) throw new Error(`Cannot read key ${key}`);
        return get.call(store, key);
      },
    });
  });
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await capture('load-failure');
});
