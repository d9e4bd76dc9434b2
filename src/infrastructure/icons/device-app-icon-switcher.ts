import type { AppIconSwitcher } from '@domain/icons/app-icon-switcher';

export function createDeviceAppIconSwitcher(): AppIconSwitcher {
  return {};
}
