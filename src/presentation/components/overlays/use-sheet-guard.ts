import { createContext, use, useEffect } from 'react';

export const SheetGuardContext = createContext<((hasChanges: boolean) => void) | null>(null);

/** Call it in a sheet's content: while `hasChanges`, dismissing the sheet asks first. */
export function useSheetGuard(hasChanges: boolean): void {
  const setHasChanges = use(SheetGuardContext);
  useEffect(() => {
    if (!hasChanges) return undefined;
    setHasChanges?.(true);
    return () => setHasChanges?.(false);
  }, [hasChanges, setHasChanges]);
}
