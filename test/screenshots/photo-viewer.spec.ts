import { captureStates } from './capture';
import { getButton } from '../e2e/preview';

captureStates('photo viewer', 'dataset=sample', async (page, capture) => {
  await getButton(page, /^Texas brisket/).tap();
  await getButton(page, 'Photo 2 of 3').tap();
  await capture('photo-viewer');
});
