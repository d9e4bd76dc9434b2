import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '@presentation/components/art/gradient-fill';
import { Mark } from '@presentation/components/art/mark';
import { Row } from '@presentation/components/layout/stacks';
import { Text } from '@presentation/components/text/text';
import { LIGHT_COLORS, LIVE_GRADIENT } from '@presentation/theme/colors';
import { RADII, SPACING } from '@presentation/theme/metrics';

import { ElapsedTimer } from './elapsed-timer';

interface LiveBannerProps {
  overline: string;
  title: string;
  startAt: string;
  /** "large" heads the detail screen, and shows the whole title. */
  size: 'regular' | 'large';
  /** Text beside the timer. */
  trailingText?: string | undefined;
  /** Lines below the timer, in the `onMedia` color. */
  children?: ReactNode;
}

export function LiveBanner({
  overline,
  title,
  startAt,
  size,
  trailingText,
  children,
}: LiveBannerProps): ReactElement {
  const isLarge = size === 'large';
  return (
    <View style={styles.banner}>
      <GradientFill gradient={LIVE_GRADIENT} />
      <View style={styles.mark}>
        <Mark size={isLarge ? 136 : 116} color={LIGHT_COLORS.onMedia} />
      </View>
      <Row gap="xs">
        <View style={styles.dot} />
        <Text variant="overline" color="onMedia" numberOfLines={2} style={styles.text}>
          {overline}
        </Text>
      </Row>
      <Text
        role={isLarge ? 'heading' : undefined}
        variant={isLarge ? 'title' : 'heading'}
        color="onMedia"
        numberOfLines={isLarge ? undefined : 2}
      >
        {title}
      </Text>
      <View style={styles.timerRow}>
        <ElapsedTimer
          startAt={startAt}
          variant={isLarge ? 'timerLarge' : 'timer'}
          color="onMedia"
        />
        {trailingText !== undefined && (
          <Text variant="label" color="onMedia">
            {trailingText}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.banner, overflow: 'hidden' },
  mark: { position: 'absolute', top: SPACING.sm, right: SPACING.xs, opacity: 0.13 },
  dot: {
    width: 7,
    height: 7,
    marginRight: 2,
    borderRadius: 4,
    backgroundColor: LIGHT_COLORS.onMedia,
  },
  text: { flexShrink: 1 },
  timerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
