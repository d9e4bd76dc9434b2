import { screen } from '@testing-library/react-native';

import { buildCook, buildGrill } from '../builders';
import { openTab, pressButton, readStoredRecords, renderApp } from '../render-app';

test('Grill delete blocked: the message names the 2 cooks that use it', async () => {
  const cooks = [buildCook(), buildCook({ status: 'planned' }), buildCook({ deleted: true })];
  const services = await renderApp({ records: { grills: [buildGrill()], cooks } });
  await openTab('Grills');
  await pressButton(/^Backyard kettle/);

  await pressButton('Delete grill');

  expect(screen.getByText('Used by 2 cooks; reassign or delete them first')).toBeOnTheScreen();
  expect((await readStoredRecords(services)).grills).toHaveLength(1);
});
