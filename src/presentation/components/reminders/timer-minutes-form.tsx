import type { ReactElement } from 'react';
import * as z from 'zod';

import { TIMER_RANGE_MINUTES } from '@domain/reminders/cook-timer';
import { Button } from '@presentation/components/controls/button';
import { createNumberSchema } from '@presentation/components/forms/field-schemas';
import { TextField } from '@presentation/components/forms/text-field';
import { useForm } from '@presentation/components/forms/use-form';
import { useSheetGuard } from '@presentation/components/overlays/use-sheet-guard';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

export function TimerMinutesForm({
  onSubmit,
}: {
  onSubmit: (minutes: number) => void;
}): ReactElement {
  const { timer } = texts.reminders;
  const unitLabel = texts.common.units.minutes;
  const minutesSchema = createNumberSchema(useFormatters(), {
    range: TIMER_RANGE_MINUTES,
    isInteger: true,
    unitLabel,
  });
  const form = useForm({
    initialValues: { minutes: '' },
    schema: z.object({ minutes: minutesSchema.pipe(z.number(timer.minutesRequired)) }),
    onSubmit: ({ minutes }) => onSubmit(minutes),
  });
  useSheetGuard(form.isDirty);

  return (
    <>
      <TextField
        {...form.bindField('minutes')}
        label={timer.minutes}
        keyboard="integer"
        suffix={unitLabel}
        variant="title"
        autoFocus
        onSubmitEditing={() => void form.submitForm()}
      />
      <Button icon="alarm-outline" label={timer.start} onPress={form.submitForm} />
    </>
  );
}
