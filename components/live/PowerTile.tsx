import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';

import { useRideState } from '@/src/hooks/useRide';
import { useThemeColors } from '@/src/hooks/useTheme';
import type { RideState } from '@/src/services/ride/rideState';
import { formatNumber } from '@/src/utils/format';

import { Figure } from './Figure';
import type { TileFrame } from './liveLayout';
import { LiveText } from './LiveText';
import { openScan } from './openScan';
import { isRidePaused } from './rideStatus';
import { describeReading, joinSpokenParts } from './spokenLabels';
import { getContentWidth, Tile, TileLine } from './Tile';
import { TileNote, type Note } from './TileNote';

const TARGET_NOTES = {
  below: { text: 'Below', spokenText: 'below target', tone: 'warning', icon: ArrowDown },
  in: { text: 'On target', shortText: 'On', spokenText: 'on target', tone: 'success', icon: Check },
  above: { text: 'Above', spokenText: 'above target', tone: 'info', icon: ArrowUp },
} as const;

const CHANGE_BIKE_NOTE: Note = {
  text: 'Change bike',
  shortText: 'Change',
  spokenText: 'change bike',
  tone: 'primary',
};

/** The label and the gap after it. */
const LABEL_WIDTH = 48;

function buildLastRoundNote(avgWatts: number): Note {
  const watts = formatNumber(avgWatts);
  return { text: `Last ${watts}`, spokenText: `last round ${watts} watts`, tone: 'muted' };
}

function selectPower({ watts, targetPosition, lastRound, step, status }: RideState) {
  return {
    watts,
    targetPosition: status === 'active' ? targetPosition : null,
    lastRoundWatts: step?.round ? (lastRound?.avgWatts ?? null) : null,
    // Only while stopped, so that a wet hand cannot open Scan in the middle of an effort.
    canChangeBike: isRidePaused(status),
  };
}

function getNote({
  canChangeBike,
  targetPosition,
  lastRoundWatts,
}: ReturnType<typeof selectPower>): Note | null {
  if (canChangeBike) return CHANGE_BIKE_NOTE;
  if (targetPosition) return TARGET_NOTES[targetPosition];
  return lastRoundWatts === null ? null : buildLastRoundNote(lastRoundWatts);
}

export function PowerTile({ frame }: { frame: TileFrame }) {
  const power = useRideState(selectPower);
  const colors = useThemeColors();
  const note = getNote(power);
  const targetTone = power.targetPosition && TARGET_NOTES[power.targetPosition].tone;
  const contentWidth = getContentWidth(frame);

  return (
    <Tile
      frame={frame}
      spokenLabel={joinSpokenParts(describeReading('Power', power.watts, 'watts'), note?.spokenText)}
      colors={
        targetTone
          ? { backgroundColor: colors[`${targetTone}Tint`], borderColor: colors[targetTone] }
          : undefined
      }
      onPress={power.canChangeBike ? openScan : undefined}
    >
      <TileLine>
        <LiveText variant="label">Watts</LiveText>
        {note && <TileNote note={note} maxWidth={contentWidth - LABEL_WIDTH} />}
      </TileLine>
      <Figure value={formatNumber(power.watts)} maxSize={frame.figureSize} maxWidth={contentWidth} />
    </Tile>
  );
}
