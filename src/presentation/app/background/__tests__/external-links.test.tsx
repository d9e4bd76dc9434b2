import { act, screen } from '@testing-library/react-native';

import { findSeasonalIdea } from '@domain/reminders/seasonal-ideas';
import { buildCook, buildGrill, createTestId } from '@test/builders';
import { fillField, launchApp, openTab, pressButton, renderApp } from '@test/render-app';
import { createTestServices } from '@test/test-services';

const activeCook = buildCook({ status: 'in_progress', title: 'Pulled pork' });
const plannedCook = buildCook({ status: 'planned', title: 'Ribs' });
const records = { grills: [buildGrill()], cooks: [activeCook, plannedCook] };
const idea = findSeasonalIdea('picanha-with-chimichurri');

const findHeading = (name) => screen.findByRole('heading', { name });
const findButton = (name) => screen.findByRole('button', { name });
const findSelectedTab = (name) => screen.findByRole('tab', { name, selected: true });
const openUrl = (services, url) => act(async () => services.linkSource.openUrl(url));

async function launchWithUrl(url, options) {
  const services = await createTestServices({ records, ...options });
  services.linkSource.openUrl(url);
  await launchApp(services);
  return services;
}

describe.each([
  ['cooks', 'emberlog://cooks', () => findSelectedTab('Cooks')],
  ['stats', 'emberlog://stats', () => findSelectedTab('Stats')],
  ['a cook', `emberlog://cooks/${plannedCook.id}`, () => findButton('Start now')],
  ['the current cook', 'emberlog://cooks/current', () => findButton('Complete')],
  ['a new cook', 'emberlog://cooks/new', () => findHeading('New cook')],
  ['a new recipe', 'emberlog://recipes/new', () => findHeading('New recipe')],
  ['an idea', `emberlog://ideas/${idea.id}`, () => screen.findByText(idea.body)],
])('the link to %s', (_, url, findDestination) => {
  test('opens from a cold start', async () => {
    await launchWithUrl(url);

    expect(await findDestination()).toBeOnTheScreen();
  });

  test('opens during the tour', async () => {
    const services = await renderApp({ records, settings: { tourSeen: false } });

    await openUrl(services, url);

    expect(await findDestination()).toBeOnTheScreen();
  });
});

describe('the stack', () => {
  test('the tabs are beneath a link that started a fresh install', async () => {
    await launchWithUrl('emberlog://cooks/new', { settings: { tourSeen: false } });

    await pressButton('Close');

    expect(await findSelectedTab('Cooks')).toBeOnTheScreen();
  });

  test('a link to the screen that is showing adds no second screen', async () => {
    const services = await launchWithUrl('emberlog://cooks/current');

    await openUrl(services, `emberlog://cooks/${activeCook.id}`);
    await pressButton('Back');

    expect(await findSelectedTab('Cooks')).toBeOnTheScreen();
  });

  test('a link to a deleted cook shows not-found', async () => {
    await launchWithUrl(`emberlog://cooks/${createTestId()}`);

    expect(await findHeading("This cook isn't here")).toBeOnTheScreen();
  });

  test('a link to an unknown idea shows not-found', async () => {
    await launchWithUrl('emberlog://ideas/unknown');

    expect(await findHeading('Idea not found')).toBeOnTheScreen();
  });

  test('a URL that names no screen changes nothing', async () => {
    const services = await launchWithUrl('emberlog://stats');

    await openUrl(services, 'emberlog://grills/1/delete');

    expect(await findSelectedTab('Stats')).toBeOnTheScreen();
  });
});

describe('quick actions', () => {
  test.each([
    ['Now cooking', () => findButton('Complete')],
    ['New cook', () => findHeading('New cook')],
    ['New recipe', () => findHeading('New recipe')],
    ['Stats', () => findSelectedTab('Stats')],
  ])('"%s" opens its screen', async (title, findDestination) => {
    const { quickActions } = await renderApp({ records });

    await act(async () => quickActions.chooseAction(title));

    expect(await findDestination()).toBeOnTheScreen();
  });

  test('"Now cooking" opens Cooks when no cook is in progress', async () => {
    const { quickActions } = await launchWithUrl('emberlog://stats', { records: {} });

    await act(async () => quickActions.chooseAction('Now cooking'));

    expect(await findSelectedTab('Cooks')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('a reminder opens its cook', async () => {
    const { notifier } = await renderApp({ records, settings: { remindersOn: true } });

    await act(async () => notifier.tapNotification(notifier.listPending()[0]));

    expect(await findButton('Start now')).toBeOnTheScreen();
  });

  test('an idea opens its text, and "Plan a cook" starts a cook with its title', async () => {
    const { notifier } = await renderApp({ records, settings: { ideasOn: true } });
    const [notification] = notifier.listPending();

    await act(async () => notifier.tapNotification(notification));
    expect(await screen.findByText(notification.body)).toBeOnTheScreen();
    await pressButton('Plan a cook');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(notification.title);
  });
});

describe('over an unsaved form', () => {
  async function openUrlOverForm(url) {
    const services = await launchWithUrl('emberlog://cooks/new');
    await fillField('Title', 'Lamb kofta');
    await openUrl(services, url);
  }

  test('a screen opens above the form, which keeps its text', async () => {
    await openUrlOverForm('emberlog://cooks/current');

    await pressButton('Back');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lamb kofta');
  });

  test('a link to the same form keeps its text', async () => {
    await openUrlOverForm('emberlog://cooks/new');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lamb kofta');
  });

  test('a tab link keeps the text after "Keep editing"', async () => {
    await openUrlOverForm('emberlog://stats');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lamb kofta');
  });

  test('a tab link opens after "Discard"', async () => {
    await openUrlOverForm('emberlog://stats');

    await pressButton('Discard');

    expect(await findSelectedTab('Stats')).toBeOnTheScreen();
  });
});

describe('over an open sheet', () => {
  async function openUrlOverSheet(url) {
    const services = await launchWithUrl('emberlog://cooks/current');
    await pressButton('Remind me at another time');
    await fillField('Minutes from now', '90');
    await openUrl(services, url);
  }

  test('"Keep editing" keeps the typed text', async () => {
    await openUrlOverSheet('emberlog://stats');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Minutes from now')).toHaveDisplayValue('90');
  });

  test('"Discard" closes the sheet and opens the link', async () => {
    await openUrlOverSheet('emberlog://stats');

    await pressButton('Discard');

    expect(await findSelectedTab('Stats')).toBeOnTheScreen();
  });

  test('a sheet without typed text closes with no question', async () => {
    const services = await launchWithUrl('emberlog://cooks/current');
    await pressButton('More actions');

    await openUrl(services, 'emberlog://stats');

    expect(await findSelectedTab('Stats')).toBeOnTheScreen();
  });

  test('a link to the screen beneath leaves the sheet open', async () => {
    await openUrlOverSheet(`emberlog://cooks/${activeCook.id}`);

    expect(screen.getByLabelText('Minutes from now')).toHaveDisplayValue('90');
  });
});

test('a link waits until a running export has finished', async () => {
  const services = await renderApp({ records });
  const { getItems } = services.keyValueStore;
  let resumeReads;
  const readsResumed = new Promise((resolve) => (resumeReads = resolve));
  await openTab('Settings');
  services.keyValueStore.getItems = (keys) => readsResumed.then(() => getItems(keys));
  await pressButton('Export');

  await openUrl(services, 'emberlog://stats');
  expect(await findButton('Cancel')).toBeOnTheScreen();
  await act(async () => resumeReads());

  expect(await findSelectedTab('Stats')).toBeOnTheScreen();
});
