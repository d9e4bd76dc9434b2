import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { createOverlayStore } from './overlay-store';
import { Sheet } from './sheet';
import { Toast } from './toast';
import { OverlayStoreContext } from './use-overlays';

/** Draws sheets and the toast above `children`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayStore] = useState(createOverlayStore);
  const { sheets, toast, hideToast } = useStore(overlayStore);

  // A subscription runs before the new sheet mounts, so a field in that sheet can take the focus.
  useEffect(
    () =>
      overlayStore.subscribe((state, previousState) => {
        if (state.sheets !== previousState.sheets) Keyboard.dismiss();
      }),
    [overlayStore],
  );

  return (
    <OverlayStoreContext value={overlayStore}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <Sheet key={sheet.id} sheet={sheet} isTop={sheet === sheets.at(-1)} />
      ))}
      {toast !== null && (
        <Toast key={toast.id} {...toast} isAtTop={sheets.length > 0} onHide={hideToast} />
      )}
    </OverlayStoreContext>
  );
}
