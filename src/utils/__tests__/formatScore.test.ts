import type { Score } from '@/src/domain/session';

import { formatScore, formatScoreDifference } from '../formatScore';

const buildScore = (kind: Score['kind'], value: number, tiebreak = 0): Score => ({ kind, value, tiebreak });

describe('formatScore', () => {
  it.each([
    ['74 cal', buildScore('calories', 74)],
    ['2:24', buildScore('time', 144)],
    ['1 round', buildScore('rounds', 1)],
    ['9 rounds', buildScore('rounds', 9)],
  ])('returns %s', (expected, score) => {
    expect(formatScore(score)).toBe(expected);
  });
});

describe('formatScoreDifference', () => {
  it.each([
    ['+3 cal', buildScore('calories', 74), buildScore('calories', 71)],
    ['−3 cal', buildScore('calories', 71), buildScore('calories', 74)],
    ['Ahead on watts', buildScore('calories', 74, 9001), buildScore('calories', 74, 9000)],
    ['6 s faster', buildScore('time', 138), buildScore('time', 144)],
    ['1:05 slower', buildScore('time', 209), buildScore('time', 144)],
    ['−1 round', buildScore('rounds', 9), buildScore('rounds', 10)],
    ['4 s faster', buildScore('rounds', 10, 296), buildScore('rounds', 10, 300)],
    ['Tied', buildScore('time', 144), buildScore('time', 144)],
  ])('returns %s', (expected, score, other) => {
    expect(formatScoreDifference(score, other)).toBe(expected);
  });
});
