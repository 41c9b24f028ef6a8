import type { Score } from '@/src/domain/session';

import { formatCount, formatDifference, formatDuration, formatNumber } from './format';

export const SCORE_LABELS: Record<Score['kind'], string> = {
  calories: 'Work calories',
  time: 'Work time',
  rounds: 'Rounds made',
};

/** The figure and its unit apart, for a large number with a small unit. A time has no unit. */
export function formatScoreParts({ kind, value }: Score): { value: string; unit?: string } {
  if (kind === 'time') return { value: formatDuration(value) };
  if (kind === 'calories') return { value: formatNumber(value), unit: 'cal' };
  return { value: formatNumber(value), unit: value === 1 ? 'round' : 'rounds' };
}

/** `74 cal`, `2:24` or `9 rounds`. */
export function formatScore(score: Score): string {
  const { value, unit } = formatScoreParts(score);
  return unit ? `${value} ${unit}` : value;
}

/** `6 s faster` or `1:05 slower`. */
export function formatTimeDifference(differenceSec: number): string {
  const magnitudeSec = Math.abs(differenceSec);
  const magnitude = magnitudeSec < 60 ? `${magnitudeSec} s` : formatDuration(magnitudeSec);
  return `${magnitude} ${differenceSec < 0 ? 'faster' : 'slower'}`;
}

/** `+3 cal`, `6 s faster` or `−1 round`. Equal values are told apart by the tiebreak, or read `Tied`. */
export function formatScoreDifference(score: Score, other: Score): string {
  const difference = score.value - other.value;
  if (difference !== 0) {
    if (score.kind === 'time') return formatTimeDifference(difference);
    if (score.kind === 'calories') return `${formatDifference(difference)} cal`;
    return `${difference > 0 ? '+' : '−'}${formatCount(Math.abs(difference), 'round')}`;
  }

  const tiebreakDifference = score.tiebreak - other.tiebreak;
  if (tiebreakDifference === 0) return 'Tied';
  if (score.kind === 'rounds') return formatTimeDifference(tiebreakDifference);
  return tiebreakDifference > 0 ? 'Ahead on watts' : 'Behind on watts';
}
