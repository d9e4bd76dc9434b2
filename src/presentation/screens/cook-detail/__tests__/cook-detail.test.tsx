import { act, screen } from '@testing-library/react-native';

import { createPhone, editRecord, syncPhones } from '@application/sync/__tests__/test-phones';
import {
  buildCook,
  buildEntry,
  buildRecipe,
  createTestId,
  getInstantFromNow,
  TEST_NOW,
} from '@test/builders';
import { chooseRadio, fillField, pressButton, readStoredRecords } from '@test/render-app';

import { openCook } from './open-cook';

async function readCook(services) {
  return (await readStoredRecords(services)).cooks[0];
}

async function deleteOpenCook() {
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');
}

describe('any status', () => {
  test('shows every field', async () => {
    await openCook(
      buildCook({
        proteins: ['beef', 'pork'],
        technique: 'low_and_slow',
        plannedAt: '2027-07-13T14:30:00.000Z',
        targetTempC: 95,
        reachedTempC: 93.9,
        ambientTempC: 28.9,
        weightKg: 2.268,
        wood: 'Post oak',
        notes: 'Windy day',
        photoIds: [createTestId()],
      }),
    );

    const expectedTexts = [
      'Backyard kettle · Tue, Jul 13, 11:00 AM to 12:00 PM',
      'Tue, Jul 13, 2027, 10:30 AM',
      ...['Beef', 'Pork', 'Low and slow', '5 lb', '12 min per lb', 'Post oak', 'Windy day'],
      ...['Completed', '1 h 0 min', '203 °F', '201 °F', '84 °F'],
    ];
    for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('names a grill that no longer exists "Deleted grill"', async () => {
    await openCook(buildCook({ grillId: createTestId() }));

    expect(await screen.findByText(/^Deleted grill · /)).toBeOnTheScreen();
  });

  test('shows not-found for a deleted cook', async () => {
    await openCook(buildCook({ deleted: true }));

    expect(await screen.findByText("This cook isn't here")).toBeOnTheScreen();
  });

  test('shows not-found when sync deletes the open cook', async () => {
    const cook = buildCook();
    const { cloud } = await openCook(cook);
    await screen.findByRole('button', { name: 'Cook again' });
    const otherPhone = await createPhone(cloud.container.files);
    await editRecord(otherPhone, 'cooks', cook, { deleted: true });
    await syncPhones(otherPhone);

    await act(async () => cloud.taskScheduler.advanceTime(2000));

    expect(await screen.findByText("This cook isn't here")).toBeOnTheScreen();
  });

  test('Delete removes the cook and its photo files, and returns to the list', async () => {
    const services = await openCook(buildCook({ photoIds: [createTestId()] }));

    await deleteOpenCook();

    expect(await screen.findByText('No cooks yet')).toBeOnTheScreen();
    expect(services.photoStore.files.size).toBe(0);
  });

  test('a failed deletion keeps the cook open', async () => {
    const services = await openCook(buildCook());
    services.keyValueStore.remainingWriteCount = 0;

    await deleteOpenCook();

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Texas brisket' })).toBeOnTheScreen();
  });

  test('opens the linked recipe', async () => {
    const recipe = buildRecipe();
    await openCook(buildCook({ recipeId: recipe.id }), { records: { recipes: [recipe] } });

    await pressButton('Jerk wings');

    expect(await screen.findByRole('button', { name: 'Cook this' })).toBeOnTheScreen();
  });

  test('omits a deleted recipe', async () => {
    const recipe = buildRecipe({ deleted: true });
    await openCook(buildCook({ recipeId: recipe.id }), { records: { recipes: [recipe] } });

    await screen.findByRole('button', { name: 'Cook again' });
    expect(screen.queryByText('Recipe')).toBeNull();
  });
});

describe.each(['planned', 'in_progress'])('status %s', (status) => {
  test('shows how long similar cooks took', async () => {
    const setup = { proteins: ['beef'], technique: 'low_and_slow' };
    await openCook(buildCook({ ...setup, status }), { records: { cooks: [buildCook(setup)] } });

    expect(await screen.findByText('Your similar cook took 1 h')).toBeOnTheScreen();
  });

  test('shows the "Next time" note of the source cook', async () => {
    const source = buildCook({ nextTimeNote: 'Wrap later' });
    await openCook(buildCook({ status, sourceCookId: source.id }), {
      records: { cooks: [source] },
    });

    expect(await screen.findByText('Wrap later')).toBeOnTheScreen();
  });

  test('offers "Share card" only after Complete', async () => {
    await openCook(buildCook({ status }));
    await screen.findByRole('button', { name: 'Complete' });
    expect(screen.queryByRole('button', { name: 'Share card' })).toBeNull();

    await pressButton('Complete');

    expect(await screen.findByRole('button', { name: 'Share card' })).toBeOnTheScreen();
  });
});

describe('starting and running', () => {
  test('"Start now" starts the timer at the current time', async () => {
    const services = await openCook(buildCook({ status: 'planned' }));

    await pressButton('Start now');

    expect(await screen.findByText('0:00:00')).toBeOnTheScreen();
    expect(await readCook(services)).toMatchObject({ startAt: TEST_NOW.toISOString() });
  });

  test('the camera button adds a photo', async () => {
    await openCook(buildCook({ status: 'in_progress' }));

    await pressButton('Add photo');
    await pressButton('Camera');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test.each([
    [10, 'In 20 min'],
    [30, 'Check now'],
  ])('%i minutes into a 30-minute reminder, the header shows "%s"', async (minutes, text) => {
    const { clock, appLifecycle } = await openCook(buildCook({ status: 'in_progress' }));
    await pressButton('Remind me in 30 minutes');

    clock.advanceMinutes(minutes);
    await act(async () => appLifecycle.emitForeground());

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a timer tick re-renders only the timer', async () => {
    const cook = buildCook({ status: 'in_progress' });
    const entries = [buildEntry({ cookId: cook.id, meatTempC: 60 })];
    const services = await openCook(cook, { records: { entries } });
    await screen.findByRole('img', { name: /^Temperature chart/ });
    // The list beneath the detail renders again during its first frames.
    await act(() => jest.advanceTimersByTimeAsync(1000));
    // React passes a new props object to each host element that it renders again.
    const previousProps = new Set(screen.container.queryAll(() => true).map(({ props }) => props));

    await act(() => {
      services.clock.setNow(TEST_NOW.getTime() + 1000);
      jest.advanceTimersByTime(1000);
    });

    const renderedElements = screen.container.queryAll(({ props }) => !previousProps.has(props));
    expect(new Set(renderedElements.map(({ props }) => props.role))).toEqual(new Set(['timer']));
    expect(screen.getByText('2:00:01')).toBeOnTheScreen();
  });
});

describe('a completed cook', () => {
  test('Friday 18:00 to Saturday 20:30 takes 26 h 30 min', async () => {
    const instants = { startAt: '2027-07-09T18:00:00-04:00', endAt: '2027-07-10T20:30:00-04:00' };
    await openCook(buildCook(instants));

    expect(await screen.findByText('26 h 30 min')).toBeOnTheScreen();
    expect(screen.getByText(/Fri, Jul 9, 6:00 PM to Sat, Jul 10, 8:30 PM$/)).toBeOnTheScreen();
  });

  test('shows minutes per kg with °C', async () => {
    await openCook(buildCook({ weightKg: 1.5 }), { settings: { unit: 'C' } });

    expect(await screen.findByText('40 min per kg')).toBeOnTheScreen();
  });

  test('stores a rating', async () => {
    const services = await openCook(buildCook());

    await chooseRadio('4 stars');

    expect(await screen.findByRole('radio', { name: '4 stars', checked: true })).toBeOnTheScreen();
    expect(await readCook(services)).toMatchObject({ rating: 4 });
  });

  test('pressing the current rating clears it', async () => {
    const services = await openCook(buildCook({ rating: 4 }));

    await chooseRadio('4 stars');

    expect(await readCook(services)).toMatchObject({ rating: null });
  });

  test('stores a "Next time" note', async () => {
    const services = await openCook(buildCook());

    await pressButton('Add a note for next time');
    await fillField('Note for next time', ' Rest it longer ');
    await pressButton('Save');

    expect(await screen.findByText('Rest it longer')).toBeOnTheScreen();
    expect(await readCook(services)).toMatchObject({ nextTimeNote: 'Rest it longer' });
  });

  test('offers the peak meat reading until the reached temperature is set', async () => {
    const cook = buildCook();
    const entries = [80, 95, 88].map((meatTempC, index) =>
      buildEntry({ cookId: cook.id, meatTempC, occurredAt: getInstantFromNow(index - 1490) }),
    );
    const services = await openCook(cook, { records: { entries } });

    await pressButton('Use as reached');

    expect(await readCook(services)).toMatchObject({ reachedTempC: 95 });
    expect(screen.queryByText(/^The meat peaked/)).toBeNull();
  });

  test('"Cook again" opens a new form with its set-up', async () => {
    await openCook(buildCook());

    await pressButton('Cook again');

    expect(await screen.findByRole('heading', { name: 'New cook' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Texas brisket');
  });
});
