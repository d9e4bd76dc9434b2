import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { Tag } from '@presentation/components/text/tag';
import { useNow } from '@presentation/hooks/use-now';
import { texts } from '@presentation/i18n';
import { formatTotalDuration } from '@presentation/i18n/format-duration';

/** The time until `fireAt`, for a header: the "Remind me" section is below the fold. */
export function TimerBadge({ fireAt }: { fireAt: string }): ReactElement {
  const remainingMs = Date.parse(fireAt) - useNow(millisecondsInSecond).getTime();
  const minutes = Math.ceil(remainingMs / millisecondsInMinute);
  const { remaining, due } = texts.reminders.timer.badge;
  return <Tag icon="alarm" label={minutes > 0 ? remaining(formatTotalDuration(minutes)) : due} />;
}
