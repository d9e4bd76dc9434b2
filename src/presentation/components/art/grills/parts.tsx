import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { PALETTE } from './palette';

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
}

interface CircularPartProps {
  cx: number;
  cy: number;
  r: number;
}

/** An unfilled path with round caps and joins, for legs, handles, smoke and highlights. */
export function Stroke({ d, color = PALETTE.steel, width = 3 }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Wheel({ cx, cy, r }: CircularPartProps): ReactElement {
  return (
    <G>
      <Circle cx={cx} cy={cy} r={r} fill={PALETTE.iron} />
      <Circle cx={cx} cy={cy} r={r / 3} fill={PALETTE.steel} />
    </G>
  );
}

export function Thermometer({ cx, cy, r }: CircularPartProps): ReactElement {
  return (
    <G>
      <Circle cx={cx} cy={cy} r={r} fill={PALETTE.cream} />
      <Stroke d={`M${cx} ${cy}l${r * 0.4} ${-r * 0.4}`} color={PALETTE.enamel} width={1.3} />
    </G>
  );
}
