import type { ProgressListener } from '@domain/backup/backup-archive';
import { BackupError, type BackupProblem } from '@domain/backup/backup-problem';
import { createFailure, createSuccess, type Result } from '@domain/result';

export type BackupResult<Value> = Result<Value, BackupProblem>;

/** Resolves to the value of `task` or to its problem. Any other error is a failed write. */
export async function runBackupTask<Value>(
  task: () => Promise<Value>,
): Promise<BackupResult<Value>> {
  try {
    return createSuccess(await task());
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

/** Maps the progress of one step to the range from `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}
