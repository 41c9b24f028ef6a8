import { getComparisonKey, SCORE_DIRECTIONS } from '@/src/domain/score';
import type { Session } from '@/src/domain/session';
import type { Units } from '@/src/domain/settings';
import type { Tone } from '@/src/theme/tokens';
import { convertDistance, DISTANCE_UNIT_LABELS, formatDuration, formatNumber } from '@/src/utils/format';
import { SCORE_LABELS } from '@/src/utils/formatScore';

export interface ComparisonRow {
  label: string;
  laterText: string;
  earlierText: string;
  /** Later minus earlier. Null when a ride lacks the value. */
  difference: { text: string; tone: Tone } | null;
}

interface Measure {
  label: string;
  getValue: (session: Session) => number | null;
  fractionDigits?: number;
  /** Shown with `%`, and its difference in points. */
  isPercentage?: boolean;
  isDuration?: boolean;
  /** 1 where a higher value is progress, and -1 where a lower one is. Omitted where neither is. */
  direction?: 1 | -1;
  /** Leaves the row out unless both rides have the value. */
  requiresBoth?: boolean;
}

function listMeasures(units: Units): Measure[] {
  return [
    { label: 'Average watts', getValue: (ride) => ride.avgWatts, direction: 1 },
    { label: 'Calories', getValue: (ride) => ride.calories, direction: 1 },
    {
      label: `Distance, ${DISTANCE_UNIT_LABELS[units]}`,
      getValue: (ride) => convertDistance(ride.distanceM, units),
      fractionDigits: 2,
      direction: 1,
    },
    { label: 'Time', getValue: (ride) => ride.activeSec, isDuration: true },
    { label: 'Max watts', getValue: (ride) => ride.maxWatts, direction: 1 },
    { label: 'Average rpm', getValue: (ride) => ride.avgRpm },
    { label: 'Heart rate', getValue: (ride) => ride.avgHr },
    { label: 'Max heart rate', getValue: (ride) => ride.maxHr },
    {
      label: 'Consistency',
      isPercentage: true,
      getValue: (ride) => ride.consistencyPct,
      direction: 1,
      requiresBoth: true,
    },
    {
      label: 'Time in zone',
      getValue: (ride) => ride.timeInZone2Sec,
      isDuration: true,
      direction: 1,
      requiresBoth: true,
    },
  ];
}

/** True for two rides of one mode and, for interval rides, of one structure. */
export function isSameWorkout(first: Session, second: Session): boolean {
  const getKey = ({ structure, mode }: Session) => (structure ? getComparisonKey(structure) : mode);
  return getKey(first) === getKey(second);
}

/** The measures that show fitness best for this pair. A skipped cool-down changes none of them. */
function listLeadingMeasures(later: Session, earlier: Session): Measure[] {
  const measures: Measure[] = [
    { label: 'Work watts', getValue: (ride) => ride.avgWorkWatts, direction: 1, requiresBoth: true },
  ];
  if (!isSameWorkout(later, earlier)) return measures;

  if (later.score) {
    const { kind } = later.score;
    measures.push({
      label: SCORE_LABELS[kind],
      getValue: (ride) => ride.score?.value ?? null,
      isDuration: kind === 'time',
      direction: SCORE_DIRECTIONS[kind].value,
      requiresBoth: true,
    });
  }
  if (later.mode === 'zone2') {
    measures.push({
      label: 'Watts per bpm',
      getValue: (ride) => ride.wattsPerBpm,
      fractionDigits: 2,
      direction: 1,
      requiresBoth: true,
    });
  }
  return measures;
}

function buildRow(measure: Measure, later: Session, earlier: Session): ComparisonRow | null {
  const {
    label,
    getValue,
    fractionDigits = 0,
    isPercentage,
    isDuration,
    direction = 0,
    requiresBoth,
  } = measure;
  const formatValue = (value: number | null, percentageUnit = '%') =>
    isDuration
      ? formatDuration(value)
      : formatNumber(value, fractionDigits) + (isPercentage ? percentageUnit : '');
  const laterValue = getValue(later);
  const earlierValue = getValue(earlier);
  const row = {
    label,
    laterText: formatValue(laterValue),
    earlierText: formatValue(earlierValue),
    difference: null,
  };
  if (laterValue === null || earlierValue === null) {
    return requiresBoth || laterValue === earlierValue ? null : row;
  }

  // The difference of the rounded values, so that the three figures of a row add up.
  const difference =
    Number(laterValue.toFixed(fractionDigits)) - Number(earlierValue.toFixed(fractionDigits));
  if (difference === 0) return { ...row, difference: { text: 'Same', tone: 'muted' } };

  const progress = isSameWorkout(later, earlier) ? direction * difference : 0;
  const text = `${difference > 0 ? '+' : '−'}${formatValue(Math.abs(difference), ' pt')}`;
  if (progress === 0) return { ...row, difference: { text, tone: 'muted' } };
  return { ...row, difference: { text, tone: progress > 0 ? 'success' : 'warning' } };
}

/** A difference counts as better or worse only between rides of the same workout. */
export function buildComparisonRows(later: Session, earlier: Session, units: Units): ComparisonRow[] {
  return [...listLeadingMeasures(later, earlier), ...listMeasures(units)].flatMap(
    (measure) => buildRow(measure, later, earlier) ?? [],
  );
}
