import { buildStructure } from '@/test/support/buildRecording';

import { buildProfileBars } from '../profileBars';

it('weights each step by its duration', () => {
  const bars = buildProfileBars(buildStructure({ rounds: 1, warmupSec: 15 }));

  expect(bars).toEqual([
    { kind: 'warmup', weight: 15 },
    { kind: 'work', weight: 20 },
    { kind: 'rest', weight: 10 },
  ]);
});

it('leaves a short effort half of the width beside a long warm-up and cool-down', () => {
  const sprintTest = buildStructure({ rounds: 1, workSec: 30, restSec: 0, warmupSec: 600, cooldownSec: 300 });

  expect(buildProfileBars(sprintTest).map(({ weight }) => weight)).toEqual([15, 30, 15]);
});
