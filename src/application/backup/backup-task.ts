import type { ProgressListener } from '@domain/backup/backup-archive';
import { BackupError, type BackupProblem } from '@domain/backup/backup-problem';
import { createFailure, createSuccess, type Result } from '@domain/result';

export interface BackupTask {
  onProgress: ProgressListener;
  /** Stops the task at its next step, until it starts to write records. */
  signal?: AbortSignal;
}

export type BackupResult<Value> = Result<Value, BackupProblem>;

/** Resolves to the value of `run` or to its problem. Any other error is a failed write. */
export async function runBackupTask<Value>(
  run: () => Promise<Value>,
): Promise<BackupResult<Value>> {
  try {
    return createSuccess(await run());
  } catch (error) {
    return createFailure(error instanceof BackupError ? error.problem : { code: 'write_failed' });
  }
}

/** Returns a rejection handler that replaces the error with `problem`. */
export function rethrowAs(problem: BackupProblem): () => never {
  return () => {
    throw new BackupError(problem);
  };
}

/** Maps the progress of one step to the range from `start` to `end` of `task`. */
export function createSubtask(task: BackupTask, start: number, end: number): BackupTask {
  return { ...task, onProgress: (fraction) => task.onProgress(start + fraction * (end - start)) };
}

export function assertNotCancelled({ signal }: BackupTask): void {
  if (signal?.aborted) throw new BackupError({ code: 'cancelled' });
}
