import Heart from 'lucide-react-native/icons/heart';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Timer from 'lucide-react-native/icons/timer';

/** The icon and tone of each ride mode, as `IconSquare` and `Row` take them. */
export const RIDE_ICONS = {
  free: { icon: InfinityIcon, tone: 'success' },
  zone2: { icon: Heart, tone: 'info' },
  interval: { icon: Timer, tone: 'primary' },
} as const;
