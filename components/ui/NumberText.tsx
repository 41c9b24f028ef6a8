import { Text as NativeText, type TextProps } from 'react-native';

import { MISSING_VALUE } from '@/src/utils/format';
import { mergeClasses } from '@/src/utils/mergeClasses';

const LINE_HEIGHT_RATIO = 1.2;
/** Without spacing, the two hyphens of a missing value touch and read as one dash. */
const MISSING_VALUE_SPACING_RATIO = 0.08;

interface NumberTextProps extends Omit<TextProps, 'children'> {
  value: string;
  /** Font size in points. */
  size: number;
  /** Small text after the value, on its baseline. */
  unit?: string;
  unitClassName?: string;
}

/** A figure on one line, with digits of equal width so that it stays still as it changes. */
export function NumberText({
  value,
  size,
  unit,
  className,
  unitClassName,
  style,
  ...props
}: NumberTextProps) {
  // With a fixed line height, iOS shrinks the text to 4 pt when rounding leaves its frame a fraction too short.
  const lineStyle = props.adjustsFontSizeToFit
    ? { includeFontPadding: false }
    : { lineHeight: Math.round(size * LINE_HEIGHT_RATIO) };
  return (
    <NativeText
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      className={mergeClasses('font-number text-foreground', className)}
      style={[
        { fontSize: size, fontVariant: ['tabular-nums'] },
        lineStyle,
        value === MISSING_VALUE && { letterSpacing: size * MISSING_VALUE_SPACING_RATIO },
        style,
      ]}
      {...props}
    >
      {value}
      {unit ? (
        <NativeText
          className={mergeClasses('font-bold text-[12px] text-muted web:leading-none', unitClassName)}
        >
          {' '}
          {unit}
        </NativeText>
      ) : null}
    </NativeText>
  );
}
