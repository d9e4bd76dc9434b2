import autorenew from '@iconify-icons/mdi/autorenew';
import carrot from '@iconify-icons/mdi/carrot';
import chartBellCurveCumulative from '@iconify-icons/mdi/chart-bell-curve-cumulative';
import cow from '@iconify-icons/mdi/cow';
import fire from '@iconify-icons/mdi/fire';
import fish from '@iconify-icons/mdi/fish';
import foodDrumstick from '@iconify-icons/mdi/food-drumstick';
import foodSteak from '@iconify-icons/mdi/food-steak';
import foodTurkey from '@iconify-icons/mdi/food-turkey';
import grill from '@iconify-icons/mdi/grill';
import grillOutline from '@iconify-icons/mdi/grill-outline';
import noteTextOutline from '@iconify-icons/mdi/note-text-outline';
import packageVariantClosed from '@iconify-icons/mdi/package-variant-closed';
import pigVariant from '@iconify-icons/mdi/pig-variant';
import rabbit from '@iconify-icons/mdi/rabbit';
import rotate360 from '@iconify-icons/mdi/rotate-360';
import sheep from '@iconify-icons/mdi/sheep';
import silverwareForkKnife from '@iconify-icons/mdi/silverware-fork-knife';
import smoke from '@iconify-icons/mdi/smoke';
import snowflake from '@iconify-icons/mdi/snowflake';
import sprayBottle from '@iconify-icons/mdi/spray-bottle';
import squareRounded from '@iconify-icons/mdi/square-rounded';
import thermometer from '@iconify-icons/mdi/thermometer';
import timerSand from '@iconify-icons/mdi/timer-sand';
import waves from '@iconify-icons/mdi/waves';

/** The Material Design Icons that the app draws. The whole set is a 1.3 MB font and 7,400 names. */
const MATERIAL_ICONS = {
  autorenew,
  carrot,
  'chart-bell-curve-cumulative': chartBellCurveCumulative,
  cow,
  fire,
  fish,
  'food-drumstick': foodDrumstick,
  'food-steak': foodSteak,
  'food-turkey': foodTurkey,
  grill,
  'grill-outline': grillOutline,
  'note-text-outline': noteTextOutline,
  'package-variant-closed': packageVariantClosed,
  'pig-variant': pigVariant,
  rabbit,
  'rotate-360': rotate360,
  sheep,
  'silverware-fork-knife': silverwareForkKnife,
  smoke,
  snowflake,
  'spray-bottle': sprayBottle,
  'square-rounded': squareRounded,
  thermometer,
  'timer-sand': timerSand,
  waves,
};

export type MaterialIconName = keyof typeof MATERIAL_ICONS;

/** Each icon's markup is one path in a 24 × 24 box. */
export function getMaterialIconPath(name: MaterialIconName): string {
  return / d="([^"]+)"/.exec(MATERIAL_ICONS[name].body)?.[1] ?? '';
}
