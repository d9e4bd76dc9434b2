import { exportBackup, shareBackup } from '@application/backup/export-backup';
import type { BackupProblem } from '@domain/backup/backup-problem';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';

import { useProgressSheet } from './use-progress-sheet';

/** Returns the flow from the tap on Export to the share sheet. */
export function useExport(): () => Promise<void> {
  const application = useApplication();
  const { showMessage } = useOverlays();
  const runWithProgress = useProgressSheet();
  const { progress, failed, missingPhotos } = texts.backup.export;

  async function showProblem(problem: BackupProblem): Promise<void> {
    if (problem.code === 'cancelled') return;
    await showMessage({ title: failed, message: texts.backup.describeCause(problem) });
  }

  return async () => {
    const exportResult = await runWithProgress(progress, (task) => exportBackup(application, task));
    if (!exportResult.ok) return showProblem(exportResult.error);

    const shareResult = await shareBackup(application, exportResult.value);
    if (!shareResult.ok) return showProblem(shareResult.error);

    const { missingPhotoCount } = exportResult.value;
    if (missingPhotoCount === 0) return undefined;
    return showMessage({
      title: missingPhotos.title(missingPhotoCount),
      message: missingPhotos.message,
    });
  };
}
