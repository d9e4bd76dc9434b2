import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Stroke } from './parts';

/** A tabletop plancha with a fish on its plate. */
export function PlanchaDrawing(): ReactElement {
  return (
    <G transform="translate(0 6)">
      <Stroke d="M24 78v7M76 78v7" color={PALETTE.iron} width={6} />
      <Rect x={12} y={60} width={76} height={21} rx={5} fill={PALETTE.enamel} />
      <Path d="M18 41h64l10 17H8z" fill={PALETTE.steel} />
      <Rect x={17} y={37} width={66} height={6} rx={2} fill={PALETTE.iron} />
      <Rect x={6} y={56} width={88} height={6} rx={3} fill={PALETTE.iron} />
      <Circle cx={36} cy={71} r={4.5} fill={PALETTE.cream} />
      <Circle cx={64} cy={71} r={4.5} fill={PALETTE.cream} />
      <Stroke d="M36 71v-3M64 71l2-2" color={PALETTE.iron} width={1.5} />
      <Stroke d="M18 68v6" color={PALETTE.highlight} width={2.5} />
      <Path d="M23 50q10-8 22-1l7-4v9l-7-3q-12 7-22-1z" fill={PALETTE.cream} />
      <Circle cx={29} cy={49.5} r={1} fill={PALETTE.iron} />
      <Rect x={58} y={46.5} width={17} height={6.5} rx={3.25} fill={PALETTE.amber} />
      <Stroke d="M36 30q-4-3 0-6t0-6M50 28q-4-3 0-6t0-6M64 30q-4-3 0-6t0-6" width={2.5} />
    </G>
  );
}
