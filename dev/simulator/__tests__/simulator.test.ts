import { PRESET_WORKOUTS } from '@/src/domain/presets';
import { launchTestApp } from '@/test/support/launchTestApp';

import { getPlannedRpm } from '../plannedCadence';
import { createSimulatorControls } from '../simulatorControls';

async function setUpRide(request) {
  const { app, clock, platform, ...devices } = await launchTestApp();
  await app.devices.connect(devices.bike.device);
  await app.devices.connect(devices.strap.device);
  app.rides.store.subscribe((state) => devices.rider.setPlannedRpm(getPlannedRpm(state)));
  app.rides.startRide(request);
  const controls = createSimulatorControls(devices, platform.healthSink);
  return {
    clock,
    getRide: app.rides.store.getState,
    selectOption: (title, label) => controls.find((control) => control.title === title).options[label](),
  };
}

it('rides hard in work and easy in rest', async () => {
  const workout = { ...PRESET_WORKOUTS[0], warmupSec: 0, workSec: 20, restSec: 20 };
  const { clock, getRide } = await setUpRide({ mode: 'interval', workout });

  await clock.advance(24_000);
  expect(getRide().watts).toBeGreaterThan(450);

  await clock.advance(20_000);
  expect(getRide().watts).toBeLessThan(80);
});

it('holds Zone 2 in that mode', async () => {
  const { clock, getRide } = await setUpRide({ mode: 'zone2' });

  await clock.advance(180_000);

  expect(getRide().timeInZone2Sec).toBeGreaterThan(120);
});

it('sends the chosen steady power and heart rate in place of the planned effort', async () => {
  const { clock, getRide, selectOption } = await setUpRide({ mode: 'free' });

  selectOption('Effort', 'Steady 200 W');
  selectOption('Heart rate', '140 bpm');
  await clock.advance(5000);

  expect(getRide()).toMatchObject({ watts: 200, hr: 140 });
});

it('resumes an auto-paused ride when the effort follows the ride again', async () => {
  const { clock, getRide, selectOption } = await setUpRide({ mode: 'free' });
  selectOption('Effort', 'Stop');
  await clock.advance(20_000);
  expect(getRide().status).toBe('autoPaused');

  selectOption('Effort', 'Follow the ride');
  await clock.advance(2000);

  expect(getRide().status).toBe('active');
});

it.each([
  ['Drop for 20 s', false],
  ['Drop for good', true],
])('after "%s" and 25 s, isBikeLost is %s', async (label, isBikeLost) => {
  const { clock, getRide, selectOption } = await setUpRide({ mode: 'free' });

  selectOption('Bike link', label);
  await clock.advance(19_000);
  expect(getRide().isBikeLost).toBe(true);

  await clock.advance(6000);
  expect(getRide().isBikeLost).toBe(isBikeLost);
});
