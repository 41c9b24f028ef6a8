import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { ActionRow } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ScanResult } from '@/src/bluetooth/scanner';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { DeviceRow } from './DeviceRow';
import { SignalBars } from './SignalBars';

const SECTIONS: { title: string; kinds: ScanResult['kind'][] }[] = [
  { title: 'Bikes', kinds: ['bike', 'unsupported'] },
  { title: 'Heart rate', kinds: ['hrStrap', 'watch'] },
];

function ResultRow({ result: { id, kind, name, rssiDbm } }: { result: ScanResult }) {
  if (kind !== 'unsupported') return <DeviceRow device={{ id, kind, name }} rssiDbm={rssiDbm} />;
  return (
    <ActionRow
      isDisabled
      icon={BluetoothOff}
      tone="muted"
      title={name}
      subtitle="Not supported"
      accessory={rssiDbm !== null && <SignalBars rssiDbm={rssiDbm} />}
      onPress={() => undefined}
    />
  );
}

export function ScanResults({ results, isWide }: { results: readonly ScanResult[]; isWide: boolean }) {
  if (results.length === 0) return null;
  return (
    <View className={mergeClasses('gap-2.5', isWide && 'flex-row')}>
      {SECTIONS.map(({ title, kinds }) => {
        const sectionResults = results.filter(({ kind }) => kinds.includes(kind));
        if (sectionResults.length === 0) return null;
        return (
          <View key={title} className={mergeClasses('gap-2.5', isWide && 'flex-1')}>
            <SectionLabel title={title} />
            <RowGroup>
              {sectionResults.map((result) => (
                <ResultRow key={result.id} result={result} />
              ))}
            </RowGroup>
          </View>
        );
      })}
    </View>
  );
}
