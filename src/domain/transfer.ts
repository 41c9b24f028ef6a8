/** Why an export, a backup, a restore or a deletion was not attempted. */
export type RefusalReason =
  | 'rideInProgress'
  | 'rideNotFound'
  | 'noRides'
  | 'emptyFile'
  | 'fileTooLarge'
  | 'zipArchive'
  | 'foreignFile'
  | 'truncatedFile'
  | 'newerVersion'
  | 'alteredSchema'
  | 'corruptFile'
  | 'invalidRows';

/** Thrown before any data has changed. */
export class TransferRefusedError extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
  ) {
    super(message);
    this.name = 'TransferRefusedError';
  }
}

/** What a backup holds. Times are epoch milliseconds; those of the rides are null when it holds none. */
export interface BackupPreview {
  createdAt: number;
  rideCount: number;
  /** The rides that are not on this phone. */
  newRideCount: number;
  firstRideAt: number | null;
  lastRideAt: number | null;
  workoutCount: number;
  newWorkoutCount: number;
}

/** A backup file that was handed to the share sheet. */
export interface SharedBackup {
  /** Epoch milliseconds. */
  createdAt: number;
}

export interface RestoreOptions {
  shouldReplaceSettings: boolean;
}

export interface RestoreResult {
  addedRideCount: number;
  addedWorkoutCount: number;
}

export interface BackupStatus {
  /** Epoch milliseconds. */
  lastBackupAt: number | null;
  ridesSinceBackupCount: number;
  isReminderDue: boolean;
}

/** The reminder is due this many rides after the last backup or the last dismissal. */
export const BACKUP_REMINDER_RIDE_COUNT = 20;
