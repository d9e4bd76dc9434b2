import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface SheetOptions<Value> {
  title: string;
  message?: string | undefined;
  /** `false` for work in progress: only the content's `closeSheet` ends the sheet. */
  isDismissible?: boolean;
  /** Return a component that holds its own state: the opener's renders do not reach the sheet. */
  renderContent: (closeSheet: (value?: Value) => void) => ReactNode;
}

export interface OpenSheet {
  id: number;
  title: string;
  message: string | undefined;
  isDismissible: boolean;
  content: ReactNode;
  closeSheet: () => void;
}

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => unknown };
}

export interface OverlayState {
  /** Bottom first. */
  sheets: OpenSheet[];
  /** The sheets that hold unsaved input. */
  changedSheetIds: number[];
  setSheetChanges: (id: number, hasChanges: boolean) => void;
  toast: (ToastOptions & { id: number }) | null;
  /** Resolves with the value passed to `closeSheet`, or `undefined` when it is dismissed. */
  openSheet: <Value>(options: SheetOptions<Value>) => Promise<Value | undefined>;
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  let lastId = 0;

  return createStore<OverlayState>((set) => ({
    sheets: [],
    changedSheetIds: [],
    toast: null,

    setSheetChanges: (id, hasChanges) =>
      set(({ changedSheetIds }) => {
        const otherIds = changedSheetIds.filter((changedId) => changedId !== id);
        return { changedSheetIds: hasChanges ? [...otherIds, id] : otherIds };
      }),

    openSheet<Value>({ title, message, isDismissible = true, renderContent }: SheetOptions<Value>) {
      lastId += 1;
      const id = lastId;
      return new Promise<Value | undefined>((resolve) => {
        function closeSheet(value?: Value): void {
          set(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
          resolve(value);
        }
        const content = renderContent(closeSheet);
        const sheet = {
          id,
          title,
          message,
          isDismissible,
          content,
          closeSheet: () => closeSheet(),
        };
        set(({ sheets }) => ({ sheets: [...sheets, sheet], toast: null }));
      });
    },

    showToast(options) {
      lastId += 1;
      set({ toast: { ...options, id: lastId } });
    },

    hideToast: () => set({ toast: null }),
  }));
}
