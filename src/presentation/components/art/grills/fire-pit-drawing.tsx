import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke } from './parts';

/** A pot on a tripod above a wood fire, for equipment of any other type. */
export function FirePitDrawing(): ReactElement {
  return (
    <G>
      <Stroke d="M54 8 14 102M46 8l40 94" />
      <Stroke d="M50 18v22" color={PALETTE.iron} width={2} />
      <Stroke d="M37 54q0-14 13-14t13 14" color={PALETTE.iron} width={2} />
      <Path d="M35 54h30v5q0 11-15 11T35 59z" fill={PALETTE.iron} />
      <Rect x={32} y={52} width={36} height={4} rx={2} fill={PALETTE.iron} />
      <Stroke d="M40 60q1 4 4 5" color={PALETTE.highlight} width={2.5} />
      <Path
        d="M50 73q2 6 7 9l2-4q6 7 4 13t-13 6q-11 0-13-6t4-12l3 3q4-3 6-9z"
        fill={PALETTE.ember}
      />
      <Path d="M50 84q6 6 5 9t-5 4q-5-1-5-4t5-9z" fill={PALETTE.amber} />
      <Stroke d="M33 95l34 7M67 95l-34 7" color={PALETTE.iron} width={5.5} />
    </G>
  );
}
