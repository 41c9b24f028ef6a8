import type { Best } from '@/src/domain/session';

import { formatBestGain, getBestLabel } from '../formatBest';

describe('getBestLabel', () => {
  it.each<[string, Best['kind'], number]>([
    ['30 s power', 'power', 30],
    ['10 min calories', 'calories', 600],
    ['50 cal time', 'time', 50],
  ])('returns %s', (expected, kind, size) => {
    expect(getBestLabel({ kind, size })).toBe(expected);
  });
});

describe('formatBestGain', () => {
  it.each<[string, Best['kind'], number]>([
    ['+12 W', 'power', 112],
    ['+0.4 W', 'power', 100.4],
    ['+0.1 W', 'power', 100.01],
    ['+2 cal', 'calories', 102],
    ['6 s faster', 'time', 94],
  ])('returns %s', (expected, kind, value) => {
    expect(formatBestGain({ kind, size: 60, value }, { kind, size: 60, value: 100 })).toBe(expected);
  });
});
