import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Cook } from '@domain/cooks/cook';
import { ENTRY_KINDS } from '@domain/timeline/timeline-entry';
import { Chip } from '@presentation/components/controls/chip';
import { texts } from '@presentation/i18n';
import { GUTTER, SPACING } from '@presentation/theme/metrics';

import { ENTRY_ICONS } from './entry-display';
import { useEntryActions } from '../../hooks/use-entry-actions';

const EVENT_KINDS = ENTRY_KINDS.filter((kind) => kind !== 'reading');

export function EventChips({ cook }: { cook: Cook }): ReactElement {
  const { logEvent, openNewEntry } = useEntryActions(cook);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {EVENT_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={texts.cookDetail.timeline.kinds[kind]}
          icon={ENTRY_ICONS[kind]}
          onPress={() => (kind === 'note' ? openNewEntry(kind) : logEvent(kind))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
