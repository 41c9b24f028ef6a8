import Gauge from 'lucide-react-native/icons/gauge';

import { HealthSettingsRows } from '@/components/health/HealthSettingsRows';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedSwitch } from '@/components/ui/SegmentedSwitch';
import { useUnits, useUpdateSettings } from '@/src/hooks/useSettings';
import { DISTANCE_UNIT_LABELS } from '@/src/utils/format';

import { AudioCueRows } from './AudioCueRows';

const UNIT_OPTIONS = (['metric', 'imperial'] as const).map((value) => ({
  value,
  label: DISTANCE_UNIT_LABELS[value],
}));

export function RidingSection() {
  const units = useUnits();
  const updateSettings = useUpdateSettings();
  const unitSwitch = (
    <SegmentedSwitch
      testID="units"
      options={UNIT_OPTIONS}
      value={units}
      width={120}
      onChange={(value) => void updateSettings({ units: value })}
    />
  );
  return (
    <>
      <SectionLabel title="Riding" />
      <RowGroup>
        <Row icon={Gauge} title="Units" accessory={unitSwitch} />
        <AudioCueRows />
        <HealthSettingsRows />
      </RowGroup>
    </>
  );
}
