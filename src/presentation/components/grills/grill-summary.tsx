import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { findBrand } from '@domain/grills/brands';
import type { Grill } from '@domain/grills/grill';
import type { GrillUsage } from '@domain/grills/grill-usage';
import { GrillIllustration } from '@presentation/components/art/grill-illustration';
import { getCardStyle } from '@presentation/components/layout/card';
import { Row } from '@presentation/components/layout/stacks';
import { Tag } from '@presentation/components/text/tag';
import { Text } from '@presentation/components/text/text';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { texts } from '@presentation/i18n';
import { formatTotalDuration } from '@presentation/i18n/format-duration';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

/** Below this screen width, in points, two tags only fit beside a smaller illustration. */
const REGULAR_MIN_WIDTH = 360;

/** Returns "31 cooks · 142 h". Minutes show only below an hour. */
export function getUsageText(usage: GrillUsage | undefined): string {
  if (usage === undefined) return texts.grills.unused;
  const { cookCount, totalMinutes } = usage;
  const countText = texts.cooks.cookCount(cookCount);
  const minutes = totalMinutes < 60 ? totalMinutes : Math.round(totalMinutes / 60) * 60;
  return minutes < 1 ? countText : `${countText} · ${formatTotalDuration(minutes)}`;
}

interface GrillSummaryProps {
  grill: Grill;
  usage: GrillUsage | undefined;
}

/** The look of a grill's card. */
export function GrillSummary({ grill, usage }: GrillSummaryProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isCompact = useSafeAreaFrame().width < REGULAR_MIN_WIDTH || isLargeText;
  const brand = findBrand(grill.brandId);

  return (
    <View style={styles.card}>
      <View style={[styles.illustration, isLargeText && styles.topIllustration]}>
        <GrillIllustration type={grill.type} size={isCompact ? 64 : 94} />
      </View>
      <View style={styles.details}>
        <View>
          <Text variant="cardTitle">{grill.name}</Text>
          {brand !== undefined && (
            <Text variant="caption" color="textMuted">
              {brand.name}
            </Text>
          )}
        </View>
        {(grill.type !== null || grill.fuel !== null) && (
          <Row isWrapping gap="xs">
            {grill.type !== null && <Tag label={texts.grills.types[grill.type]} />}
            {grill.fuel !== null && <Tag label={texts.grills.fuels[grill.fuel]} />}
          </Row>
        )}
        <Text variant="caption" weight={600} color="textMuted">
          {getUsageText(usage)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), flexDirection: 'row', gap: 14, padding: SPACING.sm },
  illustration: {
    justifyContent: 'center',
    padding: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.illustrationTint,
  },
  topIllustration: { alignSelf: 'flex-start' },
  details: { flex: 1, justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
}));
