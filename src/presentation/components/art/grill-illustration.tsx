import type { ComponentType, ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { GrillType } from '@domain/grills/grill';

import { FirePitDrawing } from './grills/fire-pit-drawing';
import { GasDrawing } from './grills/gas-drawing';
import { GriddleDrawing } from './grills/griddle-drawing';
import { KamadoDrawing } from './grills/kamado-drawing';
import { KettleDrawing } from './grills/kettle-drawing';
import { OffsetDrawing } from './grills/offset-drawing';
import { PelletDrawing } from './grills/pellet-drawing';
import { PlanchaDrawing } from './grills/plancha-drawing';
import { RotisserieDrawing } from './grills/rotisserie-drawing';
import { SmokerDrawing } from './grills/smoker-drawing';
import { UtensilsDrawing } from './grills/utensils-drawing';

const VIEW_BOX_WIDTH = 100;
const VIEW_BOX_HEIGHT = 110;

const DRAWING_BY_TYPE: Record<GrillType, ComponentType> = {
  grill: GasDrawing,
  smoker: SmokerDrawing,
  kamado: KamadoDrawing,
  plancha: PlanchaDrawing,
  kettle: KettleDrawing,
  pellet: PelletDrawing,
  offset: OffsetDrawing,
  griddle: GriddleDrawing,
  rotisserie: RotisserieDrawing,
  other: FirePitDrawing,
};

interface GrillIllustrationProps {
  type: GrillType | null;
  /** Width in points. The height is 1.1 times `size`. */
  size: number;
}

/** A decorative drawing of a grill type. Its fixed colours require a pale background. */
export function GrillIllustration({ type, size }: GrillIllustrationProps): ReactElement {
  const Drawing = type === null ? UtensilsDrawing : DRAWING_BY_TYPE[type];
  return (
    <Svg
      width={size}
      height={(size * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      aria-hidden
    >
      <Drawing />
    </Svg>
  );
}
