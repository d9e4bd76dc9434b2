import { Asset } from 'expo-asset';

import type { PictureName } from './picture-sizes';
import brisket from './pictures/brisket.jpg';
import buns from './pictures/buns.jpg';
import chicken from './pictures/chicken.jpg';
import ribs from './pictures/ribs.jpg';
import salmon from './pictures/salmon.jpg';
import sausages from './pictures/sausages.jpg';
import skewers from './pictures/skewers.jpg';
import steak from './pictures/steak.jpg';
import vegetables from './pictures/vegetables.jpg';
import wings from './pictures/wings.jpg';

const PICTURE_MODULES: Record<PictureName, number> = {
  brisket,
  buns,
  chicken,
  ribs,
  salmon,
  sausages,
  skewers,
  steak,
  vegetables,
  wings,
};

export function getPictureUri(name: PictureName): string {
  return Asset.fromModule(PICTURE_MODULES[name]).uri;
}
