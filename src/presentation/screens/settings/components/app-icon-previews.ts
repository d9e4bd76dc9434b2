import charcoal from '@assets/icons/charcoal/preview.png';
import ember from '@assets/icons/ember/preview.png';
import italy from '@assets/icons/italy/preview.png';
import midnight from '@assets/icons/midnight/preview.png';
import paper from '@assets/icons/paper/preview.png';
import pride from '@assets/icons/pride/preview.png';
import sage from '@assets/icons/sage/preview.png';
import smoke from '@assets/icons/smoke/preview.png';
import sunset from '@assets/icons/sunset/preview.png';
import usa from '@assets/icons/usa/preview.png';
import type { AppIconId } from '@domain/icons/app-icon';

export const APP_ICON_PREVIEWS: Record<AppIconId, number> = {
  ember,
  charcoal,
  smoke,
  sage,
  sunset,
  paper,
  midnight,
  pride,
  italy,
  usa,
};
