import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Cook } from '@domain/cooks/cook';
import { getCookInstant, getDurationMinutes } from '@domain/cooks/cook-times';
import { getFoodArt } from '@presentation/components/art/food-art';
import { Icon } from '@presentation/components/art/icon';
import { getCardStyle } from '@presentation/components/layout/card';
import { Row } from '@presentation/components/layout/stacks';
import { Cover } from '@presentation/components/photos/cover';
import { Text } from '@presentation/components/text/text';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useIsNarrow } from '@presentation/hooks/use-is-narrow';
import type { Formatters } from '@presentation/i18n/formatters';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { ElapsedTimer } from './elapsed-timer';
import { StatusTag } from './status-tag';

/** Returns a completed cook's duration, or a planned cook's time of day. */
export function getCookTimeText(cook: Cook, formatters: Formatters): string {
  if (cook.status === 'planned') return formatters.formatTime(getCookInstant(cook));
  const minutes = getDurationMinutes(cook);
  return minutes === null ? '' : formatters.formatCookDuration(minutes);
}

interface CookSummaryProps {
  cook: Cook;
  subtitle: string;
  /** Follows `subtitle`, and stays whole when that is truncated. */
  dateText?: string;
}

/** The look of a cook's card. `CookCard` makes it pressable. */
export function CookSummary({ cook, subtitle, dateText }: CookSummaryProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const hasSmallCover = useIsNarrow() || isLargeText;

  return (
    <View style={styles.card}>
      <Cover
        photoId={cook.photoIds[0]}
        variant="thumbnail"
        art={getFoodArt(cook)}
        iconSize={hasSmallCover ? 30 : 42}
        style={[styles.cover, hasSmallCover && styles.smallCover]}
      />
      <View style={styles.details}>
        <Row gap="xs" style={styles.titleRow}>
          <Text variant="cardTitle" numberOfLines={isLargeText ? 3 : 2} style={styles.title}>
            {cook.title}
          </Text>
          {cook.rating !== null && (
            <Row gap="xs" style={styles.rating}>
              <Icon name="star" size={13} color="rating" />
              <Text variant="caption" weight={700} color="textMuted" maxScale={1.5}>
                {cook.rating}
              </Text>
            </Row>
          )}
        </Row>
        <View style={!isLargeText && styles.subtitleRow}>
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </Text>
          {dateText !== undefined && (
            <Text variant="caption" color="textMuted" style={styles.date}>
              {isLargeText ? dateText : `· ${dateText}`}
            </Text>
          )}
        </View>
        <Row isWrapping gap="xs" style={styles.statusRow}>
          <StatusTag status={cook.status} />
          {cook.status === 'in_progress' ? (
            <ElapsedTimer startAt={getCookInstant(cook)} variant="label" color="primary" />
          ) : (
            <Text variant="label">{getCookTimeText(cook, formatters)}</Text>
          )}
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm },
  cover: { width: 92, height: 92, borderRadius: RADII.field },
  smallCover: { width: 68, height: 68 },
  details: { flex: 1, justifyContent: 'center', gap: 2, paddingRight: 6 },
  titleRow: { alignItems: 'flex-start' },
  title: { flex: 1 },
  subtitleRow: { flexDirection: 'row', gap: SPACING.xs },
  subtitle: { flexShrink: 1 },
  date: { flexShrink: 0 },
  rating: { paddingTop: 2 },
  statusRow: { justifyContent: 'space-between', marginTop: 6 },
}));
