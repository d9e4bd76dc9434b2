import type { AppIconSwitcher } from '@domain/icons/app-icon-switcher';

export function createPreviewAppIconSwitcher(): AppIconSwitcher {
  return {};
}
