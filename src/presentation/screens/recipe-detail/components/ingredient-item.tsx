import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatQuantity, scaleQuantity } from '@domain/recipes/format-quantity';
import type { Ingredient, IngredientUnit } from '@domain/recipes/recipe';
import type { DecimalSeparator } from '@domain/units/parse-decimal';
import { Icon } from '@presentation/components/art/icon';
import { Pressable } from '@presentation/components/controls/pressable';
import { getCardStyle } from '@presentation/components/layout/card';
import { Row } from '@presentation/components/layout/stacks';
import { Text } from '@presentation/components/text/text';
import { useApplication } from '@presentation/hooks/use-application';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import { CONTROL_SIZES, RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

interface IngredientItemProps {
  ingredient: Ingredient;
  scaleFactor: number;
}

const PLURAL_UNIT_LABELS: Record<IngredientUnit, string> = {
  ...texts.recipes.units,
  ...texts.recipes.pluralUnits,
};

/** Returns "1½ cups", "2", "to taste" or an empty string. */
function getAmountText(
  { qty, unit }: Ingredient,
  scaleFactor: number,
  decimalSeparator: DecimalSeparator,
): string {
  if (qty === null) return unit === null ? '' : texts.recipes.units[unit];
  const quantity = scaleQuantity(qty, unit, scaleFactor);
  const quantityText = formatQuantity(quantity, unit, decimalSeparator);
  const unitLabels = quantity > 1 ? PLURAL_UNIT_LABELS : texts.recipes.units;
  return unit === null ? quantityText : `${quantityText} ${unitLabels[unit]}`;
}

export function IngredientItem({ ingredient, scaleFactor }: IngredientItemProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useApplication().services;
  const { decimalSeparator } = useFormatters();
  const isLargeText = useIsLargeText();
  const [isChecked, setIsChecked] = useState(false);
  const amountText = getAmountText(ingredient, scaleFactor, decimalSeparator);

  function toggleChecked(): void {
    haptics.playSelection();
    setIsChecked(!isChecked);
  }

  return (
    <Pressable
      role="checkbox"
      label={amountText === '' ? ingredient.name : `${ingredient.name}, ${amountText}`}
      aria-checked={isChecked}
      onPress={toggleChecked}
      style={styles.item}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size={17} color="onPrimary" />}
      </View>
      <Row style={[styles.content, isLargeText && styles.stackedContent]}>
        <Text
          color={isChecked ? 'textMuted' : 'text'}
          style={[styles.name, isChecked && styles.checkedName]}
        >
          {ingredient.name}
        </Text>
        {amountText !== '' && (
          <View style={styles.amount}>
            <Text weight={700} color="primary">
              {amountText}
            </Text>
          </View>
        )}
      </Row>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: {
    ...getCardStyle(colors),
    minHeight: CONTROL_SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  content: { flex: 1, justifyContent: 'space-between' },
  stackedContent: { flexDirection: 'column', alignItems: 'flex-start' },
  name: { flexShrink: 1 },
  // Larger than a Tag, in which a fraction's digits are too small to read at the grill.
  amount: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
    backgroundColor: colors.primaryTint,
  },
  checkedName: { textDecorationLine: 'line-through' },
}));
