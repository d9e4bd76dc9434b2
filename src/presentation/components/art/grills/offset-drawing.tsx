import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke, Thermometer, Wheel } from './parts';

/** An offset smoker with a side firebox and a chimney. */
export function OffsetDrawing(): ReactElement {
  return (
    <G>
      <Stroke d="M38 70v32M80 70v28M38 88h42" />
      <Rect x={78} y={20} width={8} height={26} rx={2} fill={PALETTE.iron} />
      <Rect x={76} y={18} width={12} height={4} rx={2} fill={PALETTE.iron} />
      <Rect x={26} y={38} width={68} height={34} rx={13} fill={PALETTE.iron} />
      <Rect x={5} y={54} width={28} height={24} rx={5} fill={PALETTE.iron} />
      <Rect x={11} y={64} width={14} height={7} rx={2} fill={PALETTE.ember} />
      <Stroke d="M46 60h28" color={PALETTE.ember} width={4} />
      <Thermometer cx={60} cy={48} r={4.5} />
      <Stroke d="M32 51q1-6 7-7" color={PALETTE.highlight} width={2.5} />
      <Wheel cx={80} cy={96} r={8} />
      <Stroke d="M82 13q-4-2.5 0-5t0-5" width={2.5} />
    </G>
  );
}
