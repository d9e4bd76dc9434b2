export type BackupArchive = object;
