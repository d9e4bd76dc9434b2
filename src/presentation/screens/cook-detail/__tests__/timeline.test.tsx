import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_ENTRIES_PER_COOK } from '@domain/timeline/timeline-entry';
import { getTimelineKey } from '@infrastructure/storage/shard-keys';
import { buildCook, buildEntry, getInstantFromNow } from '@test/builders';
import { fillField, launchApp, pickDate, pressButton, readStoredRecords } from '@test/render-app';

import { createCookServices, openCook } from './open-cook';

const liveCook = buildCook({ status: 'in_progress', targetTempC: 95 });

function openTimeline(entryFields = [], cook = liveCook) {
  const entries = entryFields.map((fields) => buildEntry({ cookId: cook.id, ...fields }));
  return openCook(cook, { records: { entries } });
}

async function readEntries(services) {
  return (await readStoredRecords(services)).entries;
}

function findChart() {
  return screen.findByRole('img', { name: /^Temperature chart/ });
}

describe('Log temps', () => {
  test.each([
    ['Meat', { meatTempC: 107.2, pitTempC: null }],
    ['Pit', { meatTempC: null, pitTempC: 107.2 }],
  ])('%s alone is enough', async (label, expectedFields) => {
    const services = await openTimeline();

    await pressButton('Log temps');
    await fillField(label, '225');
    await pressButton('Save');

    expect(await screen.findByText(`${label} 225 °F`)).toBeOnTheScreen();
    expect(await readEntries(services)).toMatchObject([expectedFields]);
  });

  test.each([
    ['', 'Enter the meat or the pit'],
    ['12abc', 'Enter a number'],
    ['1810', 'Enter -40 to 1112 °F'],
  ])('rejects meat "%s"', async (text, expectedError) => {
    const services = await openTimeline();

    await pressButton('Log temps');
    await fillField('Meat', text);
    await pressButton('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(await readEntries(services)).toEqual([]);
  });

  test('a failed write keeps the typed reading', async () => {
    const services = await openTimeline();
    await pressButton('Log temps');
    await fillField('Meat', '160');
    services.keyValueStore.remainingWriteCount = 0;

    await pressButton('Save');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Meat')).toHaveDisplayValue('160');
  });

  test('closing the sheet with a typed reading asks first', async () => {
    await openTimeline();
    await pressButton('Log temps');
    await fillField('Meat', '160');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the latest meat and pit readings each show their age', async () => {
    const services = await openTimeline([
      { meatTempC: 50, pitTempC: 120, occurredAt: getInstantFromNow(-70) },
      { meatTempC: 70, occurredAt: getInstantFromNow(-5) },
    ]);
    await findChart();

    await act(() => {
      services.clock.advanceMinutes(10);
      services.appLifecycle.emitForeground();
    });

    for (const text of ['158 °F', '15 min ago', '248 °F', '1 h 20 min ago', '45° to go']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('events and notes', () => {
  test.each(['Spritz', 'Wrap', 'Fuel', 'Flip', 'Rest'])('%s logs in one tap', async (label) => {
    const services = await openTimeline();

    await pressButton(label);

    expect(await screen.findByRole('button', { name: `${label}, 12:00 PM` })).toBeOnTheScreen();
    expect(services.haptics.playedEffects).toEqual(['selection']);
  });

  test('Undo removes the event', async () => {
    const services = await openTimeline();
    await pressButton('Wrap');

    await pressButton('Undo');

    expect(await readEntries(services)).toEqual([]);
  });

  test('a note stores its text', async () => {
    const services = await openTimeline();

    await pressButton('Note');
    await fillField('Note', 'Bark is set');
    await pressButton('Save');

    expect(await readEntries(services)).toMatchObject([{ kind: 'note', text: 'Bark is set' }]);
  });
});

describe('editing', () => {
  test('re-timing a reading keeps its temperature', async () => {
    const services = await openTimeline([{ meatTempC: 71.3 }]);

    await pressButton(/^Meat 160.3 °F/);
    await pickDate('Time', '2027-07-14T10:30');
    await pressButton('Save');

    expect(await readEntries(services)).toMatchObject([
      { meatTempC: 71.3, occurredAt: '2027-07-14T14:30:00.000Z' },
    ]);
  });

  test('rejects a time in the future', async () => {
    await openTimeline([{ kind: 'wrap' }]);

    await pressButton('Wrap, 11:00 AM');
    await pickDate('Time', '2027-07-14T23:00');
    await pressButton('Save');

    expect(await screen.findByText("That's still in the future")).toBeOnTheScreen();
  });

  test('an entry can be deleted after the cook', async () => {
    const services = await openTimeline([{ kind: 'wrap' }], buildCook());

    await pressButton('Wrap, Wed 11:00 AM');
    await pressButton('Delete entry');

    expect(await readEntries(services)).toEqual([]);
  });

  test('Undo restores a deleted entry', async () => {
    const services = await openTimeline([{ kind: 'wrap' }]);
    await pressButton('Wrap, 11:00 AM');
    await pressButton('Delete entry');

    await pressButton('Undo');

    expect(await readEntries(services)).toMatchObject([{ kind: 'wrap' }]);
  });

  test('an entry added after the cook needs its time', async () => {
    await openTimeline([], buildCook());
    await pressButton('Add an entry');
    await pressButton('Fuel');
    await pressButton('Save');
    expect(await screen.findByText('Choose when it happened')).toBeOnTheScreen();

    await pickDate('Time', '2027-07-13T11:20');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Fuel, 11:20 AM' })).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  const readings = [
    { meatTempC: 10, pitTempC: 110, occurredAt: getInstantFromNow(-120) },
    { meatTempC: 80, pitTempC: 130, occurredAt: getInstantFromNow(-60) },
    { meatTempC: 75, occurredAt: getInstantFromNow(-10) },
  ];

  test('has a text summary', async () => {
    await openTimeline(readings);

    expect(await findChart()).toHaveAccessibleName(
      'Temperature chart. Meat went from 50 °F to 167 °F. It peaked at 176 °F. ' +
        'Pit ran between 230 °F and 266 °F. Target 203 °F.',
    );
  });

  test('reads out an entry through an accessibility action', async () => {
    await openTimeline(readings);
    const chart = await findChart();

    await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'previous' } });

    expect(chart).toHaveTextContent(/^Meat 167 °F11:50 AM/);
  });
});

describe('size and failures', () => {
  const fullTimeline = Array.from({ length: MAX_ENTRIES_PER_COOK }, () => ({ meatTempC: 60 }));

  test('the full timeline mounts only its visible entries', async () => {
    await openTimeline(fullTimeline);

    await pressButton('Show all 2500 entries');

    expect((await screen.findAllByText('Meat 140 °F')).length).toBeLessThan(50);
  });

  test.each(['Spritz', 'Log temps'])('%s explains the entry limit', async (label) => {
    await openTimeline(fullTimeline);
    await findChart();

    await pressButton(label);

    expect(await screen.findByText(/^This cook is full at 2500 entries/)).toBeOnTheScreen();
  });

  test('a failed read can be retried', async () => {
    const entries = [buildEntry({ cookId: liveCook.id, meatTempC: 60 })];
    const services = await createCookServices(liveCook, { records: { entries } });
    services.keyValueStore.unreadableKeys.add(getTimelineKey(liveCook.id));
    await launchApp(services);
    await screen.findByText("Couldn't open the timeline");
    services.keyValueStore.unreadableKeys.clear();

    await pressButton('Try again');

    expect(await screen.findByText('Meat 140 °F')).toBeOnTheScreen();
  });
});
