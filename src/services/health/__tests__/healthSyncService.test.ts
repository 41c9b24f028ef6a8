import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

import { RIDE_ID, startHealthSync } from './healthSyncFixture';

describe('with permission', () => {
  it('asks for nothing until a ride is finished', async () => {
    const { healthSink, service } = await startHealthSync('grant');

    expect(healthSink.requestCount).toBe(0);
    expect(service.store.getState().permission).toEqual({ status: 'undetermined' });
  });

  it('saves a finished ride and stores its record id', async () => {
    const { finishRide, sessionRepository } = await startHealthSync('grant');

    await finishRide();

    expect(await sessionRepository.getSession(RIDE_ID)).toMatchObject({
      healthSyncState: 'saved',
      healthRecordId: 'health-ride-1',
    });
  });

  it('emits healthSync when the state changes', async () => {
    const { finishRide, dataChanges } = await startHealthSync('grant');
    const listener = jest.fn();
    dataChanges.subscribe(listener);

    await finishRide();

    expect(listener).toHaveBeenLastCalledWith('healthSync');
  });

  it.each(['grant', 'partlyGrant'])('asks once and saves two rides after %s', async (behavior) => {
    const { finishRide, healthSink } = await startHealthSync(behavior);

    await finishRide({ id: 'ride-1' });
    await finishRide({ id: 'ride-2' });

    expect(healthSink.requestCount).toBe(1);
    expect([...healthSink.workouts.keys()]).toEqual(['ride-1', 'ride-2']);
  });

  it.each(['off', 'failed', 'saved'])('does not write a ride that arrives as %s', async (healthSyncState) => {
    const { finishRide, healthSink } = await startHealthSync('grant');

    await finishRide({ healthSyncState });

    expect(healthSink.saveCount).toBe(0);
  });

  it('marks a ride without samples off', async () => {
    const { finishRide, service } = await startHealthSync('grant');

    await finishRide({ durationSec: 0 });

    expect(await service.getSyncState(RIDE_ID)).toBe('off');
  });

  it('marks a pending ride off, without asking, when sync is switched off', async () => {
    const { finishRide, service, settingsStore, healthSink } = await startHealthSync('grant');
    settingsStore.setState({ healthSync: false });

    await finishRide();

    expect(await service.getSyncState(RIDE_ID)).toBe('off');
    expect(healthSink.requestCount).toBe(0);
  });

  it('saves at launch a ride that a kill left pending', async () => {
    const { finishRide, service, launchService } = await startHealthSync('grant');
    service.stop();
    await finishRide();

    const relaunchedService = await launchService();

    expect(await relaunchedService.getSyncState(RIDE_ID)).toBe('saved');
  });

  it('writes a ride once when triggers arrive during its save', async () => {
    const { finishRide, service, healthSink, setForeground } = await startHealthSync('stall');
    await finishRide();

    await setForeground(true);
    const retry = service.retry(RIDE_ID);
    await waitForPendingPromises();
    healthSink.setBehavior('grant');
    await retry;

    expect(healthSink.saveCount).toBe(1);
  });

  it('removes its listeners on stop', async () => {
    const { service, appState, dataChanges } = await startHealthSync('grant');

    service.stop();

    expect(appState.getListenerCount() + dataChanges.getListenerCount()).toBe(0);
  });
});

describe('when the store fails', () => {
  it('marks the ride failed', async () => {
    const { finishRide, service } = await startHealthSync('fail');

    await finishRide();

    expect(await service.getSyncState(RIDE_ID)).toBe('failed');
  });

  it('shows no prompt', async () => {
    const { finishRide, service } = await startHealthSync('fail');

    await finishRide();

    expect(service.store.getState().isPromptDue).toBe(false);
  });

  it('marks the ride failed when the permission cannot be read', async () => {
    const { finishRide, service, healthSink } = await startHealthSync('grant');
    jest.spyOn(healthSink, 'getPermission').mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));

    await finishRide();

    expect(await service.getSyncState(RIDE_ID)).toBe('failed');
  });

  it('saves the ride on retry', async () => {
    const { finishRide, service, healthSink } = await startHealthSync('fail');
    await finishRide();
    healthSink.setBehavior('grant');

    await service.retry(RIDE_ID);

    expect(await service.getSyncState(RIDE_ID)).toBe('saved');
  });

  it('keeps syncing after a database error', async () => {
    const { finishRide, service, healthSyncRepository, setForeground } = await startHealthSync('grant');
    jest.spyOn(healthSyncRepository, 'getPendingSessionIds').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await finishRide();

    await setForeground(true);

    expect(await service.getSyncState(RIDE_ID)).toBe('saved');
  });
});

describe('isRetry', () => {
  function spyOnRetryFlags(healthSink) {
    const saveWorkout = jest.spyOn(healthSink, 'saveWorkout');
    return () => saveWorkout.mock.calls.map(([, { isRetry }]) => isRetry);
  }

  it('is false for the first save of a ride that was just finished', async () => {
    const { finishRide, healthSink } = await startHealthSync('grant');
    const getRetryFlags = spyOnRetryFlags(healthSink);

    await finishRide();

    expect(getRetryFlags()).toEqual([false]);
  });

  it('is true for the save that follows a failure in the background', async () => {
    const { finishRide, service, healthSink, setForeground } = await startHealthSync('fail');
    const getRetryFlags = spyOnRetryFlags(healthSink);
    await service.requestPermission();
    await setForeground(false);
    await finishRide();

    await setForeground(true);

    expect(getRetryFlags()).toEqual([false, true]);
  });

  it('is true for a ride that was pending at launch', async () => {
    const { finishRide, service, healthSink, launchService } = await startHealthSync('grant');
    const getRetryFlags = spyOnRetryFlags(healthSink);
    service.stop();
    await finishRide();

    await launchService();

    expect(getRetryFlags()).toEqual([true]);
  });

  it.each(['failed', 'off'])('is true for a retry of a ride that arrived as %s', async (healthSyncState) => {
    const { finishRide, service, healthSink } = await startHealthSync('grant');
    const getRetryFlags = spyOnRetryFlags(healthSink);
    await finishRide({ healthSyncState });

    await service.retry(RIDE_ID);

    expect(getRetryFlags()).toEqual([true]);
  });
});
