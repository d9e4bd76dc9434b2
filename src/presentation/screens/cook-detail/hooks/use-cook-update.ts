import { type CookFields, updateCook } from '@application/cooks/cook-operations';
import { useApplication } from '@presentation/hooks/use-application';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';

/** Returns a function that changes fields of a cook, and tells if the change was stored. */
export function useCookUpdate(cookId: string): (changes: Partial<CookFields>) => Promise<boolean> {
  const application = useApplication();
  const checkWrite = useWriteFeedback();
  return (changes) =>
    checkWrite(updateCook(application, cookId, (cook) => ({ ...cook, ...changes })));
}
