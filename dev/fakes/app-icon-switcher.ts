import { APP_ICON_IDS, DEFAULT_APP_ICON_ID } from '@domain/icons/app-icon';
import type { AppIconSwitcher } from '@domain/icons/app-icon-switcher';

const STORAGE_KEY = 'preview-home-screen-icon';

export function createPreviewAppIconSwitcher(): AppIconSwitcher {
  return {
    async getIconId() {
      const storedId = window.localStorage.getItem(STORAGE_KEY);
      return APP_ICON_IDS.find((iconId) => iconId === storedId) ?? DEFAULT_APP_ICON_ID;
    },
    setIconId: async (iconId) => window.localStorage.setItem(STORAGE_KEY, iconId),
  };
}
