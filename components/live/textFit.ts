/**
 * Sizes text from its font's advance widths. Unlike `adjustsFontSizeToFit`, this gives one result on every platform
 * and needs no second layout pass.
 */

/** Widths in em. The first matching pattern applies. */
type WidthTable = { defaultEm: number; classes: readonly [pattern: RegExp, widthEm: number][] };

/** Barlow Semi Condensed Bold with tabular figures. */
const NUMBER_WIDTHS: WidthTable = {
  defaultEm: 0.525,
  classes: [
    [/[.,]/, 0.245],
    [/:/, 0.32],
  ],
};

/** An approximation of Inter Bold and Inter Black. The last class covers East Asian scripts and emoji. */
const TEXT_WIDTHS: WidthTable = {
  defaultEm: 0.6,
  classes: [
    [/[Iijlftr .,:·/]/, 0.33],
    [/[MWmw%]/, 0.98],
    [/[A-Z]/, 0.73],
    [/[\d+−]/, 0.66],
    [/[\u2e80-\uffff]/, 1.1],
  ],
};

function measureEm(text: string, { defaultEm, classes }: WidthTable): number {
  const getWidthEm = (character: string) =>
    classes.find(([pattern]) => pattern.test(character))?.[1] ?? defaultEm;
  return [...text].reduce((totalEm, character) => totalEm + getWidthEm(character), 0);
}

export interface FitLimits {
  maxWidth: number;
  maxSize: number;
}

function fitFontSize(widthEm: number, { maxWidth, maxSize }: FitLimits): number {
  return Math.floor(Math.min(maxSize, maxWidth / widthEm));
}

export function fitNumberSize(value: string, limits: FitLimits): number {
  return fitFontSize(measureEm(value, NUMBER_WIDTHS), limits);
}

export function fitTextSize(text: string, limits: FitLimits): number {
  return fitFontSize(measureEm(text, TEXT_WIDTHS), limits);
}

export function measureNumberWidth(value: string, fontSize: number): number {
  return measureEm(value, NUMBER_WIDTHS) * fontSize;
}

export function measureTextWidth(text: string, fontSize: number): number {
  return measureEm(text, TEXT_WIDTHS) * fontSize;
}
