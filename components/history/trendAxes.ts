import { scaleTime } from 'd3-scale';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';

import { buildValueAxis } from '@/components/charts/chartGeometry';
import type { ChartAxis, Domain } from '@/components/charts/chartTypes';

/** A shorter axis would get ticks within a day. */
const MIN_SPAN_MS = 6 * millisecondsInDay;
const DATE_TICK_COUNT = 4;
const DATE_MARGIN_RATIO = 0.015;
const VALUE_TICK_COUNT = 3;
const VALUE_MARGIN_RATIO = 0.12;
/** In units of the last digit shown, so that rounding noise does not fill the chart. */
const MIN_VALUE_MARGIN = 2;

/** Among ticks that all start a month, January is labelled with its year. */
function formatDateTick(date: Date, isMonthly: boolean): string {
  if (!isMonthly) return format(date, 'd MMM');
  return format(date, date.getMonth() === 0 ? 'yyyy' : 'MMM');
}

/** An axis of local dates that covers `firstMs` to `lastMs`. */
export function buildDateAxis(firstMs: number, lastMs: number): ChartAxis {
  const spanMs = Math.max(lastMs - firstMs, MIN_SPAN_MS);
  const marginMs = spanMs * DATE_MARGIN_RATIO;
  const domain: Domain = [lastMs - spanMs - marginMs, lastMs + marginMs];
  const dates = scaleTime().domain(domain).ticks(DATE_TICK_COUNT);
  const isMonthly = dates.every((date) => date.getDate() === 1);
  return {
    domain,
    ticks: dates.map((date) => ({ value: date.getTime(), label: formatDateTick(date, isMonthly) })),
  };
}

/** An axis that fits the values closely, with no tick below 0 or above `maxValue`. */
export function buildTrendValueAxis(
  [min, max]: Domain,
  fractionDigits: number,
  maxValue = Infinity,
): ChartAxis {
  const margin = Math.max((max - min) * VALUE_MARGIN_RATIO, MIN_VALUE_MARGIN / 10 ** fractionDigits);
  const domain: Domain = [Math.max(0, min - margin), max + margin];
  const { ticks } = buildValueAxis(domain, VALUE_TICK_COUNT, fractionDigits);
  return { domain, ticks: ticks.filter(({ value }) => value <= maxValue) };
}
