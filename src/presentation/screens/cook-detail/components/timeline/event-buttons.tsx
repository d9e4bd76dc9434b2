import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Cook } from '@domain/cooks/cook';
import { ENTRY_KINDS } from '@domain/timeline/timeline-entry';
import { Icon } from '@presentation/components/art/icon';
import { Pressable } from '@presentation/components/controls/pressable';
import { getCardStyle } from '@presentation/components/layout/card';
import { Text } from '@presentation/components/text/text';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { ENTRY_ICONS } from './entry-display';
import { useEntryActions } from '../../hooks/use-entry-actions';

const EVENT_KINDS = ENTRY_KINDS.filter((kind) => kind !== 'reading');

/** One row of buttons, or two when text is large, so that no event needs a scroll first. */
export function EventButtons({ cook }: { cook: Cook }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { logEvent, openNewEntry } = useEntryActions(cook);
  const labels = texts.cookDetail.timeline.kinds;

  return (
    <View style={styles.grid}>
      {EVENT_KINDS.map((kind) => (
        <Pressable
          key={kind}
          role="button"
          label={labels[kind]}
          onPress={() => void (kind === 'note' ? openNewEntry(kind) : logEvent(kind))}
          style={[styles.button, isLargeText && styles.wideButton]}
        >
          <Icon name={ENTRY_ICONS[kind]} size={22} color="primary" />
          <Text variant="caption" weight={700} numberOfLines={1}>
            {labels[kind]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: {
    ...getCardStyle(colors),
    flexGrow: 1,
    flexBasis: '14%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
  },
  wideButton: { flexBasis: '30%' },
}));
