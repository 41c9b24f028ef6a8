import { buildRoundSegments, buildSessionDetail, buildStructure } from '@/test/support/buildRecording';

import { buildRaceReference, getCaloriesAhead, projectScore } from '../race';

describe('getCaloriesAhead', () => {
  it('stops the best attempt at the end of its work interval', () => {
    const segments = buildRoundSegments([{ caloriesPerSec: 1 }, { caloriesPerSec: 1 }]);
    const reference = buildRaceReference(
      buildSessionDetail({ structure: buildStructure({ rounds: 2 }), segments }),
    );

    expect(getCaloriesAhead(reference, { round: 1, durationSec: 45, calories: 18 })).toBe(-2);
  });
});

describe('projectScore', () => {
  const progress = { round: 1, durationSec: 30, calories: 10 };

  it('projects the time to a calorie goal', () => {
    const structure = buildStructure({ rounds: 1, workSec: 600, workCalorieGoal: 50 });

    expect(projectScore(structure, progress)).toMatchObject({ kind: 'time', value: 150 });
  });

  it('projects nothing for several rounds', () => {
    expect(projectScore(buildStructure({ rounds: 2 }), progress)).toBeNull();
  });

  it.each([{ durationSec: 4 }, { calories: 0 }])('projects nothing at %j', (overrides) => {
    expect(projectScore(buildStructure({ rounds: 1 }), { ...progress, ...overrides })).toBeNull();
  });
});
