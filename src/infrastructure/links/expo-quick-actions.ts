import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { QuickActionName, QuickActions } from '@domain/links/quick-actions';
import { getLauncherModule } from '@modules/emberlog-launcher';

/** SF Symbols, and drawables of `modules/emberlog-launcher`. */
const ICONS: Record<QuickActionName, { ios: string; android: string }> = {
  currentCook: { ios: 'symbol:flame', android: 'quick_action_current_cook' },
  newCook: { ios: 'symbol:plus', android: 'quick_action_new_cook' },
  newRecipe: { ios: 'symbol:book', android: 'quick_action_new_recipe' },
  stats: { ios: 'symbol:chart.bar', android: 'quick_action_stats' },
};

/** An action's id is its URL, which lets the launcher module record it like a link. */
export function createExpoQuickActions(): QuickActions {
  return {
    setActions: (actions) =>
      setItems(
        actions.map(({ name, title, url }) => ({
          id: url,
          title,
          icon: Platform.OS === 'ios' ? ICONS[name].ios : ICONS[name].android,
        })),
      ),

    subscribeToUrls(listener) {
      const subscription = addListener(({ id }) => {
        // The module has recorded this URL too; a later subscriber must not receive it again.
        getLauncherModule().takePendingUrl();
        listener(id);
      });
      return () => subscription.remove();
    },
  };
}
