import { Figure } from './Figure';
import type { TileFrame } from './liveLayout';
import { LiveText } from './LiveText';
import { measureTextWidth } from './textFit';
import { getContentWidth, Tile } from './Tile';

/** The label's font size, with allowance for its tracking and for the gap before the figure. */
const INLINE_LABEL_SIZE = 12.5;

interface MetricTileProps {
  frame: TileFrame;
  label: string;
  value: string;
  unit?: string;
  spokenLabel: string;
}

/** A tile with one label and one figure. */
export function MetricTile({ frame, label, value, unit, spokenLabel }: MetricTileProps) {
  const labelWidth = frame.isInline ? measureTextWidth(label.toUpperCase(), INLINE_LABEL_SIZE) : 0;
  return (
    <Tile frame={frame} spokenLabel={spokenLabel}>
      <LiveText variant="label">{label}</LiveText>
      <Figure
        value={value}
        unit={unit}
        maxSize={frame.figureSize}
        maxWidth={getContentWidth(frame) - labelWidth}
      />
    </Tile>
  );
}
