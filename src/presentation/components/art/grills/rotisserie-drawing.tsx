import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke } from './parts';

/** A chicken on a spit above a fire trough. */
export function RotisserieDrawing(): ReactElement {
  return (
    <G>
      <Stroke d="M27 82l-6 21M73 82l6 21M24 94h52M16 70V30M84 70V30" />
      <Stroke d="M10 35h82v10h5" color={PALETTE.iron} />
      <Rect x={3} y={27} width={15} height={16} rx={3} fill={PALETTE.iron} />
      <Path d="M26 36q0-16 20-16 16 0 24 12v7q-6 11-24 11-20 0-20-14z" fill={PALETTE.enamel} />
      <Stroke d="M62 28l10-8" color={PALETTE.cream} width={3.5} />
      <Circle cx={72} cy={17.5} r={2.6} fill={PALETTE.cream} />
      <Circle cx={74.5} cy={20.5} r={2.6} fill={PALETTE.cream} />
      <Path d="M44 36q0-8 9-9l12-2-4 11q-3 8-10 7-7-1-7-7z" fill={PALETTE.ember} />
      <Stroke d="M32 33q2-6 8-7" color={PALETTE.highlight} width={2.5} />
      <Path d="M26 70q-2-7 6-13 0 5 4 7t2 6zM62 70q-2-7 6-13 0 5 4 7t2 6z" fill={PALETTE.ember} />
      <Path d="M43 70q-3-8 7-16 0 6 5 9t2 7z" fill={PALETTE.amber} />
      <Path d="M14 70h72l-5 12q-1 3-5 3H24q-4 0-5-3z" fill={PALETTE.iron} />
      <Rect x={11} y={68} width={78} height={4} rx={2} fill={PALETTE.iron} />
      <Stroke d="M38 78h24" color={PALETTE.ember} />
    </G>
  );
}
