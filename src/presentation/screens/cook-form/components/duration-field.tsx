import type { ReactElement } from 'react';

import { FieldFrame } from '@presentation/components/forms/field-frame';
import { TextField } from '@presentation/components/forms/text-field';
import type { Form } from '@presentation/components/forms/use-form';
import { Row } from '@presentation/components/layout/stacks';
import { texts } from '@presentation/i18n';

import type { ServingValues } from '../serving-schema';

interface DurationFieldProps {
  form: Form<ServingValues>;
  name: 'cookTime' | 'restTime';
  label: string;
}

export function DurationField({ form, name, label }: DurationFieldProps): ReactElement {
  const { value, error, onChange } = form.bindField(name);
  return (
    <FieldFrame label={label} error={error}>
      <Row style={{ alignItems: 'flex-start' }}>
        {(['hours', 'minutes'] as const).map((part) => (
          <TextField
            key={part}
            isLabelHidden
            style={{ flex: 1 }}
            label={texts.cookForm.serving[part](label)}
            keyboard="decimal"
            suffix={texts.common.units[part]}
            value={value[part]}
            error={form.getError(`${name}.${part}`)}
            onChange={(text) => onChange({ ...value, [part]: text })}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
