import { readFileSync } from 'node:fs';

import { PRESET_WORKOUTS } from '@/src/domain/presets';
import { launchTestApp } from '@/test/support/launchTestApp';

let testApp;

beforeEach(async () => {
  testApp = await launchTestApp();
  const { app, bike, strap, clock } = testApp;
  void app.devices.connect(bike.device);
  void app.devices.connect(strap.device);
  await clock.advance(5000);
  app.rides.startRide({ mode: 'interval', workout: PRESET_WORKOUTS[0] });
  await clock.advance(70_000);
});

afterEach(() => {
  testApp.app.stop();
  return testApp.platform.fileTransfer.removeAllFiles();
});

it('refuses a backup while the recorder is running', async () => {
  await expect(testApp.app.transfer.backUp()).rejects.toMatchObject({ reason: 'rideInProgress' });
});

it('restores a recorded ride without writing it to the health store again', async () => {
  const { app, clock, platform } = testApp;
  app.rides.end();
  await clock.advance(1000);
  const { sessionId } = app.rides.store.getState().outcome;
  const recordedRide = await app.sessions.getSessionDetail(sessionId);
  await app.transfer.backUp();
  platform.fileTransfer.fileToPick = readFileSync(platform.fileTransfer.sharedFiles[0].filePath);
  await app.transfer.deleteAllData();
  const saveWorkout = jest.spyOn(platform.healthSink, 'saveWorkout');

  await app.transfer.pickBackup();
  await app.transfer.restoreBackup({ shouldReplaceSettings: false });
  await clock.advance(1000);

  expect(await app.sessions.getSessionDetail(sessionId)).toEqual(recordedRide);
  expect(saveWorkout).not.toHaveBeenCalled();
});
