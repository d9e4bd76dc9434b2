import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { Pressable } from '@presentation/components/controls/pressable';
import { Text } from '@presentation/components/text/text';
import type { ColorName } from '@presentation/theme/colors';
import { CONTROL_SIZES, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { getCardStyle } from './card';

/** A card of `GroupRow`s. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

interface GroupRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  subtitle?: string | undefined;
  /** Makes the whole row a button, with a chevron unless it has `children`. */
  onPress?: (() => unknown) | undefined;
  /** A control or a value at the end of the row. */
  children?: ReactNode;
}

export function GroupRow({
  icon,
  iconColor = 'primary',
  title,
  subtitle,
  onPress,
  children,
}: GroupRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={22} color={iconColor} />
      <View style={styles.texts}>
        <Text weight={600}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{content}</View>;

  return (
    <Pressable
      role="button"
      label={title}
      accessibilityHint={subtitle}
      onPress={() => void onPress()}
      style={styles.row}
    >
      {content}
      {children === undefined && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { ...getCardStyle(colors), overflow: 'hidden' },
  // Moves the first row's divider outside the card.
  rows: { marginTop: -1 },
  row: {
    minHeight: CONTROL_SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1 },
}));
