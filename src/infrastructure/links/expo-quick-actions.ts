import type { QuickActions } from '@domain/links/quick-actions';

export function createExpoQuickActions(): QuickActions {
  return {};
}
