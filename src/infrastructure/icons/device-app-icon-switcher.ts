import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import {
  APP_ICON_IDS,
  type AppIconId,
  DEFAULT_APP_ICON_ID,
  getNativeIconName,
} from '@domain/icons/app-icon';
import type { AppIconSwitcher } from '@domain/icons/app-icon-switcher';
import { getLauncherModule } from '@modules/emberlog-launcher';

function findIconId(nativeName: string | null): AppIconId {
  return APP_ICON_IDS.find((id) => getNativeIconName(id) === nativeName) ?? DEFAULT_APP_ICON_ID;
}

const alternateIconSwitcher: AppIconSwitcher = {
  getIconId: async () => findIconId(getAppIconName()),
  async setIconId(iconId) {
    await setAlternateAppIcon(iconId === DEFAULT_APP_ICON_ID ? null : getNativeIconName(iconId));
  },
};

/** On Android expo-alternate-app-icons disables MainActivity, which breaks every link. */
const launcherAliasSwitcher: AppIconSwitcher = {
  getIconId: async () => findIconId(await getLauncherModule().getEnabledAlias()),
  setIconId: (iconId) =>
    getLauncherModule().switchAlias(
      getNativeIconName(iconId),
      APP_ICON_IDS.filter((id) => id !== iconId).map(getNativeIconName),
    ),
};

export function createDeviceAppIconSwitcher(): AppIconSwitcher {
  return Platform.OS === 'ios' ? alternateIconSwitcher : launcherAliasSwitcher;
}
