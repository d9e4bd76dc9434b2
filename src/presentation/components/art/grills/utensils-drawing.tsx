import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke } from './parts';

/** A crossed spatula and fork, for a grill without a type. */
export function UtensilsDrawing(): ReactElement {
  return (
    <G>
      <G transform="rotate(-30 50 58)">
        <Stroke d="M50 40v36" width={4} />
        <Path d="M38 12q0-3 3-3h18q3 0 3 3v22l-9 9h-6l-9-9z" fill={PALETTE.iron} />
        <Stroke d="M44 16v15M50 16v15M56 16v15" color={PALETTE.cream} width={2} />
        <Rect x={45.5} y={72} width={9} height={32} rx={4.5} fill={PALETTE.enamel} />
        <Circle cx={50} cy={98} r={1.7} fill={PALETTE.cream} />
      </G>
      <G transform="rotate(30 50 58)">
        <Stroke d="M50 40v36" width={4} />
        <Stroke d="M43 10v22q0 8 7 8t7-8V10" color={PALETTE.iron} width={4.5} />
        <Rect x={45.5} y={72} width={9} height={32} rx={4.5} fill={PALETTE.enamel} />
        <Circle cx={50} cy={98} r={1.7} fill={PALETTE.cream} />
      </G>
    </G>
  );
}
