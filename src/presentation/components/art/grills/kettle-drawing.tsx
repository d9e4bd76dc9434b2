import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke, Wheel } from './parts';

/** A charcoal kettle on three legs. */
export function KettleDrawing(): ReactElement {
  return (
    <G>
      <Stroke d="M38 64 26 102M62 64l11 34M50 68v25M31 86h38" />
      <Stroke d="M42 22v-7h16v7" />
      <Path d="M18 45a32 27 0 0 0 64 0zM18 43a32 22 0 0 1 64 0z" fill={PALETTE.iron} />
      <Rect x={15} y={41.5} width={70} height={5} rx={2.5} fill={PALETTE.ember} />
      <Stroke d="M28 35q4-7 12-9" color={PALETTE.highlight} width={2.5} />
      <Wheel cx={73} cy={97} r={7} />
    </G>
  );
}
