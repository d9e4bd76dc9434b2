import type { ReactElement } from 'react';
import { View } from 'react-native';

import { INGREDIENT_UNITS } from '@domain/recipes/recipe';
import { IconButton } from '@presentation/components/controls/icon-button';
import { createOptions } from '@presentation/components/controls/option';
import { FieldRow } from '@presentation/components/forms/field-row';
import { PickerField } from '@presentation/components/forms/picker-field';
import { TextField } from '@presentation/components/forms/text-field';
import { getCardStyle } from '@presentation/components/layout/card';
import { Column } from '@presentation/components/layout/stacks';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import type { IngredientValues } from '../recipe-values';

interface IngredientRowProps {
  row: IngredientValues;
  rowNumber: number;
  qtyError: string | undefined;
  nameError: string | undefined;
  autoFocus: boolean;
  onChange: (row: IngredientValues) => void;
  onRemove: (key: string) => void;
}

const UNIT_OPTIONS = createOptions(INGREDIENT_UNITS, texts.recipes.units);

export function IngredientRow({
  row,
  rowNumber,
  qtyError,
  nameError,
  autoFocus,
  onChange,
  onRemove,
}: IngredientRowProps): ReactElement {
  const styles = useStyles();
  const labels = texts.recipes.form;
  return (
    <View style={styles.card}>
      <Column gap="sm" style={styles.fields}>
        <TextField
          isLabelHidden
          label={labels.ingredientName(rowNumber)}
          placeholder={labels.ingredientPlaceholder}
          autoFocus={autoFocus}
          value={row.name}
          error={nameError}
          onChange={(name) => onChange({ ...row, name })}
        />
        <FieldRow>
          <TextField
            isLabelHidden
            label={labels.quantity(rowNumber)}
            placeholder={labels.quantityPlaceholder}
            keyboard="fraction"
            value={row.qty}
            error={qtyError}
            onChange={(qty) => onChange({ ...row, qty })}
          />
          <PickerField
            isLabelHidden
            label={labels.unit(rowNumber)}
            placeholder={labels.unitPlaceholder}
            options={UNIT_OPTIONS}
            value={row.unit}
            onChange={(unit) => onChange({ ...row, unit })}
          />
        </FieldRow>
      </Column>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={labels.removeIngredient(rowNumber)}
        onPress={() => onRemove(row.key)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  fields: { flex: 1 },
}));
