import type { Session } from '@/src/domain/session';
import { getRideTitle, MODE_LABELS } from '@/src/utils/labels';

import { formatCsv, type CsvColumn } from './csv';

/** The date whose UTC fields are the local time of `timeMs`. */
function shiftToLocalTime(timeMs: number): Date {
  return new Date(timeMs - new Date(timeMs).getTimezoneOffset() * 60_000);
}

const COLUMNS: readonly CsvColumn<Session>[] = [
  // A spreadsheet that expects semicolons honours the quotes of the first field only, so the rider's text is first.
  ['Workout', getRideTitle],
  ['Type', (session) => MODE_LABELS[session.mode]],
  ['Start (local time)', (session) => shiftToLocalTime(session.startedAt)],
  ['Start (UTC)', (session) => new Date(session.startedAt)],
  ['Active time (s)', (session) => session.activeSec],
  ['Paused time (s)', (session) => session.pausedSec],
  ['Calories (kcal)', (session) => session.calories],
  ['Distance (m)', (session) => session.distanceM],
  ['Average power (W)', (session) => session.avgWatts],
  ['Max power (W)', (session) => session.maxWatts],
  ['Average work power (W)', (session) => session.avgWorkWatts],
  ['Consistency (%)', (session) => session.consistencyPct],
  ['Average cadence (rpm)', (session) => session.avgRpm],
  ['Max cadence (rpm)', (session) => session.maxRpm],
  ['Average heart rate (bpm)', (session) => session.avgHr],
  ['Max heart rate (bpm)', (session) => session.maxHr],
  ...([0, 1, 2, 3, 4] as const).map((index): CsvColumn<Session> => [
    `Zone ${index + 1} (s)`,
    (session) => (session.avgHr === null ? null : session.timeInZoneSec[index]),
  ]),
  ['Rounds planned', (session) => session.structure?.rounds ?? null],
  ['Work (s)', (session) => session.structure?.workSec ?? null],
  ['Rest (s)', (session) => session.structure?.restSec ?? null],
  ['Ride ID', (session) => session.id],
];

/** One row per ride. */
export function formatHistoryCsv(sessions: readonly Session[]): string {
  return formatCsv(COLUMNS, sessions);
}
