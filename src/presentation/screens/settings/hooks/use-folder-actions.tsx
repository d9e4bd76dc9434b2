import { Button } from '@presentation/components/controls/button';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';

interface FolderActions {
  pickFolder: () => Promise<void>;
  /** Explains which folder to choose, then opens the picker. */
  offerFolder: () => Promise<void>;
  openFolderMenu: (title: string) => Promise<void>;
}

export function useFolderActions(): FolderActions {
  const { sync } = useApplication();
  const { confirmAction, openSheet, showToast } = useOverlays();
  const folderTexts = texts.sync.folder;
  const failureToast = { message: folderTexts.failed, tone: 'error' } as const;

  async function pickFolder(): Promise<void> {
    const result = await sync.getState().chooseFolder();
    if (!result.ok) showToast(failureToast);
  }

  async function disconnectFolder(): Promise<void> {
    const result = await sync.getState().disconnectFolder();
    showToast(result.ok ? { message: folderTexts.disconnected } : failureToast);
  }

  async function offerFolder(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: folderTexts.choose,
      message: folderTexts.chooseDetails,
      confirmLabel: folderTexts.chooseConfirm,
    });
    if (isConfirmed) await pickFolder();
  }

  async function openFolderMenu(title: string): Promise<void> {
    const choice = await openSheet<'change' | 'disconnect'>({
      title,
      message: folderTexts.details,
      renderContent: (closeSheet) => (
        <>
          <Button
            variant="outline"
            label={folderTexts.change}
            onPress={() => closeSheet('change')}
          />
          <Button
            variant="danger"
            label={folderTexts.disconnect}
            onPress={() => closeSheet('disconnect')}
          />
        </>
      ),
    });
    if (choice === 'change') await pickFolder();
    if (choice === 'disconnect') await disconnectFolder();
  }

  return { pickFolder, offerFolder, openFolderMenu };
}
