import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { GroupRow } from '@presentation/components/layout/row-group';
import { useSettings } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useNow } from '@presentation/hooks/use-now';
import { texts } from '@presentation/i18n';
import { useColors } from '@presentation/theme/use-theme';

import { SyncWarning } from './sync-warning';
import { useSyncProblem, useSyncState } from '../hooks/use-sync-state';

const STATUS_ICONS = {
  failed: { icon: 'cloud-offline-outline', iconColor: 'primary' },
  waiting: { icon: 'cloud-outline', iconColor: 'primary' },
  synced: { icon: 'cloud-done-outline', iconColor: 'success' },
} as const;

/** "2 minutes ago", or the date after a day; `null` before the first sync. */
function useLastSyncText(): string | null {
  const lastSyncAt = useSettings((settings) => settings.lastSyncAt);
  const now = useNow(millisecondsInMinute);
  const { formatDate } = useFormatters();
  if (lastSyncAt === null) return null;

  const { justNow, minutesAgo, hoursAgo } = texts.sync.status;
  const minuteCount = Math.floor((now.getTime() - Date.parse(lastSyncAt)) / millisecondsInMinute);
  if (minuteCount < 1) return justNow;
  if (minuteCount < 60) return minutesAgo(minuteCount);
  return minuteCount < 24 * 60 ? hoursAgo(Math.floor(minuteCount / 60)) : formatDate(lastSyncAt);
}

interface SyncStatusRowsProps {
  kind: 'icloud' | 'folder';
  title: string;
  onPress: () => unknown;
}

/** The state of a destination that syncs live, its warning, and "Sync now". */
export function SyncStatusRows({ kind, title, onPress }: SyncStatusRowsProps): ReactElement {
  const colors = useColors();
  const { isSyncing, outcomes, syncNow } = useSyncState((state) => state);
  const problem = useSyncProblem(kind);
  const lastSyncText = useLastSyncText();

  function getStatus(): { subtitle: string; phase: keyof typeof STATUS_ICONS } {
    const { syncing, transferring, never, lastSynced, synced } = texts.sync.status;
    const phase = problem === null ? 'waiting' : 'failed';
    if (isSyncing) return { subtitle: syncing, phase };
    if (outcomes[kind] === 'transferring') return { subtitle: transferring, phase };
    if (lastSyncText === null) return { subtitle: never, phase };
    if (problem !== null) return { subtitle: lastSynced(lastSyncText), phase };
    return { subtitle: synced(lastSyncText), phase: 'synced' };
  }

  const { subtitle, phase } = getStatus();
  return (
    <>
      <GroupRow {...STATUS_ICONS[phase]} title={title} subtitle={subtitle} onPress={onPress} />
      {problem !== null && <SyncWarning kind={kind} problem={problem} />}
      <GroupRow icon="sync-outline" title={texts.sync.syncNow} onPress={syncNow}>
        {isSyncing && <ActivityIndicator aria-hidden color={colors.primary} />}
      </GroupRow>
    </>
  );
}
