import fc from 'fast-check';

import { getSum } from '@/src/domain/statistics';

import { buildLiveLayout, type LiveLayout } from '../liveLayout';

const MIN_GRAPH_HEIGHT = 84;

/** From a 360 × 640 phone with both system bars to a tablet. */
const portraitSize = fc.record({
  width: fc.integer({ min: 360, max: 560 }),
  height: fc.integer({ min: 568, max: 1100 }),
});
const landscapeSize = fc.record({
  width: fc.integer({ min: 592, max: 1100 }),
  height: fc.integer({ min: 312, max: 560 }),
});
const anySize = fc.oneof(portraitSize, landscapeSize);

/** The height of everything but the graphs. */
function getFixedHeight({ padding, banner, tileRows, controls, gap }: LiveLayout) {
  const rowsHeight = getSum(tileRows.map((row) => row[0].frame.height + gap));
  return 2 * padding.paddingVertical + banner.height + gap + rowsHeight + controls.height;
}

it('leaves room for two readable graphs in portrait', () => {
  fc.assert(
    fc.property(portraitSize, (size) => {
      const layout = buildLiveLayout(size);

      expect((size.height - getFixedHeight(layout)) / 2 - layout.gap).toBeGreaterThanOrEqual(
        MIN_GRAPH_HEIGHT,
      );
    }),
  );
});

it('fills the height exactly in landscape', () => {
  fc.assert(
    fc.property(landscapeSize, (size) => {
      expect(getFixedHeight(buildLiveLayout(size))).toBeCloseTo(size.height);
    }),
  );
});

it('makes every row as wide as the controls', () => {
  fc.assert(
    fc.property(anySize, (size) => {
      const { tileRows, controls, gap } = buildLiveLayout(size);

      for (const row of tileRows)
        expect(getSum(row.map(({ frame }) => frame.width + gap)) - gap).toBeCloseTo(controls.width);
    }),
  );
});

it('keeps the controls at least 48 pt tall', () => {
  fc.assert(
    fc.property(anySize, (size) => {
      expect(buildLiveLayout(size).controls.height).toBeGreaterThanOrEqual(48);
    }),
  );
});
