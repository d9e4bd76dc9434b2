import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke, Thermometer, Wheel } from './parts';

/** A gas grill on a two-door cabinet. */
export function GasDrawing(): ReactElement {
  return (
    <G>
      <Rect x={26} y={56} width={48} height={40} rx={3} fill={PALETTE.steel} />
      <Stroke d="M50 63v29" color={PALETTE.highlight} width={1.5} />
      <Stroke d="M45 68v8M55 68v8" color={PALETTE.iron} width={2} />
      <Path d="M22 44V32q0-14 14-14h28q14 0 14 14v12z" fill={PALETTE.iron} />
      <Rect x={3} y={44} width={94} height={5} rx={2.5} fill={PALETTE.iron} />
      <Rect x={22} y={43} width={56} height={16} rx={2} fill={PALETTE.iron} />
      <Circle cx={35} cy={51.5} r={3.2} fill={PALETTE.ember} />
      <Circle cx={50} cy={51.5} r={3.2} fill={PALETTE.ember} />
      <Circle cx={65} cy={51.5} r={3.2} fill={PALETTE.ember} />
      <Stroke d="M34 38h32" />
      <Thermometer cx={50} cy={27} r={4} />
      <Stroke d="M28 31q1-6 7-7" color={PALETTE.highlight} width={2.5} />
      <Wheel cx={32} cy={99} r={4.5} />
      <Wheel cx={68} cy={99} r={4.5} />
    </G>
  );
}
