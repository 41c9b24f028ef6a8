import {
  buildBoundaries,
  buildRoundSegments,
  buildSessionDetail,
  buildStructure,
} from '@/test/support/buildRecording';

import { buildComparisonRows } from '../comparisonRows';

const buildSteadyRide = (segment = {}, options = {}) =>
  buildSessionDetail({ segments: [{ durationSec: 100, ...segment }], ...options }).session;

const buildIntervalRide = (watts: number) =>
  buildSessionDetail({ structure: buildStructure(), segments: buildRoundSegments(Array(3).fill({ watts })) })
    .session;

function buildTimeTrial(durationSec: number) {
  return buildSteadyRide(
    { durationSec },
    {
      structure: buildStructure({ rounds: 1, workSec: 600, restSec: 0, workCalorieGoal: 50 }),
      boundaries: buildBoundaries([{ kind: 'work', round: 1, durationSec, endReason: 'goal' }]),
    },
  );
}

const findRow = (label, later, earlier, units = 'metric') =>
  buildComparisonRows(later, earlier, units).find((row) => row.label === label);

it('leads with work watts for two interval rides', () => {
  const [firstRow] = buildComparisonRows(buildIntervalRide(511), buildIntervalRide(482), 'metric');

  expect(firstRow).toEqual({
    label: 'Work watts',
    laterText: '511',
    earlierText: '482',
    difference: { text: '+29', tone: 'success' },
  });
});

it('leads with average watts when one ride has no work intervals', () => {
  const [firstRow] = buildComparisonRows(buildIntervalRide(511), buildSteadyRide(), 'metric');

  expect(firstRow.label).toBe('Average watts');
});

it('leads with watts per bpm for two Zone 2 rides', () => {
  const ride = buildSteadyRide({ watts: 150, hr: 125 }, { mode: 'zone2' });

  expect(buildComparisonRows(ride, ride, 'metric')[0]).toMatchObject({
    label: 'Watts per bpm',
    laterText: '1.20',
  });
});

it('gives a difference between percentages in points', () => {
  const fadingRide = { ...buildIntervalRide(500), consistencyPct: 90 };

  expect(findRow('Consistency', fadingRide, buildIntervalRide(500))).toMatchObject({
    laterText: '90%',
    difference: { text: '−10 pt' },
  });
});

it('counts a shorter time as the better score', () => {
  expect(findRow('Work time', buildTimeTrial(144), buildTimeTrial(150)).difference).toEqual({
    text: '−0:06',
    tone: 'success',
  });
});

it('marks fewer watts in the same workout as worse', () => {
  expect(findRow('Work watts', buildIntervalRide(400), buildIntervalRide(420)).difference.tone).toBe(
    'warning',
  );
});

it('does not judge a difference between different workouts', () => {
  expect(findRow('Average watts', buildIntervalRide(500), buildSteadyRide()).difference.tone).toBe('muted');
});

it('shows no difference when one ride has no heart rate', () => {
  expect(findRow('Heart rate', buildSteadyRide({ hr: 141 }), buildSteadyRide())).toMatchObject({
    laterText: '141',
    earlierText: '--',
    difference: null,
  });
});

it('leaves out heart rate when neither ride has it', () => {
  expect(findRow('Heart rate', buildSteadyRide(), buildSteadyRide())).toBeUndefined();
});

it('subtracts the values as they are shown', () => {
  const later = { ...buildSteadyRide(), avgWatts: 200.6 };
  const earlier = { ...buildSteadyRide(), avgWatts: 200.4 };

  expect(findRow('Average watts', later, earlier)).toMatchObject({
    laterText: '201',
    earlierText: '200',
    difference: { text: '+1' },
  });
});

it('states distance in miles for imperial units', () => {
  const row = findRow(
    'Distance, mi',
    buildSteadyRide({ durationSec: 322 }),
    buildSteadyRide({ durationSec: 161 }),
    'imperial',
  );

  expect(row).toMatchObject({ laterText: '2.00', earlierText: '1.00', difference: { text: '+1.00' } });
});
