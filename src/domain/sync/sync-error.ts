export type SyncProblem =
  | 'folder_missing'
  | 'full'
  | 'newer_format'
  | 'offline'
  | 'signed_out'
  | 'storage_failed'
  | 'timeout'
  | 'unknown';

/** A sync failure whose cause Settings can name. */
export class SyncError extends Error {
  readonly problem: SyncProblem;

  constructor(problem: SyncProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}

export function getSyncProblem(error: unknown): SyncProblem {
  return error instanceof SyncError ? error.problem : 'unknown';
}
