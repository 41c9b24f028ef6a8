import Smartphone from 'lucide-react-native/icons/smartphone';

import { DEVICE_ICONS } from '@/components/devices/deviceAppearance';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';

const TIPS = [
  {
    icon: DEVICE_ICONS.bike.icon,
    title: 'Echo Bike V3',
    subtitle:
      'Pedal to wake the console, then hold CONNECT for 3 seconds. Only the V3 console works with Squall.',
  },
  {
    icon: DEVICE_ICONS.hrStrap.icon,
    title: 'Chest strap',
    subtitle: 'Wet the contacts and put it on. A strap sleeps until it’s worn.',
  },
  {
    icon: DEVICE_ICONS.watch.icon,
    title: 'Sports watch',
    subtitle: 'Turn on heart rate broadcast in the watch’s menu. An Apple Watch can’t broadcast.',
  },
  {
    icon: Smartphone,
    title: 'One app at a time',
    subtitle: 'Close other training apps. Connect here, not in your phone’s Bluetooth settings.',
  },
];

export function PairingTips() {
  return (
    <>
      <SectionLabel title="How to connect" />
      <RowGroup>
        {TIPS.map((tip) => (
          <Row key={tip.title} {...tip} tone="muted" className="items-start" />
        ))}
      </RowGroup>
    </>
  );
}
