import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { BackHeader } from '@/components/ui/Header';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import { buildZoneFormValues, parseZoneForm, ZONE_FIELDS } from '@/src/domain/zoneForm';
import { getZoneUpperBpm } from '@/src/domain/zones';
import { useForm } from '@/src/hooks/useForm';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useSettings, useUpdateSettings } from '@/src/hooks/useSettings';
import { ZONE_FILLS } from '@/src/theme/tokens';

import { ZoneStrip } from './ZoneStrip';

const DEFAULT_VALUES = buildZoneFormValues(DEFAULT_SETTINGS);

const BOUND_ROWS = [
  { zone: 1, name: 'zone1UpperPct', effort: 'Very easy' },
  { zone: 2, name: 'zone2UpperPct', effort: 'Easy' },
  { zone: 3, name: 'zone3UpperPct', effort: 'Moderate' },
  { zone: 4, name: 'zone4UpperPct', effort: 'Hard' },
] as const;

export function ZoneEditor() {
  const updateSettings = useUpdateSettings();
  const goBack = useGoBack();
  const form = useForm({
    initialValues: buildZoneFormValues(useSettings()),
    parseValues: parseZoneForm,
    saveData: (zones) => updateSettings({ ...zones, isMaxHrSet: true }),
  });

  // The strip is part of the header, so that it stays in view above the keyboard.
  const header = (
    <>
      <BackHeader title="Heart rate zones" />
      <View className="pt-1">
        <ZoneStrip zoneUpperBpm={form.data && getZoneUpperBpm(form.data)} />
      </View>
    </>
  );
  return (
    <FormScreen form={form} header={header} onSaved={goBack}>
      <RowGroup>
        <View className="pb-3">
          <Stepper
            label="Max heart rate"
            hint="bpm"
            field={ZONE_FIELDS.maxHr}
            {...form.getFieldProps('maxHr')}
          />
          <Text variant="caption">
            Use the highest you’ve seen in an all-out effort, or start with 220 minus your age.
          </Text>
        </View>
      </RowGroup>

      <SectionLabel title="Each zone ends at" note="% of max" />
      <RowGroup>
        {BOUND_ROWS.map(({ zone, name, effort }) => (
          <Stepper
            key={name}
            label={`Zone ${zone}`}
            spokenLabel={`Zone ${zone} upper percent`}
            hint={effort}
            marker={
              <View className="mr-1 h-9 w-1.5 rounded-full" style={{ backgroundColor: ZONE_FILLS[zone] }} />
            }
            field={ZONE_FIELDS[name]}
            {...form.getFieldProps(name)}
          />
        ))}
      </RowGroup>
      <Text variant="caption">
        Zone 5 is everything above zone 4. Past rides keep the zones they were ridden with.
      </Text>
      <Button
        label="Reset to defaults"
        icon={RotateCcw}
        variant="secondary"
        size="medium"
        isDisabled={shallow(form.values, DEFAULT_VALUES)}
        onPress={() => form.setValues(DEFAULT_VALUES)}
      />
    </FormScreen>
  );
}
