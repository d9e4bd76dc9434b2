import type { ApplicationCore } from '@application/application-core';
import { type QuickActionTitles, registerQuickActions } from '@application/links/link-operations';
import type { AppIconId } from '@domain/icons/app-icon';
import { createFailure, type Result } from '@domain/result';

export async function changeAppIcon(
  { services, settings }: ApplicationCore,
  iconId: AppIconId,
  quickActionTitles: QuickActionTitles,
): Promise<Result<void, 'change_failed' | 'write_failed'>> {
  try {
    await services.appIconSwitcher.setIconId(iconId);
  } catch {
    return createFailure('change_failed');
  }
  // Android removes the quick actions of a launcher alias when that alias is disabled.
  await registerQuickActions(services, quickActionTitles);
  return settings.getState().updateSettings({ iconId });
}

/** Corrects `iconId` to the home screen's icon. A device backup restores only the setting. */
export async function refreshAppIconSetting({
  services,
  settings,
}: ApplicationCore): Promise<void> {
  const iconId = await services.appIconSwitcher.getIconId().catch(() => null);
  if (iconId !== null && iconId !== settings.getState().iconId) {
    await settings.getState().updateSettings({ iconId });
  }
}
