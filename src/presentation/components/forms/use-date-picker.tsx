import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';

import { Button } from '@presentation/components/controls/button';
import { Row } from '@presentation/components/layout/stacks';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { usePlatformComponents } from '@presentation/hooks/use-platform-components';
import { texts } from '@presentation/i18n';
import type { DateTimePickerProps } from '@presentation/platform/platform-components';

interface DateRequest {
  title: string;
  mode: DateTimePickerProps['mode'];
  /** Where the picker starts. The default is now. */
  initialValue?: Date | undefined;
}

/** Works on the epoch time: a local setter moves an instant inside a repeated hour. */
function truncateToMinute(date: Date): Date {
  return new Date(date.getTime() - (date.getTime() % millisecondsInMinute));
}

function DatePickerContent({
  mode,
  initialValue,
  onConfirm,
}: Pick<DateTimePickerProps, 'mode' | 'onConfirm'> & { initialValue: Date }): ReactElement {
  const { DateTimePicker } = usePlatformComponents();
  const { clock } = useApplication().services;
  const [value, setValue] = useState(initialValue);

  function confirmValue(date: Date): void {
    const minute = truncateToMinute(date);
    const isUnchanged = minute.getTime() === truncateToMinute(initialValue).getTime();
    onConfirm(isUnchanged ? initialValue : minute);
  }

  return (
    <>
      <DateTimePicker mode={mode} value={value} onChange={setValue} onConfirm={confirmValue} />
      <Row>
        <Button
          variant="secondary"
          label={mode === 'date' ? texts.common.fields.today : texts.common.fields.now}
          onPress={() => onConfirm(clock.getNow())}
          style={{ flex: 1 }}
        />
        <Button label={texts.common.done} onPress={() => confirmValue(value)} style={{ flex: 2 }} />
      </Row>
    </>
  );
}

/** Returns a function that asks for a date in a sheet, and resolves to `undefined` on dismissal. */
export function useDatePicker(): (request: DateRequest) => Promise<Date | undefined> {
  const { openSheet } = useOverlays();
  const { clock } = useApplication().services;
  return ({ title, mode, initialValue }) =>
    openSheet<Date>({
      title,
      renderContent: (closeSheet) => (
        <DatePickerContent
          mode={mode}
          initialValue={initialValue ?? clock.getNow()}
          onConfirm={closeSheet}
        />
      ),
    });
}
