import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Notice } from '@/components/ui/Notice';

const PROBLEMS = {
  poweredOff: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message: 'Turn it on in your phone’s settings. The search then starts by itself.',
  },
  locationOff: {
    icon: MapPinOff,
    title: 'Location is off',
    message:
      'Android 11 and older need Location on to find Bluetooth devices. Turn it on, then scan again. Squall never reads where you are.',
  },
  failed: {
    icon: TriangleAlert,
    title: 'The search couldn’t start',
    message: 'Wait half a minute, then scan again.',
  },
};

export function ScanProblem({ kind }: { kind: keyof typeof PROBLEMS }) {
  return <Notice tone="warning" {...PROBLEMS[kind]} />;
}
