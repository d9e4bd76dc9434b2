import { updateCook } from '@application/cooks/cook-operations';
import { selectCooksInProgress } from '@application/logbook/logbook-selectors';
import type { Cook } from '@domain/cooks/cook';
import { completeCook, startCook } from '@domain/cooks/cook-status';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';

interface CookActions {
  /**
   * Asks "Complete the current cook?" when another cook is in progress. Resolves to the ids to pass
   * as `completedCookIds`, or to `null` when the user declines.
   */
  confirmStart: (cookId: string) => Promise<string[] | null>;
  startCookNow: (cookId: string) => Promise<void>;
  /** Completes with a haptic, and a toast that offers to undo a slip of the thumb. */
  completeCookNow: (cook: Cook) => Promise<void>;
}

export function useCookActions(): CookActions {
  const application = useApplication();
  const { confirmAction, showToast } = useOverlays();
  const checkWrite = useWriteFeedback();

  async function confirmStart(cookId: string): Promise<string[] | null> {
    const otherCooks = selectCooksInProgress(application.logbook.getState()).filter(
      (cook) => cook.id !== cookId,
    );
    if (otherCooks.length === 0) return [];
    const { title, message, confirm: confirmLabel } = texts.cooks.completeCurrent;
    const titles = otherCooks.map((cook) => cook.title).join(', ');
    const isConfirmed = await confirmAction({ title, message: message(titles), confirmLabel });
    return isConfirmed ? otherCooks.map((cook) => cook.id) : null;
  }

  async function startCookNow(cookId: string): Promise<void> {
    const completedCookIds = await confirmStart(cookId);
    if (completedCookIds === null) return;
    await checkWrite(
      updateCook(application, cookId, (cook, now) => startCook({ ...cook, startAt: null }, now), {
        completedCookIds,
      }),
    );
  }

  async function restoreProgress({ id, status, startAt, endAt }: Cook): Promise<void> {
    const completedCookIds = status === 'in_progress' ? await confirmStart(id) : [];
    if (completedCookIds === null) return;
    await checkWrite(
      updateCook(application, id, (cook) => ({ ...cook, status, startAt, endAt }), {
        completedCookIds,
      }),
    );
  }

  async function completeCookNow(cook: Cook): Promise<void> {
    if (!(await checkWrite(updateCook(application, cook.id, completeCook)))) return;
    application.services.haptics.playSuccess();
    showToast({
      message: texts.cooks.completedToast(cook.title),
      action: { label: texts.cooks.undo, onPress: () => restoreProgress(cook) },
    });
  }

  return { confirmStart, startCookNow, completeCookNow };
}
