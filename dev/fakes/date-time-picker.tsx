import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { parseCalendarDate } from '@domain/units/calendar-date';
import type { DateTimePickerProps } from '@presentation/platform/platform-components';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { FONT_FAMILIES } from '@presentation/theme/typography';
import { useColors } from '@presentation/theme/use-theme';

export function PreviewDateTimePicker({
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const isDate = mode === 'date';

  return (
    <input
      aria-label={isDate ? 'Date' : 'Date and time'}
      type={isDate ? 'date' : 'datetime-local'}
      defaultValue={format(value, isDate ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => {
        const date = isDate ? parseCalendarDate(target.value) : new Date(target.value);
        if (!Number.isNaN(date.getTime())) onChange(date);
      }}
      style={{
        padding: SPACING.lg,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: RADII.field,
        background: colors.surface,
        color: colors.text,
        font: `20px ${FONT_FAMILIES[600]}`,
      }}
    />
  );
}
