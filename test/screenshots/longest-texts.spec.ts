import { PROTEINS } from '@domain/cooks/cook';

import { buildBackupZip } from '../backup-files';
import { buildCook, buildGrill } from '../builders';
import { captureStates } from './capture';
import { importZip } from '../e2e/backup-actions';
import { chooseRadio, getButton, openTab } from '../e2e/preview';

const GRILL = buildGrill({
  name: "Grandpa Walter's home-welded reverse-flow trailer smoker, v2",
  brandId: 'big-green-egg',
  type: 'rotisserie',
  fuel: 'charcoal',
});

const COOK = buildCook({
  title: 'Competition-style cherry-smoked St. Louis spare ribs with a peach bourbon glaze!',
  proteins: PROTEINS,
  startAt: '2027-07-10T10:00:00.000Z',
  endAt: '2027-07-16T08:45:00.000Z',
  reachedTempC: 95.3,
});

captureStates('longest texts', 'dataset=empty', async (page, capture) => {
  await getButton(page, 'Skip').tap();
  await openTab(page, 'Settings');
  await importZip(page, buildBackupZip({ grills: [GRILL], cooks: [COOK] }));
  await getButton(page, 'Done').tap();

  await openTab(page, 'Grills');
  await capture('longest-grills');
  await openTab(page, 'Stats');
  await capture('longest-stats');
  await page.getByRole('img', { name: /^Time per grill/ }).scrollIntoViewIfNeeded();
  await capture('longest-stats-end');

  await openTab(page, 'Cooks');
  await getButton(page, /^Competition-style/).tap();
  await getButton(page, 'Share card').tap();
  await capture('longest-share-card-story');
  await chooseRadio(page, 'Feed');
  await capture('longest-share-card-feed');

  await page.evaluate((url) => (window.location.hash = url), `emberlog://cooks/${COOK.id}`);
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Delete').tap();
  await page.getByText('Nothing to share').waitFor();
  await capture('share-card-unavailable');
});
