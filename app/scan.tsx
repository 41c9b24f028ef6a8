import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useWindowDimensions, View } from 'react-native';

import { BluetoothUnavailable } from '@/components/scan/BluetoothUnavailable';
import { PairingTips } from '@/components/scan/PairingTips';
import { ScanProblem } from '@/components/scan/ScanProblem';
import { PROGRESS_TEXTS, ScanProgress, type ScanProgressKind } from '@/components/scan/ScanProgress';
import { ScanResults } from '@/components/scan/ScanResults';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ScanStatus } from '@/src/bluetooth/scanner';
import { useBluetoothState } from '@/src/hooks/useDevices';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useScan } from '@/src/hooks/useScan';

const TITLE = 'Connect a device';

function getProgressKind({ phase, results }: ScanStatus): ScanProgressKind {
  if (phase !== 'finished') return 'searching';
  if (results.length === 0) return 'empty';
  return results.some(({ rssiDbm }) => rssiDbm !== null) ? 'found' : 'nothingNew';
}

export default function ScanScreen() {
  const { phase, results, restartScan } = useScan();
  const bluetoothState = useBluetoothState();
  const goBack = useGoBack();
  const { width, height } = useWindowDimensions();

  if (bluetoothState === 'unauthorized' || bluetoothState === 'unsupported') {
    return (
      <Screen header={<BackHeader isModal title={TITLE} />}>
        <BluetoothUnavailable state={bluetoothState} />
      </Screen>
    );
  }

  const scanFailure = phase === 'locationOff' || phase === 'failed' ? phase : null;
  const problem = bluetoothState === 'poweredOff' ? bluetoothState : scanFailure;
  const progressKind = getProgressKind({ phase, results });
  const hasEnded = phase === 'finished' || scanFailure !== null;

  // In landscape the progress and the actions move into the header, which leaves the height to the lists.
  const isWide = width > height;
  const buttonProps = isWide ? ({ size: 'small' } as const) : { className: 'flex-1' };
  const actions = (
    <View className="flex-row gap-2">
      {hasEnded && (
        <Button
          {...buttonProps}
          variant="secondary"
          icon={RefreshCw}
          label="Scan again"
          onPress={restartScan}
        />
      )}
      <Button {...buttonProps} label="Done" onPress={goBack} />
    </View>
  );
  const header = (
    <BackHeader
      isModal
      title={TITLE}
      subtitle={isWide && !problem ? PROGRESS_TEXTS[progressKind].title : undefined}
      accessory={isWide && actions}
    />
  );

  return (
    <Screen header={header} footer={!isWide && actions}>
      {problem ? <ScanProblem kind={problem} /> : !isWide && <ScanProgress kind={progressKind} />}
      <ScanResults results={results} isWide={isWide} />
      <PairingTips />
    </Screen>
  );
}
