import { RowGroup } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { BackHeader } from '@/components/ui/Header';
import { ToggleRow } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { buildZone2FormValues, FOLLOWING_ZONES, parseZone2Form, ZONE2_FIELDS } from '@/src/domain/zone2Form';
import { getZone2Range } from '@/src/domain/zones';
import { useForm } from '@/src/hooks/useForm';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useSettings, useUpdateSettings } from '@/src/hooks/useSettings';
import { formatBpmRange } from '@/src/utils/labels';

import { Zone2Preview } from './Zone2Preview';

export function Zone2Editor() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const goBack = useGoBack();
  const form = useForm({
    initialValues: buildZone2FormValues(settings),
    parseValues: parseZone2Form,
    saveData: updateSettings,
  });
  const followingSettings = { ...settings, ...FOLLOWING_ZONES };

  /** Changing either bound stops following the zones. */
  function getStepperProps(name: keyof typeof ZONE2_FIELDS) {
    const fieldProps = form.getFieldProps(name);
    const wrapHandler = (handleText: (text: string) => void) => (text: string) => {
      if (text !== fieldProps.value) form.setValues({ isFollowingZones: false });
      handleText(text);
    };
    return {
      ...fieldProps,
      field: ZONE2_FIELDS[name],
      onChangeText: wrapHandler(fieldProps.onChangeText),
      onCommit: wrapHandler(fieldProps.onCommit),
    };
  }

  return (
    <FormScreen form={form} header={<BackHeader title="Zone 2 range" />} onSaved={goBack}>
      <Zone2Preview range={form.data && getZone2Range({ ...settings, ...form.data })} zones={settings} />
      <RowGroup>
        <Stepper label="Low end" hint="bpm" {...getStepperProps('zone2LowBpm')} />
        <Stepper label="High end" hint="bpm" {...getStepperProps('zone2HighBpm')} />
        <ToggleRow
          title="Follow my zones"
          subtitle={`Your zone 2 is now ${formatBpmRange(getZone2Range(followingSettings))} bpm`}
          isOn={form.values.isFollowingZones}
          onChange={(isOn) =>
            form.setValues(isOn ? buildZone2FormValues(followingSettings) : { isFollowingZones: false })
          }
        />
      </RowGroup>
      <Text variant="caption">
        A Zone 2 ride counts your time inside this range, and plays a tone when you drift above or below it.
      </Text>
    </FormScreen>
  );
}
