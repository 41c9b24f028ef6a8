import { getSum } from '@/src/domain/statistics';
import { clamp } from '@/src/utils/clamp';

export interface Size {
  width: number;
  height: number;
}

export interface TileFrame extends Size {
  /** The font size of a figure that is short enough to fit. It is the same across a row. */
  figureSize: number;
  /** True when the label is beside the figure instead of above it. */
  isInline: boolean;
}

export type TileName = 'power' | 'heartRate' | 'cadence' | 'calories' | 'elapsed' | 'distance' | 'pace';

export interface LiveLayout {
  isLandscape: boolean;
  gap: number;
  padding: { paddingHorizontal: number; paddingVertical: number };
  banner: Size;
  tileRows: { name: TileName; frame: TileFrame }[][];
  controls: Size;
}

interface RowTemplate {
  height: number;
  /** The figure's font size as a share of the row's height. */
  figureRatio: number;
  isInline?: boolean;
  /** Each tile with its relative width. */
  tiles: readonly [name: TileName, weight: number][];
}

interface LayoutTemplate {
  /** The screen height at which the banner and the rows have their listed heights. */
  referenceHeight: number;
  gap: number;
  paddingHorizontal: number;
  bannerHeight: number;
  controlsHeight: number;
  rows: readonly RowTemplate[];
}

const PADDING_VERTICAL = 8;
const MIN_REGULAR_HEIGHT = 740;
const MIN_PORTRAIT_SCALE = 0.92;
const MAX_PORTRAIT_SCALE = 1.25;
/** In landscape the tiles take half of the width, but no less than this. */
const MIN_TILE_COLUMN_WIDTH = 352;

// prettier-ignore
const REGULAR: LayoutTemplate = {
  referenceHeight: 770, gap: 8, paddingHorizontal: 16, bannerHeight: 140, controlsHeight: 58,
  rows: [
    { height: 114, figureRatio: 0.68, tiles: [['power', 1], ['heartRate', 1]] },
    { height: 76, figureRatio: 0.5, tiles: [['cadence', 0.7], ['calories', 1.25], ['elapsed', 1.05]] },
    { height: 64, figureRatio: 0.46, tiles: [['distance', 1], ['pace', 1]] },
  ],
};

// prettier-ignore
const COMPACT: LayoutTemplate = {
  referenceHeight: 630, gap: 6, paddingHorizontal: 12, bannerHeight: 116, controlsHeight: 52,
  rows: [
    { height: 94, figureRatio: 0.68, tiles: [['power', 1], ['heartRate', 1]] },
    { height: 64, figureRatio: 0.53, tiles: [['cadence', 0.7], ['calories', 1.25], ['elapsed', 1.05]] },
    { height: 38, figureRatio: 0.62, isInline: true, tiles: [['distance', 1], ['pace', 1]] },
  ],
};

// prettier-ignore
const LANDSCAPE: Omit<LayoutTemplate, 'referenceHeight'> = {
  gap: 6, paddingHorizontal: 12, bannerHeight: 68, controlsHeight: 48,
  rows: [
    { height: 96, figureRatio: 0.64, tiles: [['power', 1.15], ['heartRate', 1.05], ['cadence', 0.8]] },
    { height: 68, figureRatio: 0.53, tiles: [['calories', 1], ['elapsed', 1]] },
    { height: 40, figureRatio: 0.6, isInline: true, tiles: [['distance', 1], ['pace', 1]] },
  ],
};

function buildTileRow(
  row: RowTemplate,
  { width, gap, scale }: { width: number; gap: number; scale: number },
) {
  const height = row.height * scale;
  const widthPerWeight =
    (width - gap * (row.tiles.length - 1)) / getSum(row.tiles.map(([, weight]) => weight));
  return row.tiles.map(([name, weight]) => ({
    name,
    frame: {
      width: widthPerWeight * weight,
      height,
      figureSize: Math.round(height * row.figureRatio),
      isInline: row.isInline ?? false,
    },
  }));
}

/** The banner and the rows share all of the height that the controls leave. */
function getLandscapeScale(height: number): number {
  const { gap, bannerHeight, controlsHeight, rows } = LANDSCAPE;
  const fixedHeight = 2 * PADDING_VERTICAL + controlsHeight + gap * (rows.length + 1);
  return (height - fixedHeight) / (bannerHeight + getSum(rows.map((row) => row.height)));
}

function selectTemplate({ width, height }: Size) {
  if (width > height) return { template: LANDSCAPE, scale: getLandscapeScale(height) };
  const template = height >= MIN_REGULAR_HEIGHT ? REGULAR : COMPACT;
  return {
    template,
    scale: clamp(height / template.referenceHeight, MIN_PORTRAIT_SCALE, MAX_PORTRAIT_SCALE),
  };
}

/**
 * Sizes everything but the graphs, which take the space that is left. It depends on `safeAreaSize` alone, so no value
 * can move a tile.
 */
export function buildLiveLayout(safeAreaSize: Size): LiveLayout {
  const { template, scale } = selectTemplate(safeAreaSize);
  const { gap, paddingHorizontal } = template;
  const isLandscape = template === LANDSCAPE;
  const contentWidth = safeAreaSize.width - 2 * paddingHorizontal;
  const columnWidth = isLandscape ? Math.max(contentWidth / 2, MIN_TILE_COLUMN_WIDTH) : contentWidth;
  return {
    isLandscape,
    gap,
    padding: { paddingHorizontal, paddingVertical: PADDING_VERTICAL },
    banner: { width: contentWidth, height: template.bannerHeight * scale },
    tileRows: template.rows.map((row) => buildTileRow(row, { width: columnWidth, gap, scale })),
    controls: { width: columnWidth, height: template.controlsHeight },
  };
}
