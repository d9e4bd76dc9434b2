import { act, fireEvent, screen } from '@testing-library/react-native';

import { getShardKey } from '@infrastructure/storage/shard-keys';
import { buildCook, buildGrill, createTestId, getInstantFromNow } from '@test/builders';
import { createPhotoBytes } from '@test/fakes/photo-fakes';
import { swipeToComplete } from '@test/gestures';
import {
  chooseRadio,
  fillField,
  launchApp,
  pressButton,
  readStoredRecords,
  renderApp,
} from '@test/render-app';
import { createTestServices } from '@test/test-services';

function renderCooks(...cooks) {
  return renderApp({ records: { grills: [buildGrill()], cooks } });
}

test('a card names the title, status, grill, day and duration', async () => {
  await renderCooks(buildCook());

  const name = 'Texas brisket, Completed, Backyard kettle, Tue, Jul 13, 1 h 0 min';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a cook that ends in November is listed under the month of its start', async () => {
  await renderCooks(
    buildCook({ startAt: '2026-10-31T22:00:00-04:00', endAt: '2026-11-01T10:00:00-05:00' }),
  );

  expect(await screen.findByRole('heading', { name: 'October 2026' })).toBeOnTheScreen();
});

test('a cook whose grill is deleted shows "Deleted grill"', async () => {
  await renderCooks(buildCook({ grillId: createTestId() }));

  expect(await screen.findByText(/^Deleted grill/)).toBeOnTheScreen();
});

test('a missing photo replaces its placeholder when the file arrives', async () => {
  const photoId = createTestId();
  const { photoStore } = await renderApp({
    records: { cooks: [buildCook({ photoIds: [photoId] })], photos: [] },
  });
  await screen.findByLabelText("This photo isn't on this phone");

  await act(() => photoStore.writePhotoBytes(photoId, createPhotoBytes(photoId)));

  expect(screen.queryByLabelText("This photo isn't on this phone")).toBeNull();
});

test('the timer catches up with the clock on foreground', async () => {
  const { clock, appLifecycle } = await renderCooks(buildCook({ status: 'in_progress' }));
  await screen.findAllByText('2:00:00');

  clock.advanceMinutes(600);
  await act(() => appLifecycle.emitForeground());

  expect(screen.getAllByText('12:00:00')).toHaveLength(2);
});

describe('completing from the list', () => {
  const cook = buildCook({ status: 'planned' });

  test('"Complete" is hidden before the swipe', async () => {
    await renderCooks(cook);
    await screen.findByText('Texas brisket');

    expect(screen.queryByRole('button', { name: 'Complete' })).toBeNull();
  });

  test('plays a haptic', async () => {
    const { haptics } = await renderCooks(cook);

    await swipeToComplete(cook.id);

    expect(haptics.playedEffects).toEqual(['success']);
  });

  test('is an accessibility action', async () => {
    await renderCooks(cook);
    const card = await screen.findByRole('button', { name: /^Texas brisket/ });

    await fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'complete' } });

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const services = await renderCooks(cook);
    await swipeToComplete(cook.id);

    await pressButton('Undo');

    const { cooks } = await readStoredRecords(services);
    expect(cooks).toMatchObject([{ status: 'planned', startAt: null, endAt: null }]);
  });

  test('shows an error when the write fails', async () => {
    const { keyValueStore } = await renderCooks(cook);
    keyValueStore.remainingWriteCount = 0;

    await swipeToComplete(cook.id);

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });
});

describe('with two cooks in progress', () => {
  const earlierCook = buildCook({ status: 'in_progress', startAt: getInstantFromNow(-300) });
  const laterCook = buildCook({ status: 'in_progress', title: 'Wings' });

  test('the later start is the current cook', async () => {
    await renderCooks(earlierCook, laterCook);

    expect(await screen.findByRole('button', { name: 'Now cooking: Wings' })).toBeOnTheScreen();
  });

  test('the list offers to complete the earlier one', async () => {
    await renderCooks(earlierCook, laterCook);

    await pressButton('Complete it');

    expect(screen.getByRole('button', { name: /^Texas brisket, Completed/ })).toBeOnTheScreen();
  });
});

test('a corrupt shard is reported above the cooks that opened', async () => {
  const cooks = [buildCook(), buildCook({ title: 'Wings' })];
  const services = await createTestServices({ records: { cooks } });
  services.keyValueStore.items.set(getShardKey('cooks', cooks[0].id), '[{');

  await launchApp(services);

  expect(await screen.findByText("Part of your logbook couldn't be read")).toBeOnTheScreen();
  expect(screen.getByText('Wings')).toBeOnTheScreen();
});

describe('search', () => {
  beforeEach(async () => {
    await renderCooks(buildCook({ proteins: ['beef'] }), buildCook({ title: 'Wings' }));
    await pressButton('Search cooks');
  });

  function listCardNames() {
    return screen
      .getAllByRole('button', { name: /Completed/ })
      .map((card) => card.props.accessibilityLabel);
  }

  test('narrows the list by words', async () => {
    await fillField('Search cooks', 'wing');

    expect(listCardNames()).toEqual([expect.stringMatching(/^Wings/)]);
  });

  test('ends when a new cook is started, so that it cannot hide that cook', async () => {
    await fillField('Search cooks', 'wing');

    await pressButton('New cook');
    await pressButton('Close');

    expect(listCardNames()).toHaveLength(2);
  });

  test('narrows the list by a filter', async () => {
    await pressButton('Protein');
    await chooseRadio('Beef');

    expect(listCardNames()).toEqual([expect.stringMatching(/^Texas brisket/)]);
  });

  test('can be cleared from the no-match state', async () => {
    await fillField('Search cooks', 'tofu');

    await pressButton('Show all cooks');

    expect(listCardNames()).toHaveLength(2);
  });
});

describe('rendering', () => {
  const cooks = [
    buildCook({ title: 'Wings', status: 'in_progress' }),
    buildCook({ title: 'Ribs', status: 'planned' }),
    buildCook({ title: 'Brisket' }),
  ];

  /** React gives a host element a new props object each time that its component renders it. */
  function listCardProps() {
    return cooks.map(
      ({ title }) => screen.getByRole('button', { name: new RegExp(`^${title},`) }).props,
    );
  }

  async function listRenderedTitles(runAction) {
    await screen.findByText('Brisket');
    const propsBefore = listCardProps();
    await runAction();
    const propsAfter = listCardProps();
    return cooks
      .filter((_, index) => propsAfter[index] !== propsBefore[index])
      .map(({ title }) => title);
  }

  test('a timer tick renders no card', async () => {
    const { clock } = await renderCooks(...cooks);

    const titles = await listRenderedTitles(async () => {
      clock.advanceMinutes(1);
      await act(() => jest.advanceTimersByTime(1000));
      await screen.findAllByText('2:01:00');
    });

    expect(titles).toEqual([]);
  });

  test('changing one cook renders one card', async () => {
    await renderCooks(...cooks);

    expect(await listRenderedTitles(() => swipeToComplete(cooks[0].id))).toEqual(['Wings']);
  });
});
