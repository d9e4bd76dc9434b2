import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke, Thermometer } from './parts';

/** A ceramic kamado with side shelves. */
export function KamadoDrawing(): ReactElement {
  return (
    <G>
      <Stroke d="M32 74 26 103M68 74l6 29M28.5 93h43" />
      <Path
        d="M24 51c0 23 10 37 26 37s26-14 26-37zM24 48c0-18 12-30 26-30s26 12 26 30z"
        fill={PALETTE.enamel}
      />
      <Rect x={42} y={10} width={16} height={10} rx={3} fill={PALETTE.iron} />
      <Rect x={6} y={47} width={88} height={5} rx={2.5} fill={PALETTE.iron} />
      <Thermometer cx={50} cy={34} r={5} />
      <Rect x={42} y={72} width={16} height={7} rx={2} fill={PALETTE.iron} />
      <Stroke d="M32 40q2-9 8-14" color={PALETTE.highlight} width={2.5} />
    </G>
  );
}
