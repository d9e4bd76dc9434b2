import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke, Wheel } from './parts';

/** A flat-top griddle cart with two burgers and a gas bottle. */
export function GriddleDrawing(): ReactElement {
  return (
    <G>
      <Stroke d="M21 60v38M79 60v38M21 92h58" />
      <Rect x={56} y={73} width={16} height={18} rx={5} fill={PALETTE.enamel} />
      <Stroke d="M61 73v-4h6v4" color={PALETTE.iron} width={2} />
      <Rect x={28} y={83} width={20} height={8} rx={2} fill={PALETTE.iron} />
      <Rect x={2} y={50} width={96} height={4} rx={2} fill={PALETTE.steel} />
      <Rect x={16} y={48} width={68} height={16} rx={3} fill={PALETTE.iron} />
      <Rect x={13} y={43} width={74} height={5} rx={2} fill={PALETTE.steel} />
      <Circle cx={29} cy={56} r={3} fill={PALETTE.ember} />
      <Circle cx={43} cy={56} r={3} fill={PALETTE.ember} />
      <Circle cx={57} cy={56} r={3} fill={PALETTE.ember} />
      <Circle cx={71} cy={56} r={3} fill={PALETTE.ember} />
      <Path d="M24 33q0-9 11-9t11 9zM54 33q0-9 11-9t11 9z" fill={PALETTE.amber} />
      <Stroke d="M25 35.5h20M55 35.5h20" color={PALETTE.enamel} width={4} />
      <Stroke d="M26 40.5h18M56 40.5h18" color={PALETTE.amber} width={4} />
      <Stroke d="M50 20q-4-3 0-6t0-6" width={2.5} />
      <Wheel cx={21} cy={99} r={5} />
      <Wheel cx={79} cy={99} r={5} />
    </G>
  );
}
