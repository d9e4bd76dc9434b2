import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { Button } from '@presentation/components/controls/button';
import { useApplication } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';

import type { DateTimePickerProps } from './platform-components';

/** Android has no combined picker, so the date dialog leads to the time dialog. */
export function AndroidDateTimePicker({
  mode,
  value,
  onChange,
  onConfirm,
}: DateTimePickerProps): ReactElement {
  const { localeProvider } = useApplication().services;
  const { formatDate, formatFullDateTime } = useFormatters();

  function openTimeDialog(date: Date): void {
    onChange(date);
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: localeProvider.getLocale().uses24HourClock ?? false,
      onValueChange: (_event, dateTime) => onConfirm(dateTime),
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
    });
  }

  const openInitialDialog = useEffectEvent(openDateDialog);
  useEffect(() => openInitialDialog(), []);

  return (
    <Button
      variant="outline"
      icon="calendar-outline"
      label={mode === 'date' ? formatDate(value) : formatFullDateTime(value)}
      onPress={openDateDialog}
    />
  );
}
