import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';

import type { CookTiming } from '@domain/cooks/timing-problems';
import type { SimilarityCriteria } from '@domain/planning/similar-cooks';
import { Button } from '@presentation/components/controls/button';
import { DateField } from '@presentation/components/forms/date-field';
import type { Form } from '@presentation/components/forms/use-form';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useNow } from '@presentation/hooks/use-now';
import { texts } from '@presentation/i18n';
import { formatCookDuration } from '@presentation/i18n/format-duration';

import type { CookValues } from '../cook-values';
import { FieldHint } from './field-hint';
import { ServingPlanner } from './serving-planner';

interface TimingFieldsProps {
  form: Form<CookValues>;
  criteria: SimilarityCriteria;
}

/** Says what Save will store, since an empty instant is filled in. */
function getDurationHint({ startAt, endAt }: CookTiming, now: Date): string | null {
  const { withoutStart, untilNow, total } = texts.cookForm.duration;
  if (startAt === null) return withoutStart;
  const endTime = endAt === null ? now.getTime() : Date.parse(endAt);
  const minutes = (endTime - Date.parse(startAt)) / millisecondsInMinute;
  if (minutes < 0) return null;
  return (endAt === null ? untilNow : total)(formatCookDuration(minutes));
}

function getTimingHint(timing: CookTiming, now: Date): string | null {
  if (timing.status === 'completed') return getDurationHint(timing, now);
  const isPast = timing.plannedAt !== null && timing.plannedAt < now.toISOString();
  return timing.status === 'planned' && isPast ? texts.cookForm.plannedAt.isPast : null;
}

/** The date fields that the chosen status calls for. */
export function TimingFields({ form, criteria }: TimingFieldsProps): ReactElement {
  const { openSheet } = useOverlays();
  const now = useNow(millisecondsInMinute);
  const { status, plannedAt, startAt, endAt } = form.values;
  const { cookForm } = texts;

  async function planFromServingTime(): Promise<void> {
    const plannedStart = await openSheet<string>({
      title: cookForm.serving.title,
      renderContent: (closeSheet) => <ServingPlanner criteria={criteria} onConfirm={closeSheet} />,
    });
    if (plannedStart !== undefined) form.setValues({ plannedAt: plannedStart });
  }

  return (
    <>
      {(status === 'planned' || plannedAt !== null) && (
        <DateField
          {...form.bindField('plannedAt')}
          mode="datetime"
          label={cookForm.plannedAt.label}
          isRequired={status === 'planned'}
        />
      )}
      {(status === 'in_progress' || status === 'completed') && (
        <DateField
          {...form.bindField('startAt')}
          mode="datetime"
          label={cookForm.startAt.label}
          suggestedValue={status === 'completed' ? endAt : null}
          {...(status === 'in_progress' && { placeholder: cookForm.startAt.startsNow })}
        />
      )}
      {status === 'completed' && (
        <DateField
          {...form.bindField('endAt')}
          mode="datetime"
          label={cookForm.endAt.label}
          placeholder={cookForm.endAt.endsNow}
          suggestedValue={startAt}
        />
      )}
      <FieldHint text={getTimingHint(form.values, now)} />
      {status === 'planned' && (
        <Button
          variant="secondary"
          icon="restaurant-outline"
          label={cookForm.serving.title}
          onPress={planFromServingTime}
        />
      )}
    </>
  );
}
