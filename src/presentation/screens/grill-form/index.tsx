import type { ReactElement } from 'react';

import { saveGrill } from '@application/grills/grill-operations';
import type { Grill } from '@domain/grills/grill';
import { NotFoundScreen } from '@presentation/components/feedback/not-found-screen';
import { pickChangedFields } from '@presentation/components/forms/changed-values';
import { FormScreen } from '@presentation/components/forms/form-screen';
import { useRecordForm } from '@presentation/components/forms/use-record-form';
import { useApplication, useLogbook } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useLastDefined } from '@presentation/hooks/use-last-defined';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';
import type { ScreenProps } from '@presentation/navigation/routes';

import { DeleteGrillButton } from './components/delete-grill-button';
import { GrillFields } from './components/grill-fields';
import { createGrillFormSchema, getGrillFormValues } from './grill-form-schema';

function GrillForm({ grill }: { grill: Grill | undefined }): ReactElement {
  const application = useApplication();
  const formatters = useFormatters();
  const checkWrite = useWriteFeedback();
  const form = useRecordForm({
    getInitialValues: () =>
      getGrillFormValues(
        grill?.id ?? application.services.idGenerator.createId(),
        grill,
        formatters,
      ),
    schema: createGrillFormSchema(formatters),
    saveRecord: (fields, changedValues) =>
      checkWrite(
        saveGrill(application, fields.id, (latestGrill) => ({
          ...(latestGrill ?? fields),
          ...pickChangedFields(fields, changedValues),
        })),
      ),
  });
  const { newTitle, editTitle } = texts.grills.form;

  return (
    <FormScreen title={grill === undefined ? newTitle : editTitle} form={form}>
      <GrillFields form={form} />
      {grill !== undefined && <DeleteGrillButton grill={grill} onDeleted={form.closeForm} />}
    </FormScreen>
  );
}

export function GrillFormScreen({ route }: ScreenProps<'GrillForm'>): ReactElement {
  const { grillId } = route.params;
  const grill = useLastDefined(useLogbook((state) => state.grills.get(grillId ?? '')));
  if (grillId !== undefined && grill === undefined)
    return <NotFoundScreen {...texts.grills.notFound} />;
  return <GrillForm grill={grill} />;
}
