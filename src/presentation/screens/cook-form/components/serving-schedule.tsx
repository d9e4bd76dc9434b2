import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createServingPlan,
  getEarliestServeAt,
  type ServingRequest,
} from '@domain/planning/serving-plan';
import { Notice } from '@presentation/components/feedback/notice';
import { Text } from '@presentation/components/text/text';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useNow } from '@presentation/hooks/use-now';
import { texts } from '@presentation/i18n';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

/** When to start, and a warning when that instant is in the past. */
export function ServingSchedule({ request }: { request: ServingRequest }): ReactElement {
  const styles = useStyles();
  const now = useNow(millisecondsInMinute);
  const { formatDateTime, formatTime } = useFormatters();
  const { startAt, restAt } = createServingPlan(request);
  const { start, offTheGrill, pastStart } = texts.cookForm.serving;

  if (startAt < now.toISOString()) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title={pastStart.title}
        message={pastStart.message(
          formatDateTime(startAt),
          formatDateTime(getEarliestServeAt(request, now)),
        )}
      />
    );
  }

  return (
    <View accessible aria-live="polite" style={styles.schedule}>
      <Text variant="overline" color="primary">
        {start}
      </Text>
      <Text variant="title">{formatDateTime(startAt)}</Text>
      {request.restMinutes > 0 && <Text variant="caption">{offTheGrill(formatTime(restAt))}</Text>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  schedule: {
    gap: 2,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryTint,
  },
}));
