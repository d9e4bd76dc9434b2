import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View, type ViewStyle } from 'react-native';

import { IconButton } from '@presentation/components/controls/icon-button';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import type { Colors } from '@presentation/theme/colors';
import { COLUMN_STYLE, CONTROL_SIZES, GUTTER, RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

export function getSheetSurfaceStyle(colors: Colors): ViewStyle {
  return {
    ...COLUMN_STYLE,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  };
}

interface SheetHeaderProps {
  title: string;
  onClose: (() => unknown) | undefined;
}

/** Tells a screen reader that the sheet has opened. */
export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  const titleRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    // VoiceOver needs its focus moved. TalkBack moves its own once the screen behind is hidden.
    if (Platform.OS === 'ios' && titleRef.current !== null) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    } else {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title]);

  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <View style={styles.row}>
        <View ref={titleRef} accessible role="heading" style={styles.title}>
          <Text variant="heading" numberOfLines={3}>
            {title}
          </Text>
        </View>
        {onClose !== undefined && (
          <IconButton variant="plain" icon="close" label={texts.common.close} onPress={onClose} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  grabber: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBorder,
    opacity: 0.5,
  },
  row: {
    minHeight: CONTROL_SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
}));
