import { reassignCooks } from '@application/grills/grill-operations';
import { selectSortedGrills } from '@application/logbook/logbook-selectors';
import type { Grill } from '@domain/grills/grill';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';

/**
 * Returns a function that says why `grill` cannot be deleted and offers to move its cooks to another
 * grill. It resolves to whether they were moved.
 */
export function useReassignmentOffer(grill: Grill): (cookCount: number) => Promise<boolean> {
  const application = useApplication();
  const { chooseOption, confirmAction, showMessage } = useOverlays();
  const checkWrite = useWriteFeedback();
  const { deletion, reassignment } = texts.grills;

  return async (cookCount) => {
    const reason = { title: deletion.blockedTitle, message: deletion.blockedMessage(cookCount) };
    const otherGrills = selectSortedGrills(application.logbook.getState()).filter(
      ({ id }) => id !== grill.id,
    );
    if (otherGrills.length === 0) {
      await showMessage(reason);
      return false;
    }
    if (!(await confirmAction({ ...reason, confirmLabel: reassignment.action }))) return false;

    const targetGrill = await chooseOption({
      title: reassignment.targetTitle,
      options: otherGrills.map((otherGrill) => ({ value: otherGrill, label: otherGrill.name })),
    });
    if (targetGrill === undefined) return false;

    const isConfirmed = await confirmAction({
      title: reassignment.title(cookCount),
      message: reassignment.message(grill.name, targetGrill.name),
      confirmLabel: reassignment.confirm,
    });
    return isConfirmed && checkWrite(reassignCooks(application, grill.id, targetGrill.id));
  };
}
