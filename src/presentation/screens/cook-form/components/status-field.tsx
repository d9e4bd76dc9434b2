import type { ReactElement } from 'react';

import { COOK_STATUSES, type CookStatus } from '@domain/cooks/cook';
import { createOptions } from '@presentation/components/controls/option';
import { SegmentedControl } from '@presentation/components/controls/segmented-control';
import { FieldFrame } from '@presentation/components/forms/field-frame';
import { texts } from '@presentation/i18n';

const STATUS_OPTIONS = createOptions(COOK_STATUSES, texts.cooks.statuses);

interface StatusFieldProps {
  value: CookStatus | null;
  error: string | undefined;
  onChange: (status: CookStatus) => void;
}

export function StatusField({ value, error, onChange }: StatusFieldProps): ReactElement {
  const { label } = texts.cookForm.status;
  return (
    <FieldFrame label={label} error={error}>
      <SegmentedControl
        label={label}
        options={STATUS_OPTIONS}
        value={value}
        onChange={onChange}
        hasError={error !== undefined}
      />
    </FieldFrame>
  );
}
