import type { RefusalReason } from '@/src/domain/transfer';

export interface FailureMessage {
  title: string;
  message: string;
}

const UNCHANGED = 'Nothing on this phone was changed.';

export const REFUSAL_MESSAGES: Record<RefusalReason, FailureMessage> = {
  rideInProgress: {
    title: 'Finish your ride first',
    message: 'A ride is being recorded. End it, then try again.',
  },
  rideNotFound: {
    title: 'Ride not found',
    message: 'This ride has been deleted, so there is nothing to share.',
  },
  noRides: {
    title: 'No rides to export',
    message: 'Finish a ride and it will be in your export.',
  },
  emptyFile: {
    title: 'This file is empty',
    message: `If it’s in cloud storage, download it and choose it again. ${UNCHANGED}`,
  },
  fileTooLarge: {
    title: 'This file is too large',
    message: `Squall restores backups of up to 2 GB. Check that you chose the right file. ${UNCHANGED}`,
  },
  zipArchive: {
    title: 'This is a ZIP file',
    message: `Unzip it in your Files app, then choose the backup inside. ${UNCHANGED}`,
  },
  foreignFile: {
    title: 'Not a Squall backup',
    message: `Choose a file made with Back up. Its name starts with “squall-backup”. FIT and CSV files can’t be restored. ${UNCHANGED}`,
  },
  truncatedFile: {
    title: 'This backup is incomplete',
    message: `The end of the file is missing. Download or copy it again, then retry. ${UNCHANGED}`,
  },
  newerVersion: {
    title: 'This backup needs a newer Squall',
    message: `It was made by a newer version of the app. Update Squall, then try again. ${UNCHANGED}`,
  },
  alteredSchema: {
    title: 'This backup was altered',
    message: `It was edited outside Squall. Choose the original file. ${UNCHANGED}`,
  },
  corruptFile: {
    title: 'This backup is damaged',
    message: `Part of the file can’t be read. Try another copy, or an earlier backup. ${UNCHANGED}`,
  },
  invalidRows: {
    title: 'This backup can’t be used',
    message: `Some of its rides, workouts or settings have impossible values. Try another backup. ${UNCHANGED}`,
  },
};
