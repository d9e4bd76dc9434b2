import { type ReactElement, useState } from 'react';

import { type Ingredient, MAX_INGREDIENT_COUNT } from '@domain/recipes/recipe';
import { Button } from '@presentation/components/controls/button';
import type { Form } from '@presentation/components/forms/use-form';
import { Column } from '@presentation/components/layout/stacks';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { SectionHeader } from '@presentation/components/text/section-header';
import { useApplication } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import {
  BLANK_INGREDIENT,
  getIngredientValues,
  type IngredientValues,
  isBlankIngredient,
  type RecipeValues,
} from '../recipe-values';
import { IngredientRow } from './ingredient-row';
import { PasteSheet } from './paste-sheet';

export function IngredientFields({ form }: { form: Form<RecipeValues> }): ReactElement {
  const { idGenerator } = useApplication().services;
  const { decimalSeparator } = useFormatters();
  const { openSheet, showToast } = useOverlays();
  const [addedKey, setAddedKey] = useState<string>();
  const { setValues } = form;
  const rows = form.values.ingredients;
  const filledRows = rows.filter((row) => !isBlankIngredient(row));
  const { paste, form: labels } = texts.recipes;

  function createRow(ingredient: Ingredient): IngredientValues {
    return getIngredientValues(idGenerator.createId(), ingredient, decimalSeparator);
  }

  function addRow(): void {
    if (rows.length >= MAX_INGREDIENT_COUNT) {
      showToast({ message: labels.ingredientLimit(MAX_INGREDIENT_COUNT), tone: 'info' });
      return;
    }
    const row = createRow(BLANK_INGREDIENT);
    setAddedKey(row.key);
    setValues({ ingredients: [...rows, row] });
  }

  function replaceRow(changedRow: IngredientValues): void {
    setValues(({ ingredients }) => ({
      ingredients: ingredients.map((row) => (row.key === changedRow.key ? changedRow : row)),
    }));
  }

  function removeRow(key: string): void {
    setValues(({ ingredients }) => ({ ingredients: ingredients.filter((row) => row.key !== key) }));
  }

  async function pasteRows(): Promise<void> {
    const ingredients = await openSheet<Ingredient[]>({
      title: paste.title,
      message: paste.message,
      renderContent: (closeSheet) => (
        <PasteSheet maxCount={MAX_INGREDIENT_COUNT - filledRows.length} onSubmit={closeSheet} />
      ),
    });
    if (ingredients !== undefined)
      setValues({ ingredients: [...filledRows, ...ingredients.map(createRow)] });
  }

  return (
    <>
      <SectionHeader
        title={texts.recipes.ingredients}
        detail={filledRows.length === 0 ? texts.common.optional : String(filledRows.length)}
      />
      <Column gap="sm">
        {rows.map((row, index) => (
          <IngredientRow
            key={row.key}
            row={row}
            rowNumber={index + 1}
            qtyError={form.getError(`ingredients.${index}.qty`)}
            nameError={form.getError(`ingredients.${index}.name`)}
            autoFocus={row.key === addedKey}
            onChange={replaceRow}
            onRemove={removeRow}
          />
        ))}
        <Button variant="secondary" icon="add" label={labels.addIngredient} onPress={addRow} />
        <Button
          variant="outline"
          icon="clipboard-outline"
          label={paste.title}
          onPress={pasteRows}
        />
      </Column>
    </>
  );
}
