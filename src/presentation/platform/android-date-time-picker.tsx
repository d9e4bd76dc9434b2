import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addMinutes } from 'date-fns/addMinutes';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { Button } from '@presentation/components/controls/button';
import { useApplication } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';

import type { DateTimePickerProps } from './platform-components';

/** The dialogs resolve a repeated hour to its second occurrence, wherever `initialDate` lies. */
function keepUtcOffset(pickedDate: Date, initialDate: Date): Date {
  const initialOffset = initialDate.getTimezoneOffset();
  const shiftedDate = addMinutes(pickedDate, initialOffset - pickedDate.getTimezoneOffset());
  return shiftedDate.getTimezoneOffset() === initialOffset ? shiftedDate : pickedDate;
}

/** A dialog is a separate window, which would stay open after a link has closed the sheet. */
function dismissDialogs(): void {
  // A call is rejected when the activity is gone, and its dialogs are gone with it.
  DateTimePickerAndroid.dismiss('date').catch(() => undefined);
  DateTimePickerAndroid.dismiss('time').catch(() => undefined);
}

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
      onValueChange: (_event, dateTime) => onConfirm(keepUtcOffset(dateTime, date)),
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) =>
        mode === 'date' ? onConfirm(date) : openTimeDialog(keepUtcOffset(date, value)),
    });
  }

  const openInitialDialog = useEffectEvent(openDateDialog);
  useEffect(() => {
    openInitialDialog();
    return dismissDialogs;
  }, []);

  return (
    <Button
      variant="outline"
      icon="calendar-outline"
      label={mode === 'date' ? formatDate(value) : formatFullDateTime(value)}
      onPress={openDateDialog}
    />
  );
}
