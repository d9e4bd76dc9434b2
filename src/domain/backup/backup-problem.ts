import type { RecordSet } from '@domain/records/record-set';

export type RecordType = keyof RecordSet;

export type LimitName =
  'totalByteCount' | 'dataByteCount' | 'photoByteCount' | 'fileCount' | RecordType;

export interface InvalidRecord {
  recordType: RecordType;
  /** The record's index in its list. */
  index: number;
  /** The title or name of the record, or else of the cook or recipe that owns it. */
  name: string | null;
  /** `null` when the value is not an object. */
  field: string | null;
}

type PlainProblemCode =
  | 'cancelled'
  | 'not_zip'
  | 'encrypted'
  | 'unsafe_path'
  | 'damaged_zip'
  | 'data_missing'
  | 'several_backups'
  | 'data_unreadable'
  | 'newer_version'
  | 'unknown_version'
  | 'invalid_settings'
  | 'file_unavailable'
  | 'read_failed'
  | 'write_failed'
  | 'share_failed';

/** Why an export or import stopped. */
export type BackupProblem =
  | { code: PlainProblemCode }
  | { code: 'list_missing'; recordType: RecordType }
  | ({ code: 'invalid_record' } & InvalidRecord)
  | { code: 'photo_missing'; ownerName: string | null; path: string }
  | { code: 'limit_exceeded'; limitName: LimitName }
  | { code: 'no_space'; missingByteCount: number };

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup stopped with problem ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
