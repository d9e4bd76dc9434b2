import type { ReactElement } from 'react';

import { FieldRow } from '@presentation/components/forms/field-row';
import { TextField } from '@presentation/components/forms/text-field';
import type { Form } from '@presentation/components/forms/use-form';
import { SectionHeader } from '@presentation/components/text/section-header';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import type { CookValues } from '../cook-values';

export function TemperatureFields({ form }: { form: Form<CookValues> }): ReactElement {
  const { title, target, reached, ambient } = texts.cookForm.temperatures;
  const inputProps = { keyboard: 'signed', suffix: useFormatters().temperatureSymbol } as const;

  return (
    <>
      <SectionHeader title={title} detail={texts.common.optional} />
      <FieldRow>
        <TextField {...form.bindField('targetTempC')} {...inputProps} label={target} />
        <TextField {...form.bindField('reachedTempC')} {...inputProps} label={reached} />
        <TextField {...form.bindField('ambientTempC')} {...inputProps} label={ambient} />
      </FieldRow>
    </>
  );
}
