import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimelineEntry } from '@domain/timeline/timeline-entry';
import { roundToDecimals } from '@domain/units/round-to-decimals';
import { convertFromCelsius } from '@domain/units/temperature';
import { getCardStyle } from '@presentation/components/layout/card';
import { Text } from '@presentation/components/text/text';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useIsNarrow } from '@presentation/hooks/use-is-narrow';
import { useNow } from '@presentation/hooks/use-now';
import { texts } from '@presentation/i18n';
import { formatTotalDuration } from '@presentation/i18n/format-duration';
import type { Formatters } from '@presentation/i18n/formatters';
import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import type { Timeline } from '../hooks/use-timeline';

const AGE_REFRESH_INTERVAL_MS = 20_000;

function getAgeText(entry: TimelineEntry, now: Date): string {
  const { justNow, age } = texts.cookDetail.readings;
  const minutes = Math.floor((now.getTime() - Date.parse(entry.occurredAt)) / millisecondsInMinute);
  return minutes < 1 ? justNow : age(formatTotalDuration(minutes));
}

function getTargetText(
  targetTempC: number | null,
  meatTempC: number | null,
  { temperatureUnit, formatNumber }: Formatters,
): string {
  const { notSet, targetReached, remaining } = texts.cookDetail.readings;
  if (targetTempC === null) return notSet;
  if (meatTempC === null) return '';
  const degrees =
    convertFromCelsius(targetTempC, temperatureUnit) -
    convertFromCelsius(meatTempC, temperatureUnit);
  return degrees <= 0 ? targetReached : remaining(formatNumber(roundToDecimals(degrees, 1)));
}

interface LatestReadingsProps {
  timeline: Timeline;
  targetTempC: number | null;
}

/** Meat and pit can come from different entries, so each shows its own age. */
export function LatestReadings({ timeline, targetTempC }: LatestReadingsProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const valueVariant = useIsNarrow() ? 'heading' : 'title';
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const { figures, readings } = texts.cookDetail;
  const meatEntry = timeline.entries.findLast((entry) => entry.meatTempC !== null);
  const pitEntry = timeline.entries.findLast((entry) => entry.pitTempC !== null);
  const meatTempC = meatEntry?.meatTempC ?? null;

  function getCaption(entry: TimelineEntry | undefined): string {
    if (entry !== undefined) return getAgeText(entry, now);
    return timeline.status === 'loaded' ? readings.notLogged : '';
  }

  const columns = [
    { label: figures.meat, celsius: meatTempC, caption: getCaption(meatEntry) },
    {
      label: figures.target,
      celsius: targetTempC,
      caption: getTargetText(targetTempC, meatTempC, formatters),
    },
    { label: figures.pit, celsius: pitEntry?.pitTempC ?? null, caption: getCaption(pitEntry) },
  ];

  return (
    <View style={styles.card}>
      {columns.map(({ label, celsius, caption }, index) => (
        <View key={label} accessible style={[styles.column, index > 0 && styles.divider]}>
          <Text variant="overline" weight={600} color="textMuted" maxScale={1.5}>
            {label}
          </Text>
          <Text variant={valueVariant} weight={800} align="center" maxScale={1.1}>
            {celsius === null ? readings.missing : formatters.formatTemperature(celsius)}
          </Text>
          <Text variant="caption" color="textMuted" align="center" maxScale={1.4}>
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), flexDirection: 'row', paddingVertical: SPACING.md },
  column: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
