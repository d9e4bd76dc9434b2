import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientFill } from '@presentation/components/art/gradient-fill';
import { Icon } from '@presentation/components/art/icon';
import { Mark } from '@presentation/components/art/mark';
import { Row } from '@presentation/components/layout/stacks';
import { Text } from '@presentation/components/text/text';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import { formatTimer } from '@presentation/i18n/format-duration';
import { LIGHT_COLORS, LIVE_GRADIENT } from '@presentation/theme/colors';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { EXAMPLE_ELAPSED_MS, EXAMPLE_TARGET_C } from '../example-records';

const EXAMPLE_MONTH = { cookCount: 6, totalMinutes: 1265 };

/** Static likenesses of the widgets, which only the system can render. */
export function WidgetsArt(): ReactElement {
  const styles = useStyles();
  const { formatTemperature, formatTotalDuration } = useFormatters();
  const { examples } = texts.tour;

  return (
    <>
      <View style={styles.row}>
        <View style={[styles.widget, styles.smallWidget]}>
          <GradientFill gradient={LIVE_GRADIENT} />
          <View style={styles.group}>
            <Row gap="xs">
              <Mark size={13} color={LIGHT_COLORS.onMedia} />
              <Text variant="overline" color="onMedia" maxScale={1.5} numberOfLines={1}>
                {texts.cooks.nowCooking}
              </Text>
            </Row>
            <Text variant="label" color="onMedia">
              {examples.liveCook}
            </Text>
          </View>
          <View>
            <Text variant="screenTitle" color="onMedia">
              {formatTimer(EXAMPLE_ELAPSED_MS)}
            </Text>
            <Text variant="caption" weight={700} color="onMedia">
              {texts.cooks.target(formatTemperature(EXAMPLE_TARGET_C))}
            </Text>
          </View>
        </View>
        <View style={[styles.widget, styles.smallWidget]}>
          <View>
            <Text variant="overline" color="primary" maxScale={1.5}>
              {examples.thisMonth}
            </Text>
            <Text variant="timer">{EXAMPLE_MONTH.cookCount}</Text>
            <Text variant="caption" color="textMuted">
              {examples.cooks}
            </Text>
          </View>
          <View>
            <Text variant="figure">{formatTotalDuration(EXAMPLE_MONTH.totalMinutes)}</Text>
            <Text variant="caption" color="textMuted">
              {examples.onTheGrill}
            </Text>
          </View>
        </View>
      </View>
      <Row style={[styles.widget, styles.wideWidget]}>
        <View style={styles.group}>
          <Text variant="overline" color="info">
            {examples.nextCook}
          </Text>
          <Text variant="heading">{examples.plannedCook}</Text>
          <Text variant="caption" color="textMuted">
            {`${examples.plannedDay} · ${examples.kettle}`}
          </Text>
        </View>
        <View style={styles.disc}>
          <Icon name="calendar" size={24} color="primary" />
        </View>
      </Row>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.lg },
  widget: {
    justifyContent: 'space-between',
    padding: 14,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  smallWidget: { flex: 1, minHeight: 152, gap: SPACING.xs },
  wideWidget: { minHeight: 112 },
  group: { flexShrink: 1, gap: SPACING.xs },
  disc: { padding: 14, borderRadius: RADII.pill, backgroundColor: colors.primaryTint },
}));
