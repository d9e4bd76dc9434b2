import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimelineEntry } from '@domain/timeline/timeline-entry';
import { Icon } from '@presentation/components/art/icon';
import { Pressable } from '@presentation/components/controls/pressable';
import { Text } from '@presentation/components/text/text';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import { CONTROL_SIZES, RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { ENTRY_ICONS, getEntryTimeText, getEntryTitle } from './entry-display';

interface EntryRowProps {
  entry: TimelineEntry;
  startAt: string;
  /** Ends the line that connects the rows. */
  isLast: boolean;
  onPress: (entry: TimelineEntry) => unknown;
}

const DISC_SIZE = 36;

export function EntryRow({ entry, startAt, isLast, onPress }: EntryRowProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const isReading = entry.kind === 'reading';
  const title = getEntryTitle(entry, formatters, isLargeText ? '\n' : undefined);
  const timeText = getEntryTimeText(entry, startAt, formatters);

  return (
    <Pressable
      role="button"
      label={[title, entry.text, timeText].filter((part) => part !== null).join(', ')}
      accessibilityHint={texts.cookDetail.timeline.editHint}
      onPress={() => void onPress(entry)}
      style={styles.row}
    >
      <View style={styles.rail}>
        <View style={[styles.disc, isReading ? styles.readingDisc : styles.eventDisc]}>
          <Icon name={ENTRY_ICONS[entry.kind]} size={18} color={isReading ? 'primary' : 'text'} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.content}>
        <View style={!isLargeText && styles.titleRow}>
          <Text weight={700} style={!isLargeText && styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.time}>
            {timeText}
          </Text>
        </View>
        {entry.text !== null && <Text color="textMuted">{entry.text}</Text>}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: CONTROL_SIZES.field, flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  readingDisc: { backgroundColor: colors.primaryTint },
  eventDisc: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, paddingTop: 6, paddingBottom: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  time: { flexShrink: 0 },
}));
