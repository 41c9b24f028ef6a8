import { RowGroup } from '@/components/ui/Card';
import { ToggleRow } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { WORKOUT_LIMITS } from '@/src/domain/limits';
import { getFieldValue } from '@/src/domain/typedInput';
import { countCodePoints, type WorkoutDraft, type WorkoutStructure } from '@/src/domain/workout';
import { WORKOUT_FIELDS, type WorkoutFormValues, type WorkoutNumberName } from '@/src/domain/workoutForm';
import type { Form } from '@/src/hooks/useForm';
import { formatDuration } from '@/src/utils/format';

import { describeTargetRpm } from './workoutLabels';

const MAX_NAME_LENGTH = WORKOUT_LIMITS.nameLength.max;
const COUNTED_NAME_LENGTH = 30;

interface WorkoutFieldsProps {
  form: Form<WorkoutFormValues, WorkoutDraft>;
  /** The last structure that was valid. */
  structure: WorkoutStructure;
}

export function WorkoutFields({ form, structure }: WorkoutFieldsProps) {
  const { values, getFieldProps, getToggleProps } = form;
  const getStepperProps = (name: WorkoutNumberName) => ({
    field: WORKOUT_FIELDS[name],
    ...getFieldProps(name),
  });
  const nameLength = countCodePoints(values.name.trim());
  const targetWatts = getFieldValue(WORKOUT_FIELDS.targetWatts, values.targetWatts);

  return (
    <>
      <TextField
        label="Name"
        placeholder="Name your workout"
        note={nameLength >= COUNTED_NAME_LENGTH ? `${nameLength} / ${MAX_NAME_LENGTH}` : undefined}
        {...getFieldProps('name')}
      />

      <RowGroup>
        <Stepper label="Rounds" {...getStepperProps('rounds')} />
        <Stepper
          label="Work"
          hint={values.hasCalorieGoal ? 'Time limit' : undefined}
          {...getStepperProps('workSec')}
        />
        <Stepper label="Rest" {...getStepperProps('restSec')} />
      </RowGroup>

      <RowGroup>
        <ToggleRow
          title="Warm-up and cool-down"
          subtitle="Easy riding before and after"
          {...getToggleProps('hasWarmupAndCooldown')}
        />
        {values.hasWarmupAndCooldown && <Stepper label="Warm-up" {...getStepperProps('warmupSec')} />}
        {values.hasWarmupAndCooldown && <Stepper label="Cool-down" {...getStepperProps('cooldownSec')} />}
        <ToggleRow title="Audio cues" subtitle="Beeps before each change" {...getToggleProps('audioCues')} />
      </RowGroup>

      <SectionLabel title="Goals" note="Optional" />
      <RowGroup>
        <ToggleRow
          title="Calorie goal"
          subtitle="Work ends when you reach it"
          {...getToggleProps('hasCalorieGoal')}
        />
        {values.hasCalorieGoal && (
          <Stepper label="Calories" hint="Each round" {...getStepperProps('workCalorieGoal')} />
        )}
        {values.hasCalorieGoal && (
          <ToggleRow
            title="Every minute on the minute"
            subtitle={`A round starts every ${formatDuration(structure.workSec + structure.restSec)}. Finish early to rest longer`}
            {...getToggleProps('isRoundDurationFixed')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ToggleRow
          title="Watt target"
          subtitle="A power to hold while you work"
          {...getToggleProps('hasTargetWatts')}
        />
        {values.hasTargetWatts && (
          <Stepper
            label="Watts"
            hint={targetWatts === null ? undefined : `About ${describeTargetRpm(targetWatts)}`}
            {...getStepperProps('targetWatts')}
          />
        )}
      </RowGroup>
    </>
  );
}
