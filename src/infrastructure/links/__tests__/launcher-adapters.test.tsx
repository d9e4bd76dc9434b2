import { existsSync } from 'node:fs';

import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { addEventListener } from 'expo-linking';
import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { QUICK_ACTION_NAMES } from '@domain/links/quick-actions';
import { createDeviceAppIconSwitcher } from '@infrastructure/icons/device-app-icon-switcher';

import { createExpoLinkSource } from '../expo-link-source';
import { createExpoQuickActions } from '../expo-quick-actions';

const URL = 'emberlog://stats';

const mockLauncher = {
  pendingUrl: null,
  takePendingUrl() {
    const url = mockLauncher.pendingUrl;
    mockLauncher.pendingUrl = null;
    return url;
  },
  getEnabledAlias: jest.fn(),
  switchAlias: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockLauncher }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-quick-actions', () => ({ addListener: jest.fn(), setItems: jest.fn() }));
jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

function collectUrls(source) {
  const urls = [];
  source.subscribeToUrls((url) => urls.push(url));
  return urls;
}

describe('links', () => {
  test('the URL of a cold start is delivered once', () => {
    mockLauncher.pendingUrl = URL;

    expect(collectUrls(createExpoLinkSource())).toEqual([URL]);
    expect(collectUrls(createExpoLinkSource())).toEqual([]);
  });

  test.each([
    ['link', createExpoLinkSource, () => addEventListener.mock.calls[0][1]({ url: URL })],
    ['quick action', createExpoQuickActions, () => addListener.mock.calls[0][0]({ id: URL })],
  ])('a %s of a warm start is delivered once', (_, createSource, emitEvent) => {
    const urls = collectUrls(createSource());

    mockLauncher.pendingUrl = URL;
    emitEvent();

    expect(urls).toEqual([URL]);
    expect(collectUrls(createExpoLinkSource())).toEqual([]);
  });
});

describe('quick actions', () => {
  test("an action's id is its URL", async () => {
    await createExpoQuickActions().setActions([{ name: 'stats', title: 'Stats', url: URL }]);

    expect(setItems.mock.calls[0][0]).toMatchObject([{ id: URL, title: 'Stats' }]);
  });

  test.each(QUICK_ACTION_NAMES)('the Android icon of %s is a drawable', async (name) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createExpoQuickActions().setActions([{ name, title: name, url: URL }]);

    const [{ icon }] = setItems.mock.calls[0][0];
    const directory = 'modules/emberlog-launcher/android/src/main/res/drawable';
    expect(existsSync(`${directory}/${icon}.xml`)).toBe(true);
  });
});

describe('app icons', () => {
  function createSwitcher(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    return createDeviceAppIconSwitcher();
  }

  test.each([
    ['pride', 'AppIconPride'],
    ['ember', null],
  ])('iOS maps iconId %s to the alternate icon %s and back', async (iconId, iconName) => {
    const switcher = createSwitcher('ios');
    getAppIconName.mockReturnValue(iconName);

    await switcher.setIconId(iconId);

    expect(setAlternateAppIcon).toHaveBeenCalledWith(iconName);
    expect(await switcher.getIconId()).toBe(iconId);
  });

  test('Android enables one alias and disables the other nine', async () => {
    await createSwitcher('android').setIconId('usa');

    const [[enabledAlias, disabledAliases]] = mockLauncher.switchAlias.mock.calls;
    expect(enabledAlias).toBe('AppIconUsa');
    expect(disabledAliases).toHaveLength(9);
    expect(disabledAliases).not.toContain(enabledAlias);
  });

  test('Android reads the icon from the enabled alias', async () => {
    mockLauncher.getEnabledAlias.mockResolvedValue('AppIconSage');

    expect(await createSwitcher('android').getIconId()).toBe('sage');
  });
});
