import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { ScanBeacon } from './ScanBeacon';

/** On a shorter screen the beacon moves beside the text, to leave the height to the results. */
const MIN_STACKED_WINDOW_HEIGHT = 740;

export const PROGRESS_TEXTS = {
  searching: { title: 'Searching nearby…', message: 'Hold CONNECT on the bike’s console.' },
  found: { title: 'Search finished', message: 'Missing a device? See the tips below.' },
  nothingNew: { title: 'No new devices found', message: 'Try the tips below, then scan again.' },
  empty: { title: 'No devices found', message: 'Try the tips below, then scan again.' },
};

export type ScanProgressKind = keyof typeof PROGRESS_TEXTS;

/** Every kind has the same height, so that the list under it stays put when the scan ends. */
export function ScanProgress({ kind }: { kind: ScanProgressKind }) {
  const { title, message } = PROGRESS_TEXTS[kind];
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  return (
    <View aria-live="polite" className={mergeClasses('items-center', isStacked ? 'gap-2' : 'flex-row gap-3')}>
      <ScanBeacon isActive={kind === 'searching'} size={isStacked ? 104 : 64} />
      <View className={mergeClasses('gap-0.5', isStacked ? 'items-center' : 'flex-1')}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
    </View>
  );
}
