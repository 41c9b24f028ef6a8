import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { mergeClasses } from '@/src/utils/mergeClasses';

import type { TileFrame } from './liveLayout';

const BORDER_WIDTH = 1.5;
const PADDING_HORIZONTAL = 11;
const PADDING_VERTICAL_RATIO = 0.11;
/** A label's line box is taller than its capitals by about this much at the top. */
const LABEL_LEADING = 3;

/** The width inside a tile's border and padding. */
export function getContentWidth({ width }: TileFrame): number {
  return width - 2 * (PADDING_HORIZONTAL + BORDER_WIDTH);
}

interface TileProps {
  frame: TileFrame;
  /** Screen readers read this in place of the content. */
  spokenLabel: string;
  /** Replaces the surface and border colours. */
  colors?: { backgroundColor: string; borderColor: string };
  /** Makes the tile a button. */
  onPress?: () => void;
  /** The label, then the figure. */
  children: ReactNode;
}

export function Tile({ frame, spokenLabel, colors, onPress, children }: TileProps) {
  const { width, height, isInline } = frame;
  const paddingBottom = isInline ? 0 : height * PADDING_VERTICAL_RATIO + LABEL_LEADING / 2;
  const paddingTop = isInline ? 0 : paddingBottom - LABEL_LEADING;
  const card = (
    <View
      {...(!onPress && { accessible: true, role: 'group', 'aria-label': spokenLabel })}
      className={mergeClasses(
        'justify-between border border-border bg-surface',
        isInline ? 'flex-row items-center rounded-control' : 'rounded-card',
      )}
      style={{ width, height, paddingHorizontal: PADDING_HORIZONTAL, paddingTop, paddingBottom, ...colors }}
    >
      {children}
    </View>
  );
  if (!onPress) return card;
  return (
    <SpringPressable aria-label={spokenLabel} onPress={onPress}>
      {card}
    </SpringPressable>
  );
}

/** One line of a tile, with a part at each end. */
export function TileLine({ children }: { children: ReactNode }) {
  return <View className="flex-row items-end justify-between gap-1">{children}</View>;
}
