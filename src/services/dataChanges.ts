import type { Emitter } from '@/src/utils/emitter';

/**
 * - `sessions`: a finished ride was added or removed.
 * - `healthSync`: a ride's health sync state changed.
 * - `workouts`: a custom workout was saved or deleted.
 * - `backupStatus`: a backup was made or its reminder was dismissed.
 */
export type DataTopic = 'sessions' | 'healthSync' | 'workouts' | 'backupStatus';

/** Services emit a topic after they commit a change, and the queries that read it run again. */
export type DataChanges = Emitter<DataTopic>;
