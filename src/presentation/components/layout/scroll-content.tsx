import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { COLUMN_STYLE, GUTTER, SPACING } from '@presentation/theme/metrics';

export const CONTENT_STYLE = {
  ...COLUMN_STYLE,
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: GUTTER,
  paddingBottom: SPACING.xxl,
};

/** The scrolling body of a screen, with its gutters. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[CONTENT_STYLE, contentContainerStyle]}
    />
  );
}
