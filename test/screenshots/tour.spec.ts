import { captureStates } from './capture';
import { getButton } from '../e2e/preview';

captureStates('tour', 'dataset=empty', async (page, capture) => {
  await capture('tour-cooks');
  for (const subject of ['grills', 'recipes', 'widgets']) {
    await getButton(page, 'Next').tap();
    await capture(`tour-${subject}`);
  }
});
