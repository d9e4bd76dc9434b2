import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@presentation/components/controls/button';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { COLUMN_STYLE, GUTTER, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

/** One or two buttons of equal width, pinned within reach of the thumb. */
export function Footer({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const styles = useStyles();
  // With large text, a label needs the icon's width to stay on one line.
  const hidesIcons = useIsLargeText() && buttons.length > 1;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.row}>
        {buttons.map((button) => (
          <Button
            key={button.label}
            {...button}
            icon={hidesIcons ? undefined : button.icon}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  row: { ...COLUMN_STYLE, flexDirection: 'row', gap: 10, paddingHorizontal: GUTTER },
  button: { flex: 1 },
}));
