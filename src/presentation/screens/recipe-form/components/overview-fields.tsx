import type { ReactElement } from 'react';

import { TECHNIQUES } from '@domain/cooks/cook';
import { createOptions } from '@presentation/components/controls/option';
import { FieldRow } from '@presentation/components/forms/field-row';
import { PickerField } from '@presentation/components/forms/picker-field';
import { TextField } from '@presentation/components/forms/text-field';
import type { Form } from '@presentation/components/forms/use-form';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import type { RecipeValues } from '../recipe-values';

const TECHNIQUE_OPTIONS = createOptions(TECHNIQUES, texts.cooks.techniques);

export function OverviewFields({ form }: { form: Form<RecipeValues> }): ReactElement {
  const { temperatureSymbol } = useFormatters();
  const labels = texts.recipes.form;
  const { minutes } = texts.common.units;

  return (
    <>
      <TextField
        label={labels.name}
        placeholder={labels.namePlaceholder}
        {...form.bindField('name')}
      />
      <TextField
        multiline
        label={labels.summary}
        placeholder={labels.summaryPlaceholder}
        {...form.bindField('summary')}
      />
      <PickerField
        label={labels.technique}
        placeholder={labels.techniquePlaceholder}
        options={TECHNIQUE_OPTIONS}
        {...form.bindField('technique')}
      />
      <FieldRow>
        <TextField
          label={labels.prepTime}
          keyboard="integer"
          suffix={minutes}
          {...form.bindField('prepMin')}
        />
        <TextField
          label={labels.cookTime}
          keyboard="integer"
          suffix={minutes}
          {...form.bindField('cookMin')}
        />
      </FieldRow>
      <FieldRow>
        <TextField label={labels.servings} keyboard="integer" {...form.bindField('servings')} />
        <TextField
          label={labels.targetCore}
          keyboard="decimal"
          suffix={temperatureSymbol}
          {...form.bindField('targetCoreTempC')}
        />
      </FieldRow>
    </>
  );
}
