import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { TimelineEntry } from '@domain/timeline/timeline-entry';
import { ListCell } from '@presentation/components/layout/list-cell';

import { EntryRow } from './entry-row';
import { useTimeline } from '../../hooks/use-timeline';

interface FullTimelineProps {
  cookId: string;
  startAt: string;
  onPressEntry: (entry: TimelineEntry) => unknown;
}

const HEIGHT_RATIO = 0.7;

/** Every entry, newest first, as the content of a sheet. */
export function FullTimeline({ cookId, startAt, onPressEntry }: FullTimelineProps): ReactElement {
  const entries = [...useTimeline(cookId).entries].reverse();
  // A list inside the sheet's scroll view is only virtualized when its height is bounded.
  const height = useSafeAreaFrame().height * HEIGHT_RATIO;

  return (
    <View style={{ height }}>
      <FlashList
        data={entries}
        nestedScrollEnabled
        CellRendererComponent={ListCell}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            startAt={startAt}
            isLast={index === entries.length - 1}
            onPress={onPressEntry}
          />
        )}
      />
    </View>
  );
}
