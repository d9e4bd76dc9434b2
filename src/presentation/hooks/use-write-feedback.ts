import type { WriteResult } from '@application/logbook/logbook-store';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { texts } from '@presentation/i18n';

/** Returns a function that awaits a write, shows an error if it failed, and tells if it was stored. */
export function useWriteFeedback(): (write: Promise<WriteResult>) => Promise<boolean> {
  const { showToast } = useOverlays();
  return async (write) => {
    const { ok } = await write;
    if (!ok) showToast({ message: texts.common.saveFailed, tone: 'error' });
    return ok;
  };
}
