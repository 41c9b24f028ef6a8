import { useRideState } from '@/src/hooks/useRide';
import type { RideState } from '@/src/services/ride/rideState';
import { formatNumber } from '@/src/utils/format';

import { Figure } from './Figure';
import type { TileFrame } from './liveLayout';
import { LiveText } from './LiveText';
import { MetricTile } from './MetricTile';
import { measureNumberWidth } from './textFit';
import { getContentWidth, Tile, TileLine } from './Tile';

const SIDE_FIGURE_RATIO = 0.72;
const MAX_SIDE_WIDTH_RATIO = 0.42;
const FIGURE_GAP = 10;

/** A second figure counts the round, and holds through its rest. In a one-round test that count is the main figure. */
function selectCalories({ calories, stepCalories, lastRound, step, status, structure }: RideState) {
  const total = formatNumber(calories);
  if (!step?.round || status === 'getReady') {
    return { label: 'Calories', value: total, spokenLabel: `Calories, ${total}` };
  }
  const round = formatNumber(step.kind === 'work' ? stepCalories : (lastRound?.calories ?? 0));
  const spokenLabel = `Calories, ${total}, ${round} this round`;
  return structure?.rounds === 1
    ? { label: 'Work cal', value: round, sideLabel: 'Total', sideValue: total, spokenLabel }
    : { label: 'Calories', value: total, sideLabel: 'Round', sideValue: `+${round}`, spokenLabel };
}

export function CaloriesTile({ frame }: { frame: TileFrame }) {
  const { label, value, sideLabel, sideValue, spokenLabel } = useRideState(selectCalories);
  if (sideValue === undefined)
    return <MetricTile frame={frame} label={label} value={value} spokenLabel={spokenLabel} />;

  const contentWidth = getContentWidth(frame);
  const sideSize = frame.figureSize * SIDE_FIGURE_RATIO;
  const sideWidth = Math.min(measureNumberWidth(sideValue, sideSize), contentWidth * MAX_SIDE_WIDTH_RATIO);
  return (
    <Tile frame={frame} spokenLabel={spokenLabel}>
      <TileLine>
        <LiveText variant="label">{label}</LiveText>
        <LiveText size={12} className="font-bold text-primary">
          {sideLabel}
        </LiveText>
      </TileLine>
      <TileLine>
        <Figure value={value} maxSize={frame.figureSize} maxWidth={contentWidth - sideWidth - FIGURE_GAP} />
        <Figure value={sideValue} colorClass="text-primary" maxSize={sideSize} maxWidth={sideWidth} />
      </TileLine>
    </Tile>
  );
}
