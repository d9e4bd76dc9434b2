import { usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

import { getChangedValues } from './changed-values';
import type { PhotoFieldValue } from './photo-field';
import { type Form, type FormOptions, useForm } from './use-form';

/** JSON values, so that they can be stored as a draft. */
interface RecordValues {
  /** The id of the record that is being edited, or a new one. Saving twice writes one record. */
  id: string;
  /** The draft store deletes the files of `newPhotos` when the form closes without saving them. */
  photos?: PhotoFieldValue;
}

interface RecordFormOptions<Values, Fields> extends Pick<FormOptions<Values, Fields>, 'schema'> {
  /** Called once. */
  getInitialValues: () => Values;
  /** Resolves to whether the record was stored. `changedValues` is what the user changed. */
  saveRecord: (fields: Fields, changedValues: Partial<Values>) => Promise<boolean>;
  /** Runs in place of going back, once the record is stored. */
  onSaved?: (values: Values) => void;
}

export interface RecordForm<Values> extends Form<Values> {
  /** Leaves without asking, such as after deleting the record. */
  closeForm: () => void;
}

/** The form of a screen: keeps a draft, asks before discarding changes and closes after saving. */
export function useRecordForm<Values extends RecordValues, Fields>({
  getInitialValues,
  schema,
  saveRecord,
  onSaved,
}: RecordFormOptions<Values, Fields>): RecordForm<Values> {
  const { drafts } = useApplication();
  const { confirmDiscard, showToast } = useOverlays();
  const navigation = useAppNavigation();
  const route = useRoute();
  const [restoredDraft] = useState(() => drafts.getDraft(route.key));
  const [initialValues] = useState(() => {
    const values = getInitialValues();
    return { ...values, id: restoredDraft?.recordId ?? values.id };
  });
  const [outcome, setOutcome] = useState<'saved' | 'closed' | null>(null);

  const form = useForm({
    initialValues: { ...initialValues, ...restoredDraft?.changedValues },
    schema,
    async onSubmit(fields, values) {
      if (outcome !== null) return;
      const changedValues = getChangedValues(initialValues, values);
      // A new version without changes would still win over another phone's unsynced edit.
      const isUnchanged = Object.keys(changedValues).length === 0;
      if (isUnchanged || (await saveRecord(fields, changedValues))) setOutcome('saved');
    },
  });
  const { values } = form;
  const isDirty = Object.keys(getChangedValues(initialValues, values)).length > 0;

  usePreventRemove(isDirty && outcome === null, ({ data }) => {
    // A write in progress cannot be discarded. It closes the form when it succeeds.
    if (form.isSubmitting) return;
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (outcome !== null) return;
    const changedValues = getChangedValues(initialValues, values);
    drafts.saveDraft({ route, recordId: values.id, changedValues });
  }, [drafts, initialValues, outcome, route, values]);

  const announceDraft = useEffectEvent(() => {
    if (isDirty) showToast({ message: texts.common.draftRestored, tone: 'info' });
  });
  useEffect(() => announceDraft(), []);

  // An effect, so that the discard prompt is disarmed before the screen leaves.
  const leaveScreen = useEffectEvent(() => {
    if (outcome === 'saved' && onSaved !== undefined) onSaved(values);
    else navigation.goBack();
  });
  useEffect(() => {
    if (outcome !== null) leaveScreen();
  }, [outcome]);

  return { ...form, isDirty, closeForm: () => setOutcome('closed') };
}
