import type { ReactElement } from 'react';

import { Text } from '@presentation/components/text/text';
import { useNow } from '@presentation/hooks/use-now';
import { formatTimer } from '@presentation/i18n/format-duration';
import type { ColorName } from '@presentation/theme/colors';
import type { TextVariant } from '@presentation/theme/typography';

interface ElapsedTimerProps {
  startAt: string;
  variant: TextVariant;
  color: ColorName;
}

/** Counts up from `startAt`. It holds the tick, so nothing around it renders each second. */
export function ElapsedTimer({ startAt, variant, color }: ElapsedTimerProps): ReactElement {
  const now = useNow(1000);
  return (
    <Text role="timer" variant={variant} color={color} style={{ fontVariant: ['tabular-nums'] }}>
      {formatTimer(now.getTime() - Date.parse(startAt))}
    </Text>
  );
}
