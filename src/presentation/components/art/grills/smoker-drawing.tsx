import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke, Thermometer } from './parts';

/** A vertical water smoker. */
export function SmokerDrawing(): ReactElement {
  return (
    <G>
      <Stroke d="M35 86l-6 17M65 86l6 17M50 92v8" />
      <Stroke d="M43 17v-6h14v6" />
      <Path d="M28 34q0-18 22-18t22 18v44q0 16-22 16T28 78z" fill={PALETTE.iron} />
      <Rect x={25} y={33} width={50} height={4} rx={2} fill={PALETTE.ember} />
      <Rect x={25} y={75} width={50} height={4} rx={2} fill={PALETTE.ember} />
      <Rect x={40} y={43} width={20} height={26} rx={4} fill={PALETTE.steel} />
      <Circle cx={50} cy={50} r={2.2} fill={PALETTE.iron} />
      <Thermometer cx={50} cy={25} r={4} />
      <Stroke d="M34 28q1-4 6-6" color={PALETTE.highlight} width={2.5} />
      <Circle cx={44} cy={85} r={1.8} fill={PALETTE.amber} />
      <Circle cx={50} cy={86} r={1.8} fill={PALETTE.amber} />
      <Circle cx={56} cy={85} r={1.8} fill={PALETTE.amber} />
      <Stroke d="M71 18q-3-4 2-6t3-7M80 25q-2-3 2-5t2-6" width={2.5} />
    </G>
  );
}
