import { createContext } from 'react';
import { View } from 'react-native';

import { Button } from '@presentation/components/controls/button';
import type { Option } from '@presentation/components/controls/option';
import { OptionRow } from '@presentation/components/controls/option-row';
import { useRequiredContext } from '@presentation/hooks/use-required-context';
import { texts } from '@presentation/i18n';

import type { OverlayState, OverlayStore } from './overlay-store';

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface MenuOptions<Value> {
  title: string;
  options: (Option<Value> & { isDestructive?: boolean })[];
  /** Makes the menu a single choice with this option checked. */
  selectedValue?: Value;
}

export interface Overlays extends Pick<OverlayState, 'openSheet' | 'showToast'> {
  confirmAction: (options: ConfirmOptions) => Promise<boolean>;
  confirmDiscard: () => Promise<boolean>;
  /** Resolves to `undefined` when the menu is dismissed. */
  chooseOption: <const Value>(options: MenuOptions<Value>) => Promise<Value | undefined>;
  showMessage: (options: { title: string; message?: string }) => Promise<void>;
}

function createOverlays({ openSheet, showToast }: OverlayState): Overlays {
  async function confirmAction(options: ConfirmOptions): Promise<boolean> {
    const isConfirmed = await openSheet<boolean>({
      title: options.title,
      message: options.message,
      renderContent: (closeSheet) => (
        <>
          <Button
            variant={options.isDestructive ? 'danger' : 'primary'}
            label={options.confirmLabel}
            onPress={() => closeSheet(true)}
          />
          <Button
            variant="outline"
            label={options.cancelLabel ?? texts.common.cancel}
            onPress={() => closeSheet(false)}
          />
        </>
      ),
    });
    return isConfirmed === true;
  }

  function confirmDiscard(): Promise<boolean> {
    const { title, message, confirm: confirmLabel, cancel: cancelLabel } = texts.common.discard;
    return confirmAction({ title, message, confirmLabel, cancelLabel, isDestructive: true });
  }

  function chooseOption<Value>(menu: MenuOptions<Value>): Promise<Value | undefined> {
    return openSheet<Value>({
      title: menu.title,
      renderContent: (closeSheet) => (
        <View>
          {menu.options.map(({ value, ...option }, index) => (
            <OptionRow
              key={index}
              {...option}
              isSelected={
                menu.selectedValue === undefined ? undefined : value === menu.selectedValue
              }
              onPress={() => closeSheet(value)}
            />
          ))}
        </View>
      ),
    });
  }

  async function showMessage(options: { title: string; message?: string }): Promise<void> {
    await openSheet({
      ...options,
      renderContent: (closeSheet) => <Button label={texts.common.ok} onPress={closeSheet} />,
    });
  }

  return { openSheet, showToast, confirmAction, confirmDiscard, chooseOption, showMessage };
}

export function useOverlayStore(): OverlayStore {
  return useRequiredContext(OverlayStoreContext);
}

/** Sheets are views and not native modals, so a picker or share sheet can open as one closes. */
export function useOverlays(): Overlays {
  const overlayStore = useOverlayStore();
  return createOverlays(overlayStore.getInitialState());
}
