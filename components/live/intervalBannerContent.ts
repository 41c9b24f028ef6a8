import type { PlanStep } from '@/src/domain/plan';
import type { RoundResult } from '@/src/domain/race';
import type { WorkoutStructure } from '@/src/domain/workout';
import type { RideState } from '@/src/services/ride/rideState';
import { INTERVAL_FILLS } from '@/src/theme/tokens';
import { formatCount, formatDuration, formatNumber, formatSpokenDuration } from '@/src/utils/format';
import { formatScore } from '@/src/utils/formatScore';
import { getRideTitle, INTERVAL_KIND_LABELS } from '@/src/utils/labels';

import { NEUTRAL_FILL, type BannerContent } from './bannerTypes';

/** `Next: Work 0:20`, `Next: Work 12 cal` or `Next: Finish`. */
function describeNextStep(step: PlanStep | null, { workCalorieGoal }: WorkoutStructure): string {
  if (!step) return 'Next: Finish';
  const hasGoal = step.kind === 'work' && workCalorieGoal !== null;
  const amount = hasGoal ? `${formatNumber(workCalorieGoal)} cal` : formatDuration(step.durationSec);
  return `Next: ${INTERVAL_KIND_LABELS[step.kind]} ${amount}`;
}

function describeRoundResult({ avgWatts, calories }: RoundResult): string {
  return `${formatNumber(avgWatts)} W · ${formatNumber(calories)} cal`;
}

/** The most useful figure to pace against, or the workout's name when there is none yet. */
function describeWorkDetail(state: RideState, { targetWatts, workCalorieGoal }: WorkoutStructure): string {
  const { projectedScore, lastRound, bestScore } = state;
  if (projectedScore) return `Projected ${formatScore(projectedScore)}`;
  // With a target, the power tile has no room for the last round.
  if (lastRound && targetWatts !== null) return `Last ${describeRoundResult(lastRound)}`;
  if (workCalorieGoal !== null) return `Goal ${formatNumber(workCalorieGoal)} cal`;
  return bestScore ? `Best ${formatScore(bestScore)}` : getRideTitle(state);
}

function describeCountdown({ stepRemainingSec, caloriesToGo }: RideState) {
  const timeLeft = formatDuration(stepRemainingSec);
  const spokenTimeLeft = `${formatSpokenDuration(stepRemainingSec ?? 0)} left`;
  if (caloriesToGo === null) return { figure: timeLeft, spokenFigure: spokenTimeLeft };
  return {
    figure: formatNumber(caloriesToGo),
    figureUnit: 'cal to go',
    spokenFigure: `${formatCount(caloriesToGo, 'calorie')} to go`,
    aside: `${timeLeft} left`,
    spokenAside: spokenTimeLeft,
  };
}

function describeStep(state: RideState, step: PlanStep, structure: WorkoutStructure): BannerContent {
  const title = INTERVAL_KIND_LABELS[step.kind];
  const nextStepText = describeNextStep(state.nextStep, structure);
  const common = { fill: INTERVAL_FILLS[step.kind], title, ...describeCountdown(state) };
  if (step.round === 0) {
    return { ...common, subtitle: nextStepText, detail: getRideTitle(state), announcement: title };
  }

  const subtitle = `Round ${step.round} of ${structure.rounds}`;
  const round = {
    ...common,
    subtitle,
    caloriesAhead: state.caloriesAheadOfBest,
    announcement: `${title}, ${subtitle}`,
  };
  if (step.kind === 'work') return { ...round, detail: describeWorkDetail(state, structure) };
  return {
    ...round,
    detail: state.lastRound ? describeRoundResult(state.lastRound) : '',
    aside: nextStepText,
    spokenAside: nextStepText,
  };
}

export function describeInterval(
  state: RideState,
  step: PlanStep,
  structure: WorkoutStructure,
): BannerContent {
  const { getReadyCount, skipCount } = state;
  if (getReadyCount !== null) {
    return {
      fill: NEUTRAL_FILL,
      title: 'Get ready',
      hasWideHeading: true,
      subtitle: describeNextStep(step, structure),
      figure: String(getReadyCount),
      spokenFigure: formatSpokenDuration(getReadyCount),
      detail: getRideTitle(state),
      announcement: 'Get ready',
    };
  }

  const content = describeStep(state, step, structure);
  if (skipCount === null) return content;
  // `nextStep` assumes that the step runs to its time, but a fixed round turns skipped work time into rest.
  const isRestNext = step.kind === 'work' && structure.isRoundDurationFixed;
  return {
    ...content,
    subtitle: 'Skipping…',
    figure: String(skipCount),
    figureUnit: undefined,
    spokenFigure: formatSpokenDuration(skipCount),
    detail: isRestNext ? `Next: ${INTERVAL_KIND_LABELS.rest}` : describeNextStep(state.nextStep, structure),
    aside: undefined,
    spokenAside: undefined,
  };
}
