import { View } from 'react-native';

import { NumberText } from '@/components/ui/NumberText';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { LiveText } from './LiveText';
import { fitNumberSize, measureTextWidth, type FitLimits } from './textFit';

/** The vertical metrics of the number font, in em. */
const ASCENT = 1;
const DESCENT = 0.2;
const DIGIT_HEIGHT = 0.7;
const UNIT_GAP = 3;

interface FigureProps extends FitLimits {
  value: string;
  unit?: string;
  unitSize?: number;
  /** Colours the value and the unit. */
  colorClass?: string;
}

/**
 * A number that shrinks to `maxWidth`. Its box is as tall as a digit at `maxSize` and ends at the baseline, so that
 * figures of any size line up by their bottom edges.
 */
export function Figure({ value, unit, unitSize = 12, colorClass, maxWidth, maxSize }: FigureProps) {
  const unitWidth = unit ? measureTextWidth(unit, unitSize) + UNIT_GAP : 0;
  const size = fitNumberSize(value, { maxWidth: maxWidth - unitWidth, maxSize });
  const lineHeight = size * (ASCENT + DESCENT);
  return (
    <View
      className="flex-row items-baseline"
      style={{
        gap: UNIT_GAP,
        height: lineHeight,
        marginTop: maxSize * DIGIT_HEIGHT - size * ASCENT,
        marginBottom: -size * DESCENT,
      }}
    >
      <NumberText
        allowFontScaling={false}
        value={value}
        size={size}
        className={colorClass}
        style={{ lineHeight }}
      />
      {unit ? (
        <LiveText size={unitSize} className={mergeClasses('font-bold text-muted', colorClass)}>
          {unit}
        </LiveText>
      ) : null}
    </View>
  );
}
