import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { Button, type ButtonProps } from '@presentation/components/controls/button';
import { Text } from '@presentation/components/text/text';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Fills a larger disc in place of `icon`. */
  illustration?: ReactNode;
  action?: ButtonProps | undefined;
}

/** An empty, no-match, not-found or error state. Put it inside `ScrollContent`. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, icon === undefined ? styles.illustrationDisc : styles.iconDisc]}>
        {icon === undefined ? illustration : <Icon name={icon} size={44} color="primary" />}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action !== undefined && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.page,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
  },
  iconDisc: { width: 104, height: 104, backgroundColor: colors.primaryTint },
  illustrationDisc: { width: 184, height: 184, backgroundColor: colors.illustrationTint },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.section },
}));
