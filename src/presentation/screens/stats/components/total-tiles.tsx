import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { CookTotals } from '@domain/stats/month-stats';
import { GradientFill } from '@presentation/components/art/gradient-fill';
import { Icon, type IconName } from '@presentation/components/art/icon';
import { Card } from '@presentation/components/layout/card';
import { Row } from '@presentation/components/layout/stacks';
import { Text } from '@presentation/components/text/text';
import { useFontScale, useIsLargeText } from '@presentation/hooks/use-font-scale';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import { LIVE_GRADIENT } from '@presentation/theme/colors';
import { SPACING } from '@presentation/theme/metrics';

/** The screen width, in points at the default text size, at which two tiles fit "142 h 30 min". */
const LARGE_VALUE_MIN_WIDTH = 385;

interface TileProps {
  icon: IconName;
  label: string;
  value: string;
  isHighlighted?: boolean;
}

function Tile({ icon, label, value, isHighlighted = false }: TileProps): ReactElement {
  const isFullWidth = useIsLargeText();
  const scaledWidth = useSafeAreaFrame().width / useFontScale();
  const hasLargeValue = isFullWidth || scaledWidth >= LARGE_VALUE_MIN_WIDTH;

  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isFullWidth && styles.fullWidth, isHighlighted && styles.highlighted]}
    >
      {isHighlighted && <GradientFill gradient={LIVE_GRADIENT} />}
      <Row>
        <Icon name={icon} size={17} color={isHighlighted ? 'onMedia' : 'primary'} />
        <Text variant="label" weight={600} color={isHighlighted ? 'onMedia' : 'textMuted'}>
          {label}
        </Text>
      </Row>
      <Text
        variant={hasLargeValue ? 'title' : 'cardTitle'}
        weight={800}
        color={isHighlighted ? 'onMedia' : 'text'}
      >
        {value}
      </Text>
    </Card>
  );
}

export function TotalTiles({ totals }: { totals: CookTotals }): ReactElement {
  const { formatTotalDuration } = useFormatters();
  const { tiles } = texts.stats;
  return (
    <View style={styles.grid}>
      <Tile icon="flame" label={tiles.count} value={String(totals.cookCount)} isHighlighted />
      <Tile icon="time" label={tiles.total} value={formatTotalDuration(totals.totalMinutes)} />
      <Tile
        icon="speedometer"
        label={tiles.average}
        value={formatTotalDuration(totals.averageMinutes)}
      />
      <Tile
        icon="trophy"
        label={tiles.longest}
        value={formatTotalDuration(totals.longestMinutes)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm, padding: 14, overflow: 'hidden' },
  fullWidth: { flexBasis: '100%' },
  highlighted: { borderWidth: 0, padding: 15 },
});
