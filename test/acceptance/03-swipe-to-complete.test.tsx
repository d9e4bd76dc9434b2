import { screen } from '@testing-library/react-native';

import { buildCook, buildGrill, getInstantFromNow, TEST_NOW } from '../builders';
import { swipeToComplete } from '../gestures';
import { readStoredRecords, renderApp } from '../render-app';

test('Swipe to complete: a cook started 2 h ago ends now and shows 2 h 0 min', async () => {
  const cook = buildCook({ status: 'in_progress', startAt: getInstantFromNow(-120) });
  const services = await renderApp({ records: { grills: [buildGrill()], cooks: [cook] } });

  await swipeToComplete(cook.id);

  expect(await screen.findByText('2 h 0 min')).toBeOnTheScreen();
  expect((await readStoredRecords(services)).cooks).toMatchObject([
    { status: 'completed', endAt: TEST_NOW.toISOString() },
  ]);
});
