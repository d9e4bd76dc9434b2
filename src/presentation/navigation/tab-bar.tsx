import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { Pressable } from '@presentation/components/controls/pressable';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { COLUMN_STYLE, CONTROL_SIZES, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import type { TabParams } from './routes';

const TABS: { name: keyof TabParams; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Cooks', icon: 'flame-outline', selectedIcon: 'flame' },
  { name: 'Grills', icon: { material: 'grill-outline' }, selectedIcon: { material: 'grill' } },
  { name: 'Recipes', icon: 'book-outline', selectedIcon: 'book' },
  { name: 'Stats', icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
  { name: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

/** iOS's inset has room above the home indicator. Android's three buttons fill theirs. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : SPACING.sm;

// VoiceOver announces tabs only inside a "tabbar", a role that crashes Android.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(name: keyof TabParams): void {
    const target = state.routes.find((route) => route.name === name)?.key ?? name;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, SPACING.xs) }]}
    >
      <View accessibilityRole={TAB_LIST_ROLE} style={styles.tabs}>
        {TABS.map(({ name, icon, selectedIcon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Pressable
              key={name}
              role="tab"
              label={texts.common.tabs[name]}
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              </View>
              <Text variant="caption" weight={isSelected ? 700 : 500} color={color} maxScale={1.1}>
                {texts.common.tabs[name]}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  icon: { height: 27, justifyContent: 'center' },
  tabs: { ...COLUMN_STYLE, flexDirection: 'row' },
  tab: { flex: 1, minHeight: CONTROL_SIZES.button, alignItems: 'center', paddingTop: SPACING.sm },
}));
