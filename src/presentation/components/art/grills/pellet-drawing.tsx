import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke, Wheel } from './parts';

/** A pellet grill with a hopper, a controller and a drip bucket. */
export function PelletDrawing(): ReactElement {
  return (
    <G>
      <Stroke d="M36 66l-4 30M74 66l4 30M34 84h42" />
      <Stroke d="M78 44h7q4 0 4-4V24" color={PALETTE.iron} width={6} />
      <Rect x={83} y={20} width={12} height={5} rx={2} fill={PALETTE.iron} />
      <Rect x={26} y={31} width={56} height={38} rx={7} fill={PALETTE.iron} />
      <Rect x={32} y={35} width={44} height={21} rx={5} fill={PALETTE.enamel} />
      <Stroke d="M42 50h24" color={PALETTE.cream} />
      <Stroke d="M37 43q0-3 4-3" color={PALETTE.highlight} width={2.5} />
      <Path d="M5 40h22v32H14l-9-9z" fill={PALETTE.steel} />
      <Rect x={3} y={35} width={26} height={6} rx={2} fill={PALETTE.iron} />
      <Rect x={9} y={46} width={14} height={8} rx={2} fill={PALETTE.iron} />
      <Stroke d="M13 50h6" color={PALETTE.amber} width={2.5} />
      <Circle cx={16} cy={61} r={3} fill={PALETTE.cream} />
      <Stroke d="M81 63h8v7" width={2} />
      <Path d="M83 70h12l-2 12h-8z" fill={PALETTE.steel} />
      <Wheel cx={32} cy={97} r={7} />
      <Wheel cx={78} cy={97} r={7} />
    </G>
  );
}
