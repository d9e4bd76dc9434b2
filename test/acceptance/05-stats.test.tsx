import { act, screen } from '@testing-library/react-native';

import { buildCook, buildGrill, getInstantFromNow } from '../builders';
import { chooseRadio, openTab, pressButton, renderApp } from '../render-app';

const EMPTY_TITLE = 'No completed cooks this month';

const JUNE_COOK = buildCook({ startAt: '2027-06-05T12:00:00Z', endAt: '2027-06-05T16:30:00Z' });

function buildCookLasting(minutes, fields = {}) {
  return buildCook({
    startAt: getInstantFromNow(-minutes),
    endAt: getInstantFromNow(0),
    ...fields,
  });
}

async function openStats(cooks, options = {}) {
  const services = await renderApp({ records: { grills: [buildGrill()], cooks }, ...options });
  await openTab('Stats');
  return services;
}

async function resumeAt({ clock, appLifecycle }, localTime) {
  clock.setNow(localTime);
  await act(async () => appLifecycle.emitForeground());
}

test('Stats: cooks of 60, 120 and 180 min give count 3, total 6 h, average 2 h, longest 3 h', async () => {
  await openStats([60, 120, 180].map((minutes) => buildCookLasting(minutes)));

  for (const label of ['Cooks: 3', 'Total time: 6 h', 'Average: 2 h', 'Longest: 3 h']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a cook across the clock change is listed under October and counts 13 h in November', async () => {
  const cook = buildCook({
    startAt: '2026-10-31T22:00:00-04:00',
    endAt: '2026-11-01T10:00:00-05:00',
  });

  await openStats([cook], { now: new Date('2026-11-02T12:00') });

  expect(screen.getByLabelText('Total time: 13 h')).toBeOnTheScreen();
  await openTab('Cooks');
  expect(screen.getByRole('heading', { name: 'October 2026' })).toBeOnTheScreen();
});

describe('the month selector', () => {
  test('steps to the previous month', async () => {
    await openStats([JUNE_COOK]);

    await pressButton('Previous month');

    expect(screen.getByLabelText('Total time: 4 h 30 min')).toBeOnTheScreen();
  });

  test('stops at the current month', async () => {
    await openStats([]);

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('returns to the current month', async () => {
    await openStats([JUNE_COOK]);
    await pressButton('Previous month');

    await pressButton('This month');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('follows the clock into a new month', async () => {
    const services = await openStats([]);

    await resumeAt(services, '2027-08-01T00:01');

    expect(screen.getByRole('heading', { name: 'August 2027' })).toBeOnTheScreen();
  });

  test('keeps a selected past month when a new month starts', async () => {
    const services = await openStats([]);
    await pressButton('Previous month');

    await resumeAt(services, '2027-08-01T00:01');

    expect(screen.getByRole('heading', { name: 'June 2027' })).toBeOnTheScreen();
  });
});

describe('the charts', () => {
  test('a bar of the year selects its month', async () => {
    await openStats([JUNE_COOK]);

    await chooseRadio('June, 1 cook');

    expect(screen.getByLabelText('Total time: 4 h 30 min')).toBeOnTheScreen();
  });

  test('the protein chart has a text summary', async () => {
    await openStats([buildCook({ proteins: ['beef', 'pork'] }), buildCook({ proteins: ['pork'] })]);

    expect(screen.getByLabelText('Most-cooked proteins: Pork 2, Beef 1')).toBeOnTheScreen();
  });

  test('cooks without proteins get a hint in place of the chart', async () => {
    await openStats([buildCook()]);

    expect(screen.getByText(/Add proteins to your cooks/)).toBeOnTheScreen();
  });

  test('time per grill has a text summary', async () => {
    await openStats([buildCookLasting(90)]);

    expect(screen.getByLabelText('Time per grill: Backyard kettle 1 h 30 min')).toBeOnTheScreen();
  });

  test('a month of zero minutes draws no NaN', async () => {
    await openStats([buildCookLasting(0)]);

    expect(screen.getByLabelText('Time per grill: Backyard kettle 0 min')).toBeOnTheScreen();
    expect(screen.container.queryAll(({ props }) => props.width === 'NaN%')).toEqual([]);
  });
});
