import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '@presentation/theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Column({ gap = 'md', style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[{ gap: SPACING[gap] }, style]} />;
}

/** Centers its children vertically. */
export function Row({
  gap = 'sm',
  isWrapping = false,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  return (
    <View
      {...props}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap, gap: SPACING[gap] }, style]}
    />
  );
}
