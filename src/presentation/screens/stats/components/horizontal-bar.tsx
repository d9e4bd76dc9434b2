import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@presentation/theme/use-theme';

const BAR_HEIGHT = 14;
export const BAR_START_COLOR = '#EE7A2E';
/** Keeps a small value visible. */
const MIN_PERCENT = 5;

interface HorizontalBarProps {
  value: number;
  /** The value that fills the width. It can be 0. */
  maxValue: number;
}

export function HorizontalBar({ value, maxValue }: HorizontalBarProps): ReactElement {
  const { primary } = useColors();
  const gradientId = useId();
  const percent = Math.max(MIN_PERCENT, maxValue > 0 ? (100 * value) / maxValue : 0);

  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={BAR_START_COLOR} />
          <Stop offset={1} stopColor={primary} />
        </LinearGradient>
      </Defs>
      <Rect
        width={`${percent}%`}
        height={BAR_HEIGHT}
        rx={BAR_HEIGHT / 2}
        fill={`url(#${gradientId})`}
      />
    </Svg>
  );
}
