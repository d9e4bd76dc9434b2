import { buildCook } from '@test/builders';
import { buildTestSnapshot } from '@test/widget-fixtures';
import {
  listModifiers,
  listNodes,
  listTexts,
  listUnsupportedViews,
  setUpWidgetRuntime,
} from '@test/widget-runtime';

import { cookingActivity } from '../layouts/cooking-activity';
import { grillStatsWidget } from '../layouts/grill-stats-widget';
import { lockScreenWidget } from '../layouts/lock-screen-widget';
import { nowCookingWidget } from '../layouts/now-cooking-widget';

// Babel compiles each layout to the source text that the native module stores.
jest.mock('expo-widgets', () => ({
  createWidget: (_name, layoutSource) => layoutSource,
  createLiveActivity: (_name, layoutSource) => layoutSource,
}));

const renderLayout = setUpWidgetRuntime();

const getNowCooking = (cooks, options) => buildTestSnapshot(cooks, options).nowCooking[0].content;
const cooking = getNowCooking([buildCook({ status: 'in_progress', targetTempC: 95 })], {
  meatTempC: 70,
});
const cookingWithoutTemperatures = getNowCooking([buildCook({ status: 'in_progress' })]);
const planned = getNowCooking([buildCook({ status: 'planned' })]);
const message = getNowCooking([]);
const stats = buildTestSnapshot([buildCook(), buildCook()]).grillStats[0].content;

const EMPTY_PROPS = [
  ['undefined props', undefined],
  ['empty props', {}],
];
const COOKING_PROPS = [
  ['cooking', cooking],
  ['no temperatures', cookingWithoutTemperatures],
];
const NOW_COOKING_PROPS = [...COOKING_PROPS, ['planned', planned], ['message', message]];
const HOME_FAMILIES = ['systemSmall', 'systemMedium'];
const LOCK_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];

function renderWidget(layout, props, widgetFamily, environment) {
  const widgetContentMargins = { top: 16, bottom: 16, leading: 16, trailing: 16 };
  return renderLayout(layout, props, {
    widgetFamily,
    colorScheme: 'light',
    widgetContentMargins,
    ...environment,
  });
}

const listTimerStartTimes = (node) =>
  listNodes(node).flatMap(({ props }) => (props.dateStyle === 'timer' ? props.date : []));

describe.each([
  ['now cooking', nowCookingWidget, HOME_FAMILIES, NOW_COOKING_PROPS, 'emberlog://cooks'],
  ['lock screen', lockScreenWidget, LOCK_FAMILIES, NOW_COOKING_PROPS, 'emberlog://cooks'],
  ['grill stats', grillStatsWidget, HOME_FAMILIES, [['stats', stats]], 'emberlog://stats'],
])('%s', (_name, layout, families, propsCases, fallbackUrl) => {
  describe.each(families)('%s', (family) => {
    describe.each([...propsCases, ...EMPTY_PROPS])('%s', (_state, props) => {
      test('uses only supported views', () => {
        expect(listUnsupportedViews(renderWidget(layout, props, family))).toEqual([]);
      });

      test('has a container background', () => {
        expect(
          listModifiers(renderWidget(layout, props, family), 'containerBackground'),
        ).toHaveLength(1);
      });

      test('has exactly one link', () => {
        expect(listModifiers(renderWidget(layout, props, family), 'widgetURL')).toMatchObject([
          { url: props?.url ?? fallbackUrl },
        ]);
      });
    });
  });
});

describe.each([
  ...HOME_FAMILIES.map((family) => [family, nowCookingWidget]),
  ...LOCK_FAMILIES.map((family) => [family, lockScreenWidget]),
])('%s', (family, layout) => {
  test('has a native timer from the start of the cook', () => {
    expect(listTimerStartTimes(renderWidget(layout, cooking, family))).toEqual([
      cooking.timerStartTime,
    ]);
  });
});

describe.each(HOME_FAMILIES)('%s', (family) => {
  test.each([
    [
      'cooking',
      nowCookingWidget,
      cooking,
      ['NOW COOKING', 'Texas brisket', 'Meat 70 °C', 'Target 95 °C'],
    ],
    [
      'planned',
      nowCookingWidget,
      planned,
      ['NEXT COOK', 'Texas brisket', 'Thu, Jul 15, 13:00', 'Backyard kettle'],
    ],
    ['message', nowCookingWidget, message, ['No cook planned', 'Tap to plan one']],
    ['empty props', nowCookingWidget, {}, ['Emberlog', 'Tap to get started']],
    ['stats', grillStatsWidget, stats, ['JULY', '2', 'cooks', '2 h', 'on the grill']],
  ])('shows the texts for %s', (_state, layout, props, expectedTexts) => {
    expect(listTexts(renderWidget(layout, props, family))).toEqual(expectedTexts);
  });

  describe.each([
    ['planned', nowCookingWidget, planned],
    ['stats', grillStatsWidget, stats],
  ])('%s', (_state, layout, props) => {
    test.each([
      ['light', '#FFFCF9'],
      ['dark', '#261E19'],
    ])('has the %s surface', (colorScheme, color) => {
      const node = renderWidget(layout, props, family, { colorScheme });

      expect(listModifiers(node, 'containerBackground')[0].style.color).toBe(color);
    });

    test('draws its own background on iOS 16', () => {
      const node = renderWidget(layout, props, family, { widgetContentMargins: undefined });

      expect(listModifiers(node, 'background')).toHaveLength(1);
    });
  });
});

test.each([
  ['accessoryRectangular', 'cooking', cooking, ['Texas brisket', 'Meat 70 °C · Target 95 °C']],
  [
    'accessoryRectangular',
    'planned',
    planned,
    ['Next cook', 'Texas brisket', 'Thu, Jul 15, 13:00'],
  ],
  ['accessoryRectangular', 'message', message, ['No cook planned', 'Tap to plan one']],
  ['accessoryCircular', 'planned', planned, ['Thu, Jul 15']],
  ['accessoryInline', 'cooking', cooking, [' · Texas brisket']],
  ['accessoryInline', 'planned', planned, ['Next cook: Texas brisket']],
  ['accessoryInline', 'message', message, ['No cook planned']],
])('%s shows the texts for %s', (family, _state, props, expectedTexts) => {
  expect(listTexts(renderWidget(lockScreenWidget, props, family))).toEqual(expectedTexts);
});

describe('Live Activity', () => {
  const renderActivity = (props) => renderLayout(cookingActivity, props, { colorScheme: 'dark' });

  test.each([...COOKING_PROPS, ...EMPTY_PROPS])(
    'fills each region with supported views for %s',
    (_state, props) => {
      const regions = Object.values(renderActivity(props));

      expect(regions.filter((region) => listNodes(region).length > 0)).toHaveLength(8);
      expect(listUnsupportedViews(regions)).toEqual([]);
    },
  );

  test.each(['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom'])(
    '%s has a native timer',
    (region) => {
      expect(listTimerStartTimes(renderActivity(cooking)[region])).toEqual([
        cooking.timerStartTime,
      ]);
    },
  );

  test.each(['banner', 'expandedBottom'])(
    '%s shows the title, meat reading and target',
    (region) => {
      expect(listTexts(renderActivity(cooking)[region]).join(' ')).toContain(
        'Texas brisket Meat 70 °C Target 95 °C',
      );
    },
  );
});
