import type { ReactElement } from 'react';

import { createServingPlan } from '@domain/planning/serving-plan';
import type { SimilarityCriteria } from '@domain/planning/similar-cooks';
import { Button } from '@presentation/components/controls/button';
import { DateField } from '@presentation/components/forms/date-field';
import { useForm } from '@presentation/components/forms/use-form';
import { useSheetGuard } from '@presentation/components/overlays/use-sheet-guard';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import { createDurationValue, createServingSchema, EMPTY_SERVING_VALUES } from '../serving-schema';
import { CookTimeSuggestions } from './cook-time-suggestions';
import { DurationField } from './duration-field';
import { ServingSchedule } from './serving-schedule';

interface ServingPlannerProps {
  criteria: SimilarityCriteria;
  onConfirm: (startAt: string) => void;
}

/** The content of the "Plan from serving time" sheet. */
export function ServingPlanner({ criteria, onConfirm }: ServingPlannerProps): ReactElement {
  const schema = createServingSchema(useFormatters());
  const form = useForm({
    initialValues: EMPTY_SERVING_VALUES,
    schema,
    onSubmit: (request) => onConfirm(createServingPlan(request).startAt),
  });
  useSheetGuard(form.isDirty);
  const validRequest = schema.safeParse(form.values).data;
  const { serveAt, cookTime, restTime, confirm } = texts.cookForm.serving;

  return (
    <>
      <DateField
        {...form.bindField('serveAt')}
        isRequired
        mode="datetime"
        label={serveAt.label}
        placeholder={serveAt.placeholder}
      />
      <DurationField form={form} name="restTime" label={restTime} />
      <DurationField form={form} name="cookTime" label={cookTime.label} />
      <CookTimeSuggestions
        criteria={criteria}
        onSelect={(minutes) => form.setValues({ cookTime: createDurationValue(minutes) })}
      />
      {validRequest !== undefined && <ServingSchedule request={validRequest} />}
      <Button label={confirm} onPress={form.submitForm} />
    </>
  );
}
