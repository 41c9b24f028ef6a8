import { getRangeEndSec } from '@/src/domain/samples';
import type { Interval, Sample, SessionDetail } from '@/src/domain/session';
import { getSampleTimesMs } from '@/src/domain/timeline';
import { INTERVAL_KIND_LABELS } from '@/src/utils/labels';

import { formatCsv, type CsvColumn } from './csv';

function getKindLabel(interval: Interval | undefined): string | null {
  return interval ? INTERVAL_KIND_LABELS[interval.kind] : null;
}

/** One row per sample. */
export function formatRideCsv(detail: SessionDetail): string {
  const sampleTimes = getSampleTimesMs(detail).map((timeMs) => new Date(timeMs));
  const intervalBySec = new Array<Interval | undefined>(detail.samples.length);
  for (const interval of detail.intervals) {
    intervalBySec.fill(interval, interval.startSec, getRangeEndSec(interval));
  }

  const columns: CsvColumn<Sample>[] = [
    ['Time (UTC)', ({ tSec }) => sampleTimes[tSec] ?? null],
    ['Active time (s)', ({ tSec }) => tSec + 1],
    ['Interval', ({ tSec }) => getKindLabel(intervalBySec[tSec])],
    ['Round', ({ tSec }) => intervalBySec[tSec]?.round || null],
    ['Power (W)', ({ watts }) => watts],
    ['Cadence (rpm)', ({ rpm }) => rpm],
    ['Heart rate (bpm)', ({ hr }) => hr],
    ['Distance (m)', ({ distanceM }) => distanceM],
    ['Calories (kcal)', ({ calories }) => calories],
  ];
  return formatCsv(columns, detail.samples);
}
