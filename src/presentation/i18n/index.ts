import { backup } from './texts/backup';
import { common } from './texts/common';
import { cookDetail } from './texts/cook-detail';
import { cookForm } from './texts/cook-form';
import { cooks } from './texts/cooks';
import { grills } from './texts/grills';
import { launcher } from './texts/launcher';
import { photos } from './texts/photos';
import { recipes } from './texts/recipes';
import { reminders } from './texts/reminders';
import { settings } from './texts/settings';
import { share } from './texts/share';
import { stats } from './texts/stats';
import { sync } from './texts/sync';
import { tour } from './texts/tour';
import { widgets } from './texts/widgets';

/** Every text that users see, by subject. */
export const texts = {
  backup,
  common,
  cookDetail,
  cookForm,
  cooks,
  grills,
  launcher,
  photos,
  recipes,
  reminders,
  settings,
  share,
  stats,
  sync,
  tour,
  widgets,
};
