import type { ReactElement } from 'react';

import type { EntryFields } from '@application/timeline/timeline-operations';
import type { Cook } from '@domain/cooks/cook';
import type { EntryKind, TimelineEntry } from '@domain/timeline/timeline-entry';
import { Button } from '@presentation/components/controls/button';
import { DateField } from '@presentation/components/forms/date-field';
import { FieldRow } from '@presentation/components/forms/field-row';
import { TextField } from '@presentation/components/forms/text-field';
import { useForm } from '@presentation/components/forms/use-form';
import { useSheetGuard } from '@presentation/components/overlays/use-sheet-guard';
import { useApplication } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useIsNarrow } from '@presentation/hooks/use-is-narrow';
import { texts } from '@presentation/i18n';

import { createEntrySchema, getEntryValues } from './entry-form-schema';

interface EntryFormProps {
  cook: Cook;
  kind: EntryKind;
  /** The entry to edit. Without it, the form adds one. */
  entry?: TimelineEntry;
  /** `onSave` and `onDelete` resolve to `false` when the write failed; the form then stays open. */
  onSave: (fields: Partial<EntryFields>) => Promise<boolean>;
  onDelete?: () => Promise<boolean>;
  onClose: () => void;
}

export function EntryForm({
  cook,
  kind,
  entry,
  onSave,
  onDelete,
  onClose,
}: EntryFormProps): ReactElement {
  const { clock } = useApplication().services;
  const formatters = useFormatters();
  const { entryForm, figures, timeline } = texts.cookDetail;
  const isNarrow = useIsNarrow();
  const isNew = entry === undefined;
  const isTimeRequired = !isNew || cook.status !== 'in_progress';
  const initialValues = getEntryValues(entry, formatters);

  async function closeAfterWrite(write: Promise<boolean>): Promise<void> {
    if (await write) onClose();
  }

  const form = useForm({
    initialValues,
    schema: createEntrySchema({ kind, initialValues, isTimeRequired, formatters, clock }),
    onSubmit: (fields) => closeAfterWrite(onSave(fields)),
  });
  useSheetGuard(form.isDirty);

  const temperatureProps = {
    variant: isNarrow ? 'screenTitle' : 'timer',
    keyboard: 'signed',
    suffix: formatters.temperatureSymbol,
    onSubmitEditing: () => void form.submitForm(),
  } as const;

  return (
    <>
      {kind === 'reading' && (
        <FieldRow>
          <TextField
            label={figures.meat}
            autoFocus={isNew}
            {...temperatureProps}
            {...form.bindField('meatTempC')}
          />
          <TextField label={figures.pit} {...temperatureProps} {...form.bindField('pitTempC')} />
        </FieldRow>
      )}
      {kind === 'note' && (
        <TextField
          label={timeline.kinds.note}
          placeholder={entryForm.notePlaceholder}
          autoFocus={isNew}
          multiline
          {...form.bindField('text')}
        />
      )}
      {kind !== 'note' && (kind !== 'reading' || initialValues.text !== '') && (
        <TextField
          label={entryForm.details}
          placeholder={texts.common.optional}
          {...form.bindField('text')}
        />
      )}
      <DateField
        label={entryForm.time}
        mode="datetime"
        placeholder={isTimeRequired ? texts.common.fields.chooseDateTime : texts.common.fields.now}
        suggestedValue={cook.endAt}
        isRequired={isTimeRequired}
        {...form.bindField('occurredAt')}
      />
      <Button label={texts.common.save} onPress={form.submitForm} />
      {onDelete !== undefined && (
        <Button
          variant="danger"
          label={entryForm.delete}
          onPress={() => closeAfterWrite(onDelete())}
        />
      )}
    </>
  );
}
