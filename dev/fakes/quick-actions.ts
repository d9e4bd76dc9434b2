import type { QuickActions } from '@domain/links/quick-actions';

export function createPreviewQuickActions(): QuickActions {
  return {};
}
