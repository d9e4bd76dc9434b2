import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { SERVINGS_RANGE } from '@domain/recipes/recipe';
import { IconButton } from '@presentation/components/controls/icon-button';
import { getCardStyle } from '@presentation/components/layout/card';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { RADII } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

interface ServingCountStepperProps {
  servings: number;
  onChange: (servings: number) => void;
}

export function ServingCountStepper({
  servings,
  onChange,
}: ServingCountStepperProps): ReactElement {
  const styles = useStyles();

  function changeServings(nextServings: number): void {
    onChange(nextServings);
    AccessibilityInfo.announceForAccessibility(texts.recipes.servingCount(nextServings));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="accent"
        icon="remove"
        label={texts.recipes.detail.fewerServings}
        isDisabled={servings <= SERVINGS_RANGE.min}
        onPress={() => changeServings(servings - 1)}
      />
      <Text variant="label" align="center" maxScale={1.5} style={styles.count}>
        {texts.recipes.servingCount(servings)}
      </Text>
      <IconButton
        variant="accent"
        icon="add"
        label={texts.recipes.detail.moreServings}
        isDisabled={servings >= SERVINGS_RANGE.max}
        onPress={() => changeServings(servings + 1)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
  },
  // Keeps the buttons under the thumb as the count changes.
  count: { minWidth: 76, fontVariant: ['tabular-nums'] },
}));
