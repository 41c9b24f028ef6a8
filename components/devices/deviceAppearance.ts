import Fan from 'lucide-react-native/icons/fan';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';

/** The icon and tone of each kind of device, as `Row` takes them. */
export const DEVICE_ICONS = {
  bike: { icon: Fan, tone: 'primary' },
  hrStrap: { icon: HeartPulse, tone: 'danger' },
  watch: { icon: Watch, tone: 'danger' },
} as const;

export const DEVICE_KIND_LABELS = { bike: 'Bike', hrStrap: 'Strap', watch: 'Watch' };
