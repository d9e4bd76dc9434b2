import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildCook, buildGrill } from '@test/builders';
import { fillField, pressButton, renderApp } from '@test/render-app';

let backListeners;

/** Resolves to whether the app handled the press. Android leaves the app otherwise. */
function pressBack() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}

beforeEach(async () => {
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  await renderApp({ records: { grills: [buildGrill()], cooks: [buildCook()] } });
});

test('back closes the cook search', async () => {
  await pressButton('Search cooks');

  expect(await pressBack()).toBe(true);
  expect(screen.getByRole('button', { name: 'Search cooks' })).toBeOnTheScreen();
});

test('back from a search result returns to the open search', async () => {
  await pressButton('Search cooks');
  await pressButton(/^Texas brisket/);

  await pressBack();

  expect(screen.getByRole('button', { name: 'Close search' })).toBeOnTheScreen();
});

test('back on the cook list leaves the app', async () => {
  expect(await pressBack()).toBe(false);
});

test('back closes the discard prompt and keeps the form under it', async () => {
  await pressButton('New cook');
  await fillField('Title', 'Ribs');
  await pressBack();
  await screen.findByRole('button', { name: 'Discard' });

  await pressBack();

  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ribs');
});
