import Svg, { Circle, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/src/hooks/useTheme';

/** The geometry of assets/images/mark.svg. */
const BLADE_PATH =
  'M-13.8 -2.2 A25 25 0 0 1 0 -48 A48 48 0 0 1 24 -41.6 A30 30 0 0 0 -9.9 -9.9 A14 14 0 0 0 -13.8 -2.2Z';
const BLADE_ANGLES_DEG = [0, 72, 144, 216, 288];
const HUB_RADIUS = 8;

/** The app's fan mark. It is decorative: name the app in text beside it. */
export function SquallMark({ size }: { size: number }) {
  const colors = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <G fill={colors.primary} stroke={colors.primary} strokeWidth={2} strokeLinejoin="round">
        {BLADE_ANGLES_DEG.map((angleDeg) => (
          <Path key={angleDeg} d={BLADE_PATH} transform={`rotate(${angleDeg})`} />
        ))}
      </G>
      <Circle r={HUB_RADIUS} fill={colors.primary} />
    </Svg>
  );
}
