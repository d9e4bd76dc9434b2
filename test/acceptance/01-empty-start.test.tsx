import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../render-app';

test('Empty start: after the tour, Cooks and Stats show their empty states', async () => {
  await renderApp({ settings: { tourSeen: false } });

  for (const name of ['Next', 'Next', 'Next', 'Done']) await pressButton(name);
  expect(await screen.findByText('No cooks yet')).toBeOnTheScreen();

  await openTab('Stats');
  expect(screen.getByText('No completed cooks this month')).toBeOnTheScreen();
});
