import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';

import type { TrendChange, TrendMetric } from '@/src/domain/trends';
import type { Tone } from '@/src/theme/tokens';
import { formatDifference, formatNumber } from '@/src/utils/format';

interface TrendAppearance {
  title: string;
  unit: string;
  fractionDigits: number;
  tone: Tone;
  /** The unit of an absolute change. Null states the change as a percentage. */
  changeUnit: string | null;
  /** False when neither direction means progress by itself. */
  isHigherBetter: boolean;
  emptyMessage: string;
}

const NO_BREAK_SPACE = '\u00a0';

const POWER_APPEARANCE = {
  unit: 'W',
  fractionDigits: 0,
  tone: 'primary',
  changeUnit: null,
  isHigherBetter: true,
  emptyMessage: 'None of these rides has power data.',
} as const;

export const TREND_APPEARANCES: Record<TrendMetric, TrendAppearance> = {
  avgWatts: { ...POWER_APPEARANCE, title: 'Average watts' },
  avgWorkWatts: { ...POWER_APPEARANCE, title: 'Work watts' },
  wattsPerBpm: {
    title: 'Watts per bpm',
    unit: 'W/bpm',
    fractionDigits: 2,
    tone: 'info',
    changeUnit: null,
    isHigherBetter: true,
    emptyMessage: 'Ride with a strap or watch to see how much power each heartbeat gives you.',
  },
  avgHr: {
    title: 'Average heart rate',
    unit: 'bpm',
    fractionDigits: 0,
    tone: 'danger',
    changeUnit: 'bpm',
    isHigherBetter: false,
    emptyMessage: 'Ride with a strap or watch to follow your heart rate.',
  },
  consistencyPct: {
    title: 'Work consistency',
    unit: '%',
    fractionDigits: 0,
    tone: 'success',
    changeUnit: 'pt',
    isHigherBetter: true,
    emptyMessage: 'Ride two or more rounds to see how evenly you pace them.',
  },
};

/** `511 W` or `96%`. */
export function formatTrendValue(metric: TrendMetric, value: number): string {
  const { unit, fractionDigits } = TREND_APPEARANCES[metric];
  return `${formatNumber(value, fractionDigits)}${unit === '%' ? '' : NO_BREAK_SPACE}${unit}`;
}

/** `14 Dec`, `Oct` or `2024`: the further back, the coarser. */
export function formatTrendStart(timeMs: number, todayMs: number): string {
  const monthCount = differenceInCalendarMonths(todayMs, timeMs);
  if (monthCount < 2) return format(timeMs, 'd MMM');
  return format(timeMs, monthCount < 12 ? 'MMM' : 'yyyy');
}

/** A short `label` such as `+14%`, and a `sentence` with the two means. Both use the rounded means, so they agree. */
export function describeTrendChange(
  metric: TrendMetric,
  change: TrendChange,
): { label: string; tone: Tone; sentence: string } {
  const { unit, fractionDigits, changeUnit, isHigherBetter } = TREND_APPEARANCES[metric];
  const first = Number(change.firstMean.toFixed(fractionDigits));
  const last = Number(change.lastMean.toFixed(fractionDigits));
  const difference = last - first;

  const isSingle = change.rideCount === 1;
  const lastText = `Your last ${isSingle ? 'ride was' : `${formatNumber(change.rideCount)} rides averaged`} ${formatTrendValue(metric, last)}`;
  const firstRides = isSingle ? 'the first' : `the first ${formatNumber(change.rideCount)}`;
  if (difference === 0)
    return { label: 'Steady', tone: 'muted', sentence: `${lastText}, the same as ${firstRides}.` };

  const changePct = (100 * difference) / first;
  const directionTone = difference > 0 ? 'success' : 'warning';
  return {
    label:
      changeUnit === null && first > 0
        ? `${formatDifference(changePct, Math.abs(changePct) < 1 ? 1 : 0)}%`
        : `${formatDifference(difference, fractionDigits)} ${changeUnit ?? unit}`,
    tone: isHigherBetter ? directionTone : 'muted',
    sentence: `${lastText}, ${difference > 0 ? 'up' : 'down'} from ${formatTrendValue(metric, first)} in ${firstRides}.`,
  };
}
