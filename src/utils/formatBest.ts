import type { Best } from '@/src/domain/session';

import { formatDifference, formatDuration, formatNumber } from './format';
import { formatTimeDifference } from './formatScore';

/** `5 s power`, `10 min calories` or `50 cal time`. */
export function getBestLabel({ kind, size }: Pick<Best, 'kind' | 'size'>): string {
  if (kind === 'time') return `${size} cal time`;
  return `${size < 60 ? `${size} s` : `${size / 60} min`} ${kind}`;
}

/** The figure and its unit apart. A time has no unit. */
export function formatBestParts({ kind, value }: Best): { value: string; unit?: string } {
  if (kind === 'time') return { value: formatDuration(value) };
  return { value: formatNumber(value), unit: kind === 'power' ? 'W' : 'cal' };
}

/** `+12 W`, `+2 cal` or `6 s faster`. A gain under 1 W keeps a decimal, so that it never reads as 0. */
export function formatBestGain(best: Best, previous: Best): string {
  const difference = best.value - previous.value;
  if (best.kind === 'time') return formatTimeDifference(difference);
  if (best.kind === 'calories') return `${formatDifference(difference)} cal`;
  return `${difference < 1 ? formatDifference(Math.max(difference, 0.1), 1) : formatDifference(difference)} W`;
}
