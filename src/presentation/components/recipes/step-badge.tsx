import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@presentation/components/text/text';
import { RADII } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

export function StepBadge({ stepNumber }: { stepNumber: number }): ReactElement {
  return (
    <View aria-hidden style={useStyles().badge}>
      <Text variant="label" color="onPrimary" maxScale={1.3}>
        {stepNumber}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
