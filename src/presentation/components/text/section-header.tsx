import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  detail?: string | undefined;
  /** A control at the end of the rule. */
  children?: ReactNode;
}

export function SectionHeader({ title, detail, children }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="overline" color="textMuted" style={styles.text}>
        {title}
      </Text>
      <View style={styles.rule} />
      {detail !== undefined && (
        <Text variant="caption" weight={600} color="textMuted" style={styles.text}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  text: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
