import { DEFAULT_APP_ICON_ID } from '@domain/icons/app-icon';

export function createFakeAppIconSwitcher() {
  const switcher = {
    iconId: DEFAULT_APP_ICON_ID,
    isFailing: false,
    getIconId: async () => switcher.iconId,
    async setIconId(iconId) {
      if (switcher.isFailing) throw new Error(`Cannot set iconId ${iconId}`);
      switcher.iconId = iconId;
    },
  };
  return switcher;
}
