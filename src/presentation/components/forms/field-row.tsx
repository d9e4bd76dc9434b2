import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { SPACING } from '@presentation/theme/metrics';

/** Short fields side by side, or one below the other when text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  if (useIsLargeText()) return <View style={{ gap: SPACING.md }}>{children}</View>;
  return (
    <View style={{ flexDirection: 'row', gap: SPACING.sm }}>
      {Children.map(children, (child) => (
        <View style={{ flex: 1 }}>{child}</View>
      ))}
    </View>
  );
}
