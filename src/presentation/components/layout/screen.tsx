import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@presentation/components/controls/icon-button';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';
import { COLUMN_STYLE, CONTROL_SIZES, GUTTER, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

interface ScreenProps {
  title?: string | undefined;
  /** A tab has no leading button, and a large title. */
  leadingButton?: 'back' | 'close';
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;

export function Screen({ title, leadingButton, actions, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        {leadingButton !== undefined && (
          <IconButton
            icon={LEADING_ICONS[leadingButton]}
            label={texts.common[leadingButton]}
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.title}>
          {title !== undefined && (
            <Text
              role="heading"
              variant={leadingButton === undefined ? 'screenTitle' : 'cardTitle'}
              maxScale={1.3}
              numberOfLines={1}
            >
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    ...COLUMN_STYLE,
    minHeight: CONTROL_SIZES.touchTarget + 2 * SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
}));
