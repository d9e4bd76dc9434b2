import { createStore } from 'zustand/vanilla';

import type { BackupTask } from '@application/backup/backup-task';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { texts } from '@presentation/i18n';

import { BackupProgress } from '../components/backup-progress';

type RunWithProgress = <Value>(
  title: string,
  runTask: (task: BackupTask) => Promise<Value>,
) => Promise<Value>;

/** Returns a function that shows a task's progress in a sheet for as long as the task runs. */
export function useProgressSheet(): RunWithProgress {
  const { openSheet } = useOverlays();

  return (title, runTask) => {
    // Whole percents, so that thousands of photos cause at most a hundred renders.
    const percentStore = createStore(() => 0);
    const controller = new AbortController();
    const result = runTask({
      onProgress: (fraction) =>
        percentStore.setState((percent) => Math.max(percent, Math.floor(fraction * 100))),
      signal: controller.signal,
    });
    void openSheet({
      title,
      message: texts.backup.progress.message,
      isDismissible: false,
      renderContent: (closeSheet) => {
        void result.finally(() => closeSheet());
        return (
          <BackupProgress
            label={title}
            percentStore={percentStore}
            onCancel={() => controller.abort()}
          />
        );
      },
    });
    return result;
  };
}
