import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { ScanBeacon } from './ScanBeacon';

export const PROGRESS_TEXTS = {
  searching: { title: 'Searching nearby…', message: 'Hold CONNECT on the console until it beeps.' },
  found: { title: 'Search finished', message: 'Missing a device? See the tips below.' },
  nothingNew: { title: 'No new devices found', message: 'Try the tips below, then scan again.' },
  empty: { title: 'No devices found', message: 'Try the tips below, then scan again.' },
};

export type ScanProgressKind = keyof typeof PROGRESS_TEXTS;

/** Every kind has the same height, so that the list under it stays put when the scan ends. */
export function ScanProgress({ kind }: { kind: ScanProgressKind }) {
  const { title, message } = PROGRESS_TEXTS[kind];
  return (
    <View aria-live="polite" className="items-center gap-1">
      <ScanBeacon isActive={kind === 'searching'} />
      <Text variant="heading" className="pt-1 text-center">
        {title}
      </Text>
      <Text variant="caption" className="text-center">
        {message}
      </Text>
    </View>
  );
}
