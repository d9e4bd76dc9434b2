import { saveCook } from '@application/cooks/cook-operations';
import { applyCookEdit } from '@domain/cooks/cook-edit';
import type { CookTemplate } from '@domain/cooks/cook-setup';
import { useCookActions } from '@presentation/components/cooks/use-cook-actions';
import { type RecordForm, useRecordForm } from '@presentation/components/forms/use-record-form';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useReminderOffer } from '@presentation/components/reminders/use-reminder-offer';
import { useApplication, useLogbook } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

import { createCookFormSchema } from '../cook-form-schema';
import {
  type CookValues,
  createCookEdit,
  createCookValues,
  type ParsedCookValues,
} from '../cook-values';

/** `cookId` is `undefined` for a new cook. */
export function useCookForm(
  cookId: string | undefined,
  template: CookTemplate,
): RecordForm<CookValues> {
  const application = useApplication();
  const { clock, idGenerator } = application.services;
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const grills = useLogbook((state) => state.grills);
  const { confirmStart } = useCookActions();
  const { showToast } = useOverlays();
  const checkWrite = useWriteFeedback();
  const offerReminders = useReminderOffer();
  const isNew = cookId === undefined;

  async function saveRecord(
    parsedValues: ParsedCookValues,
    changedValues: Partial<CookValues>,
  ): Promise<boolean> {
    const { id, photos } = parsedValues;
    const completedCookIds = changedValues.status === 'in_progress' ? await confirmStart(id) : [];
    if (completedCookIds === null) return false;

    const edit = createCookEdit(template, parsedValues, changedValues);
    return checkWrite(
      saveCook(application, id, (latestCook, now) => applyCookEdit(latestCook, edit, now), {
        newPhotos: photos.newPhotos,
        completedCookIds,
      }),
    );
  }

  function leaveForm({ id, title, status }: CookValues): void {
    if (isNew && status === 'in_progress') {
      navigation.replace('CookDetail', { cookId: id });
      return;
    }
    navigation.goBack();
    // A prefilled form returns to its source, which does not show the new cook.
    if (isNew && template.title !== '') showToast({ message: texts.cookForm.saved(title.trim()) });
    if (status === 'planned') void offerReminders();
  }

  return useRecordForm({
    getInitialValues: () =>
      createCookValues(cookId ?? idGenerator.createId(), template, formatters),
    schema: createCookFormSchema({
      formatters,
      initialTiming: template,
      // A saved cook keeps its deleted grill until the user picks another.
      isGrillAllowed: (grillId) => grills.has(grillId) || (!isNew && grillId === template.grillId),
      getNow: clock.getNow,
    }),
    saveRecord,
    onSaved: leaveForm,
  });
}
