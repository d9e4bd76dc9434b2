import type { ReactElement } from 'react';

import { deleteGrill } from '@application/grills/grill-operations';
import { selectGrillUsage } from '@application/logbook/logbook-selectors';
import type { Grill } from '@domain/grills/grill';
import { Button } from '@presentation/components/controls/button';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';

import { useReassignmentOffer } from '../hooks/use-reassignment-offer';

interface DeleteGrillButtonProps {
  grill: Grill;
  onDeleted: () => void;
}

export function DeleteGrillButton({ grill, onDeleted }: DeleteGrillButtonProps): ReactElement {
  const application = useApplication();
  const { confirmAction } = useOverlays();
  const offerReassignment = useReassignmentOffer(grill);
  const checkWrite = useWriteFeedback();
  const { deletion } = texts.grills;

  async function requestDeletion(): Promise<void> {
    const usage = selectGrillUsage(application.logbook.getState()).get(grill.id);
    if (usage !== undefined && !(await offerReassignment(usage.cookCount))) return;
    const isConfirmed = await confirmAction({
      title: deletion.title(grill.name),
      message: usage === undefined ? deletion.message : deletion.reassignedMessage,
      confirmLabel: texts.common.delete,
      isDestructive: true,
    });
    if (isConfirmed && (await checkWrite(deleteGrill(application, grill.id)))) onDeleted();
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={deletion.action}
      onPress={requestDeletion}
      style={{ marginTop: SPACING.md }}
    />
  );
}
