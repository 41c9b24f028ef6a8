import SegmentedControl from '@react-native-segmented-control/segmented-control';

import { useThemeColors, useThemeName } from '@/src/hooks/useTheme';
import { FONT_FAMILIES } from '@/src/theme/tokens';

declare module '@react-native-segmented-control/segmented-control' {
  // Implemented by the library, but missing from its type declarations.
  interface SegmentedControlProps {
    testIDS?: string[];
  }
}

const HEIGHT = 44;
const FONT_STYLE = { fontFamily: FONT_FAMILIES.bold, fontSize: 14, fontWeight: 'normal' } as const;

interface SegmentedSwitchProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Fills its parent's width when omitted. */
  width?: number;
  testID: string;
}

export function SegmentedSwitch<Value>({
  options,
  value,
  onChange,
  width,
  testID,
}: SegmentedSwitchProps<Value>) {
  const colors = useThemeColors();
  const labels = options.map(({ label }) => label);
  return (
    <SegmentedControl
      testID={testID}
      values={labels}
      // On Android the library announces a segment by its test id.
      testIDS={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (option) onChange(option.value);
      }}
      appearance={useThemeName()}
      backgroundColor={colors.raised}
      tintColor={colors.selected}
      fontStyle={{ ...FONT_STYLE, color: colors.muted }}
      activeFontStyle={{ ...FONT_STYLE, color: colors.foreground }}
      style={{ height: HEIGHT, width, borderRadius: 12 }}
      tabStyle={{ height: HEIGHT }}
      sliderStyle={{ borderRadius: 10 }}
    />
  );
}
