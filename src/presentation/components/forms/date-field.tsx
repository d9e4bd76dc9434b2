import type { ReactElement } from 'react';

import { formatCalendarDate, parseCalendarDate } from '@domain/units/calendar-date';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import { FieldFrame, type FieldProps } from './field-frame';
import { SelectBox } from './select-box';
import { useDatePicker } from './use-date-picker';

interface DateFieldProps extends FieldProps {
  /** `value` is `YYYY-MM-DD` for "date", and an ISO instant for "datetime". */
  mode: 'date' | 'datetime';
  value: string | null;
  onChange: (value: string | null) => void;
  placeholder?: string;
  /** Where the picker starts while `value` is empty. The default is now. */
  suggestedValue?: string | null;
  /** A required value has no clear button. */
  isRequired?: boolean;
}

const MODES = {
  date: {
    parseValue: parseCalendarDate,
    formatValue: formatCalendarDate,
    placeholder: texts.common.fields.chooseDate,
  },
  datetime: {
    parseValue: (value: string) => new Date(value),
    formatValue: (date: Date) => date.toISOString(),
    placeholder: texts.common.fields.chooseDateTime,
  },
};

export function DateField({
  mode,
  value,
  onChange,
  placeholder,
  suggestedValue = null,
  isRequired = false,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const pickDate = useDatePicker();
  const { formatDate, formatFullDateTime } = useFormatters();
  const { parseValue, formatValue } = MODES[mode];
  const formatText = mode === 'date' ? formatDate : formatFullDateTime;

  async function chooseDate(): Promise<void> {
    const startValue = value ?? suggestedValue;
    const initialValue = startValue === null ? undefined : parseValue(startValue);
    const date = await pickDate({ title: fieldProps.label, mode, initialValue });
    if (date !== undefined) onChange(formatValue(date));
  }

  return (
    <FieldFrame {...fieldProps}>
      <SelectBox
        label={fieldProps.label}
        valueText={value === null ? undefined : formatText(parseValue(value))}
        placeholder={placeholder ?? MODES[mode].placeholder}
        icon="calendar-outline"
        hasError={fieldProps.error !== undefined}
        onPress={() => void chooseDate()}
        onClear={isRequired ? undefined : () => onChange(null)}
      />
    </FieldFrame>
  );
}
