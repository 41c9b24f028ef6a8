import { buildStructure } from '@/test/support/buildRecording';

import { layOutProfileBars } from '../profileBars';

const SIZE = { width: 300, height: 24 };
const DENSEST_STRUCTURE = buildStructure({
  rounds: 50,
  workSec: 5,
  restSec: 3600,
  warmupSec: 1800,
  cooldownSec: 1,
});

it('draws one bar per step, in order', () => {
  const bars = layOutProfileBars(buildStructure({ rounds: 2, warmupSec: 60 }), SIZE);

  expect(bars.map(({ kind }) => kind)).toEqual(['warmup', 'work', 'rest', 'work', 'rest']);
});

it('fills the width exactly', () => {
  const lastBar = layOutProfileBars(DENSEST_STRUCTURE, SIZE).at(-1);

  expect(lastBar.x + lastBar.width).toBeCloseTo(SIZE.width);
});

it('keeps the shortest step visible among 102', () => {
  const widths = layOutProfileBars(DENSEST_STRUCTURE, SIZE).map(({ width }) => width);

  expect(Math.min(...widths)).toBeGreaterThanOrEqual(1);
});

it('leaves a short effort half of the width beside a long warm-up and cool-down', () => {
  const sprintTest = buildStructure({ rounds: 1, workSec: 30, restSec: 0, warmupSec: 600, cooldownSec: 300 });

  const [, workBar] = layOutProfileBars(sprintTest, SIZE);

  expect(workBar.width / SIZE.width).toBeCloseTo(0.5, 1);
});
