import type { ReactElement } from 'react';
import * as z from 'zod';

import { parseIngredientLine, splitIngredientLines } from '@domain/recipes/parse-ingredient-line';
import type { Ingredient } from '@domain/recipes/recipe';
import { Button } from '@presentation/components/controls/button';
import { TextField } from '@presentation/components/forms/text-field';
import { useForm } from '@presentation/components/forms/use-form';
import { useSheetGuard } from '@presentation/components/overlays/use-sheet-guard';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

interface PasteSheetProps {
  /** The number of ingredients that the recipe can still take. */
  maxCount: number;
  onSubmit: (ingredients: Ingredient[]) => void;
}

export function PasteSheet({ maxCount, onSubmit }: PasteSheetProps): ReactElement {
  const { decimalSeparator } = useFormatters();
  const { paste } = texts.recipes;
  const linesSchema = z
    .array(z.string())
    .min(1, paste.empty)
    .max(maxCount, paste.tooMany(maxCount));
  const form = useForm({
    initialValues: { lines: '' },
    schema: z.object({ lines: z.string().transform(splitIngredientLines).pipe(linesSchema) }),
    onSubmit: ({ lines }) =>
      onSubmit(lines.map((line) => parseIngredientLine(line, decimalSeparator))),
  });
  useSheetGuard(form.isDirty);

  return (
    <>
      <TextField
        multiline
        autoFocus
        label={paste.label}
        placeholder={paste.placeholder}
        {...form.bindField('lines')}
      />
      <Button
        label={paste.submit(splitIngredientLines(form.values.lines).length)}
        onPress={form.submitForm}
      />
    </>
  );
}
