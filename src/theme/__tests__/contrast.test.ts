import { INTERVAL_FILLS, ON_FILL_COLOR, THEME_COLORS, ZONE_FILLS } from '../tokens';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'info'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['foreground', 'muted', ...TONES].flatMap((text) =>
    ['background', 'surface', 'raised'].map((ground) => [text, ground]),
  ),
  ...TONES.flatMap((tone) => [tone, 'foreground', 'muted'].map((text) => [text, `${tone}Tint`])),
  ['foreground', 'selected'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

it.each(Object.entries(THEME_COLORS))('has no text below 4.5:1 contrast in the %s theme', (_, colors) => {
  const weakPairs = TEXT_PAIRS.filter(
    ([text, ground]) => getContrastRatio(colors[text], colors[ground]) < MIN_CONTRAST_RATIO,
  );

  expect(weakPairs).toEqual([]);
});

it('has no fill below 4.5:1 contrast with its text', () => {
  const fills = [...Object.values(ZONE_FILLS), ...Object.values(INTERVAL_FILLS)];

  const weakFills = fills.filter((fill) => getContrastRatio(ON_FILL_COLOR, fill) < MIN_CONTRAST_RATIO);

  expect(weakFills).toEqual([]);
});
