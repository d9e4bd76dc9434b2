import { Image } from 'expo-image';
import { type ReactElement, useEffect } from 'react';
import { Platform, View } from 'react-native';

import { changeAppIcon, refreshAppIconSetting } from '@application/icons/app-icon-operations';
import { APP_ICON_IDS, type AppIconId } from '@domain/icons/app-icon';
import { Pressable } from '@presentation/components/controls/pressable';
import { Card } from '@presentation/components/layout/card';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Text } from '@presentation/components/text/text';
import { useApplication, useSettings } from '@presentation/hooks/use-application';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { APP_ICON_PREVIEWS } from './app-icon-previews';

const ERROR_MESSAGES = {
  change_failed: texts.launcher.iconChangeFailed,
  write_failed: texts.common.saveFailed,
};

export function AppIconSection(): ReactElement {
  const styles = useStyles();
  const application = useApplication();
  const { confirmAction, showToast } = useOverlays();
  const selectedIconId = useSettings((settings) => settings.iconId);
  const cellWidth = useIsLargeText() ? '33.3%' : '20%';

  useEffect(() => void refreshAppIconSetting(application), [application]);

  async function chooseIcon(iconId: AppIconId): Promise<void> {
    if (iconId === selectedIconId) return;
    // Android 10 and later close an app when the launcher alias that started it is disabled.
    if (Platform.OS === 'android' && !(await confirmAction(texts.launcher.iconRestart))) return;
    application.services.haptics.playSelection();
    const result = await changeAppIcon(application, iconId, texts.launcher.quickActions);
    if (!result.ok) showToast({ message: ERROR_MESSAGES[result.error], tone: 'error' });
  }

  return (
    <>
      <SectionHeader title={texts.launcher.appIcon} />
      <Card role="radiogroup" aria-label={texts.launcher.appIcon} style={styles.grid}>
        {APP_ICON_IDS.map((iconId) => {
          const isSelected = iconId === selectedIconId;
          return (
            <Pressable
              key={iconId}
              role="radio"
              label={texts.launcher.iconNames[iconId]}
              aria-checked={isSelected}
              feedback="scale"
              onPress={() => void chooseIcon(iconId)}
              style={[styles.cell, { width: cellWidth }]}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <Image
                  source={APP_ICON_PREVIEWS[iconId]}
                  accessibilityLabel=""
                  style={styles.image}
                />
              </View>
              <Text
                variant="overline"
                weight={isSelected ? 700 : 600}
                color={isSelected ? 'primary' : 'text'}
                maxScale={1.7}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.name}
              >
                {texts.launcher.iconNames[iconId]}
              </Text>
            </Pressable>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.sm,
    padding: SPACING.sm,
  },
  cell: { alignItems: 'center', gap: 2 },
  ring: {
    width: '100%',
    maxWidth: 64,
    // Yoga derives the height from the width before it applies maxWidth.
    maxHeight: 64,
    aspectRatio: 1,
    padding: 2,
    borderRadius: 18,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  image: { flex: 1, borderRadius: 14, borderWidth: 1, borderColor: colors.border },
  name: { letterSpacing: 0, textTransform: 'none' },
}));
