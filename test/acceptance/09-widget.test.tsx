import { act, waitFor } from '@testing-library/react-native';

import { buildCook, buildGrill } from '@test/builders';
import { chooseRadio, openTab, pressButton, renderApp } from '@test/render-app';

const currentCook = buildCook({ status: 'in_progress', title: 'Pulled pork', targetTempC: 95 });
const plannedCook = buildCook({ status: 'planned', title: 'Beer-can chicken' });
const records = { grills: [buildGrill()], cooks: [currentCook, plannedCook] };

describe('Widget', () => {
  test('a cook in progress shows its title, a running timer and the target temperature', async () => {
    const { widgetPublisher } = await renderApp({ records });

    await waitFor(() =>
      expect(widgetPublisher.getNowCooking()).toMatchObject({
        title: 'Pulled pork',
        timerStartTime: Date.parse(currentCook.startAt),
        detail: 'Target 203 °F',
      }),
    );
  });

  test('after completion it shows the next planned cook', async () => {
    const { widgetPublisher, linkSource } = await renderApp({ records });
    await waitFor(() => expect(widgetPublisher.getNowCooking()).toBeDefined());

    await act(async () => linkSource.openUrl(widgetPublisher.getNowCooking().url));
    await pressButton('Complete');

    await waitFor(() =>
      expect(widgetPublisher.getNowCooking()).toMatchObject({
        state: 'planned',
        title: 'Beer-can chicken',
      }),
    );
  });

  test('the target follows a change of unit', async () => {
    const { widgetPublisher } = await renderApp({ records });

    await openTab('Settings');
    await chooseRadio('°C');

    await waitFor(() => expect(widgetPublisher.getNowCooking().detail).toBe('Target 95 °C'));
  });
});
