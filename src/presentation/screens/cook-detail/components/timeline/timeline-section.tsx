import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Cook } from '@domain/cooks/cook';
import { getCookInstant } from '@domain/cooks/cook-times';
import { Button } from '@presentation/components/controls/button';
import { Notice } from '@presentation/components/feedback/notice';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { useColors } from '@presentation/theme/use-theme';

import { EntryRow } from './entry-row';
import { FullTimeline } from './full-timeline';
import { useEntryActions } from '../../hooks/use-entry-actions';
import type { Timeline } from '../../hooks/use-timeline';

const RECENT_ENTRY_COUNT = 8;

interface TimelineSectionProps {
  cook: Cook;
  timeline: Timeline;
  /** Content between the header and the entries. */
  children?: ReactNode;
}

/** The newest entries. The rest open in a sheet, so the screen's cost does not grow with them. */
export function TimelineSection({ cook, timeline, children }: TimelineSectionProps): ReactElement {
  const colors = useColors();
  const { openSheet } = useOverlays();
  const { chooseNewEntry, openEntry } = useEntryActions(cook);
  const labels = texts.cookDetail.timeline;
  const { status, entries } = timeline;
  const recentEntries = entries.slice(-RECENT_ENTRY_COUNT).reverse();
  const startAt = getCookInstant(cook);

  function openFullTimeline(): Promise<unknown> {
    return openSheet({
      title: labels.title,
      renderContent: () => (
        <FullTimeline cookId={cook.id} startAt={startAt} onPressEntry={openEntry} />
      ),
    });
  }

  return (
    <>
      <SectionHeader
        title={labels.title}
        detail={entries.length === 0 ? undefined : labels.entryCount(entries.length)}
      />
      {children}
      {status === 'loading' && (
        <ActivityIndicator aria-label={labels.loading} color={colors.primary} />
      )}
      {status === 'failed' && (
        <Notice
          icon="alert-circle"
          tone="danger"
          {...labels.loadFailed}
          action={{ label: texts.common.tryAgain, onPress: timeline.retryLoad }}
        />
      )}
      {status === 'loaded' && entries.length === 0 && (
        <Text color="textMuted">
          {cook.status === 'in_progress' ? labels.emptyWhileLive : labels.emptyAfterCook}
        </Text>
      )}
      {recentEntries.length > 0 && (
        <View>
          {recentEntries.map((entry) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              startAt={startAt}
              isLast={entry === recentEntries.at(-1)}
              onPress={openEntry}
            />
          ))}
        </View>
      )}
      {entries.length > RECENT_ENTRY_COUNT && (
        <Button
          variant="outline"
          label={labels.showAll(entries.length)}
          onPress={openFullTimeline}
        />
      )}
      {status === 'loaded' && (
        <Button variant="plain" icon="add" label={labels.add} onPress={chooseNewEntry} />
      )}
    </>
  );
}
