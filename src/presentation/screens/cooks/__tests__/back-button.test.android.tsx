import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildCook, buildGrill } from '@test/builders';
import { pressButton, renderApp } from '@test/render-app';

async function openSearch() {
  await renderApp({ records: { grills: [buildGrill()], cooks: [buildCook()] } });
  await pressButton('Search cooks');
}

function pressBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('Back closes the search', async () => {
  await openSearch();

  await pressBack();

  expect(screen.getByRole('button', { name: 'Search cooks' })).toBeOnTheScreen();
});

test.each([
  ['a filter sheet', 'Protein'],
  ['a result', /^Texas brisket/],
])('Back from %s returns to the search', async (_, buttonName) => {
  await openSearch();
  await pressButton(buttonName);

  await pressBack();

  expect(screen.getByRole('button', { name: 'Close search' })).toBeOnTheScreen();
});
