import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { useColors } from '@presentation/theme/use-theme';

import type { DateTimePickerProps } from './platform-components';

export function IosDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  const colors = useColors();
  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      textColor={colors.text}
      style={{ alignSelf: 'center' }}
    />
  );
}
