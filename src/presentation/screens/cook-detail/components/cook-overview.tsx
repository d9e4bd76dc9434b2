import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Cook } from '@domain/cooks/cook';
import { getCookInstant, getDurationMinutes } from '@domain/cooks/cook-times';
import { StatusTag } from '@presentation/components/cooks/status-tag';
import { useGrillName } from '@presentation/components/cooks/use-grill-name';
import { FigureRow } from '@presentation/components/layout/figure-row';
import { Column, Row } from '@presentation/components/layout/stacks';
import { Text } from '@presentation/components/text/text';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useNow } from '@presentation/hooks/use-now';
import { texts } from '@presentation/i18n';
import type { Formatters } from '@presentation/i18n/formatters';
import { preventLineBreaks } from '@presentation/i18n/prevent-line-breaks';
import { CONTROL_SIZES, SPACING } from '@presentation/theme/metrics';

import { CookTags } from './cook-tags';

function getScheduleText(cook: Cook, now: Date, formatters: Formatters): string {
  const start = getCookInstant(cook);
  const end = cook.status === 'completed' ? cook.endAt : null;
  const formatStart = isSameYear(start, now)
    ? formatters.formatDateTime
    : formatters.formatFullDateTime;
  if (end === null || end === start) return formatStart(start);
  const endText = isSameDay(start, end)
    ? preventLineBreaks(formatters.formatTime(end))
    : formatters.formatDateTime(end);
  return texts.cookDetail.timeRange(formatStart(start), endText);
}

interface CookOverviewProps {
  cook: Cook;
  /** Content at the end of the status row. */
  accessory: ReactNode;
}

/** The status, title, schedule, tags and figures of a planned or completed cook. */
export function CookOverview({ cook, accessory }: CookOverviewProps): ReactElement {
  const formatters = useFormatters();
  const grillName = useGrillName(cook.grillId);
  const now = useNow(millisecondsInHour);
  const minutes = getDurationMinutes(cook);
  const labels = texts.cookDetail.figures;

  function formatTemperature(celsius: number | null): string | null {
    return celsius === null ? null : formatters.formatTemperature(celsius);
  }

  return (
    <>
      <Column gap="xs">
        <Row isWrapping style={styles.statusRow}>
          <Row style={styles.status}>
            <StatusTag status={cook.status} />
          </Row>
          {accessory}
        </Row>
        <Text role="heading" variant="title">
          {cook.title}
        </Text>
        <Text color="textMuted">{`${grillName} · ${getScheduleText(cook, now, formatters)}`}</Text>
      </Column>
      <CookTags cook={cook} />
      <FigureRow
        figures={[
          {
            label: labels.time,
            value: minutes === null ? null : formatters.formatCookDuration(minutes),
          },
          { label: labels.target, value: formatTemperature(cook.targetTempC) },
          { label: labels.reached, value: formatTemperature(cook.reachedTempC) },
          { label: labels.ambient, value: formatTemperature(cook.ambientTempC) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the rating stars, so that the title has the same position in every state.
  status: { minHeight: CONTROL_SIZES.touchTarget },
  statusRow: {
    marginTop: -SPACING.sm,
    rowGap: 0,
    justifyContent: 'space-between',
  },
});
