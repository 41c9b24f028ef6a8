import {
  buildRoundSegments,
  buildSessionDetail,
  buildStructure,
  type Segment,
} from '@/test/support/buildRecording';

import { compareWithOtherRounds, type RoundMetric } from '../roundComparison';

const THREE_ROUNDS = buildRoundSegments([{ watts: 500, hr: 150 }, { watts: 450 }, { watts: 400 }]);

function compareFirstRound(segments: Segment[], metric: RoundMetric) {
  const { intervals } = buildSessionDetail({ structure: buildStructure(), segments });
  return compareWithOtherRounds(intervals[0], intervals, metric);
}

describe('compareWithOtherRounds', () => {
  it('averages the other work intervals', () => {
    expect(compareFirstRound(THREE_ROUNDS, 'avgWatts')).toEqual({ value: 500, otherMean: 425 });
  });

  it('leaves out a round that was cut short', () => {
    const segments = [...THREE_ROUNDS.slice(0, 4), { durationSec: 2, watts: 90 }];

    expect(compareFirstRound(segments, 'avgWatts')?.otherMean).toBe(450);
  });

  it('leaves out the calories of a round with no bike data', () => {
    const segments = [...THREE_ROUNDS.slice(0, 4), { durationSec: 30, watts: null }];

    expect(compareFirstRound(segments, 'calories')).toEqual({ value: 5, otherMean: 5 });
  });

  it('is null when no other round has the value', () => {
    expect(compareFirstRound(THREE_ROUNDS, 'avgHr')).toBeNull();
  });
});
