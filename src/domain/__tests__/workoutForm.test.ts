import { PRESET_WORKOUTS } from '../presets';
import { buildWorkoutFormValues, NEW_WORKOUT, parseWorkoutForm, parseWorkoutStructure } from '../workoutForm';

const FULL_FORM = {
  ...buildWorkoutFormValues(NEW_WORKOUT),
  name: 'Finisher',
  hasWarmupAndCooldown: true,
  hasCalorieGoal: true,
  hasTargetWatts: true,
};

const parseWith = (changes) => parseWorkoutForm({ ...FULL_FORM, ...changes });

describe.each([
  ['rounds', 1, 50, 'Enter 1 to 50 rounds'],
  ['workSec', 5, 3600, 'Enter 5 seconds to 60 minutes'],
  ['restSec', 0, 3600, 'Enter 0 seconds to 60 minutes'],
  ['warmupSec', 0, 1800, 'Enter 0 seconds to 30 minutes'],
  ['cooldownSec', 0, 1800, 'Enter 0 seconds to 30 minutes'],
  ['workCalorieGoal', 1, 1000, 'Enter 1 to 1000 calories'],
  ['targetWatts', 1, 3000, 'Enter 1 to 3000 watts'],
])('%s', (name, min, max, message) => {
  it.each([min, max])('accepts %d', (value) => {
    expect(parseWith({ [name]: String(value) }).data[name]).toBe(value);
  });

  it.each([min - 1, max + 1])('rejects %d with an error on that field alone', (value) => {
    expect(parseWith({ [name]: String(value) })).toEqual({ data: null, errors: { [name]: message } });
  });
});

describe('name', () => {
  it.each(['a', 'a'.repeat(40), '🔥'.repeat(40), 'אימון "בוקר"'])('accepts %j', (name) => {
    expect(parseWith({ name }).data.name).toBe(name);
  });

  it('is trimmed before it is measured', () => {
    expect(parseWith({ name: ` ${'a'.repeat(40)}\u3000\n` }).data.name).toBe('a'.repeat(40));
  });

  it.each(['', '   ', '\u200B'])('rejects the blank %j', (name) => {
    expect(parseWith({ name }).errors).toEqual({ name: 'Enter a name' });
  });

  it.each(['a', '🔥'])('rejects 41 of %j and gives the length', (character) => {
    expect(parseWith({ name: character.repeat(41) }).errors).toEqual({
      name: 'Use 40 characters or fewer. This name has 41',
    });
  });

  it.each(['a\nb', 'a\0b'])('rejects the control character in %j', (name) => {
    expect(parseWith({ name }).errors.name).toMatch(/hidden character/);
  });

  it('does not affect the structure', () => {
    expect(parseWorkoutStructure({ ...FULL_FORM, name: '' })).toMatchObject({ rounds: 8, workSec: 30 });
  });
});

it('lists errors in the order of the fields', () => {
  const { errors } = parseWith({ targetWatts: '', rounds: '', name: '' });

  expect(Object.keys(errors)).toEqual(['name', 'rounds', 'targetWatts']);
});

it('neither validates nor saves a number whose switch is off', () => {
  const switches = { hasWarmupAndCooldown: false, hasCalorieGoal: false, hasTargetWatts: false };

  const { data } = parseWith({ ...switches, warmupSec: 'x', workCalorieGoal: '0', targetWatts: '250' });

  expect(data).toMatchObject({ warmupSec: 0, cooldownSec: 0, workCalorieGoal: null, targetWatts: null });
});

it('saves a fixed round duration only with a calorie goal', () => {
  expect(parseWith({ isRoundDurationFixed: true, hasCalorieGoal: false }).data.isRoundDurationFixed).toBe(
    false,
  );
});

it('keeps a warm-up of 0 s beside a cool-down', () => {
  const draft = { ...NEW_WORKOUT, name: 'Finisher', cooldownSec: 60 };

  expect(parseWorkoutForm(buildWorkoutFormValues(draft)).data).toEqual(draft);
});

it.each(PRESET_WORKOUTS)('reads back the form of $name unchanged', (preset) => {
  expect(preset).toMatchObject(parseWorkoutForm(buildWorkoutFormValues(preset)).data);
});
