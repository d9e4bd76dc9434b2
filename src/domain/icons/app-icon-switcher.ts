import type { AppIconId } from './app-icon';

export interface AppIconSwitcher {
  /** Resolves to the icon that the home screen shows. */
  getIconId: () => Promise<AppIconId>;
  /** Rejects when the system refuses the change. */
  setIconId: (iconId: AppIconId) => Promise<void>;
}
