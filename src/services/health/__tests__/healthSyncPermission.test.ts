import { RIDE_ID, startHealthSync } from './healthSyncFixture';

describe('without permission', () => {
  it.each([
    ['deny', true],
    ['updateRequired', true],
    ['unavailable', false],
  ])('marks the ride failed after %s, with isPromptDue %s', async (behavior, expectedIsPromptDue) => {
    const { finishRide, service } = await startHealthSync(behavior);

    await finishRide();

    expect(await service.getSyncState(RIDE_ID)).toBe('failed');
    expect(service.store.getState().isPromptDue).toBe(expectedIsPromptDue);
  });

  it('does not ask or prompt again on a return to the foreground', async () => {
    const { finishRide, service, healthSink, setForeground } = await startHealthSync('deny');
    await finishRide();
    service.dismissPrompt();

    await setForeground(true);

    expect(healthSink.requestCount).toBe(1);
    expect(service.store.getState().isPromptDue).toBe(false);
  });

  it('does not ask twice when the dialog itself moves the app to the background', async () => {
    const { finishRide, healthSink, appState, setForeground } = await startHealthSync('deny');
    const requestPermission = jest.spyOn(healthSink, 'requestPermission').mockImplementation(async () => {
      appState.setForeground(false);
      return { status: 'denied' };
    });
    await finishRide();

    await setForeground(true);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('saves the ride when the rider returns from allowing access in the settings', async () => {
    const { finishRide, service, healthSink, setForeground } = await startHealthSync('deny');
    await finishRide();

    healthSink.setBehavior('grant');
    await setForeground(true);

    expect(await service.getSyncState(RIDE_ID)).toBe('saved');
  });

  it('does not save a refused ride after sync has been switched off and on', async () => {
    const { finishRide, settingsStore, healthSink, setForeground } = await startHealthSync('deny');
    await finishRide();
    settingsStore.setState({ healthSync: false });
    await setForeground(true);

    settingsStore.setState({ healthSync: true });
    healthSink.setBehavior('grant');
    await setForeground(true);

    expect(healthSink.saveCount).toBe(0);
  });

  it('shares one request between concurrent callers', async () => {
    const { service, healthSink } = await startHealthSync('deny');

    await Promise.all([service.requestPermission(), service.requestPermission()]);

    expect(healthSink.requestCount).toBe(1);
  });
});

describe('in the background', () => {
  it('leaves a ride pending instead of asking for permission', async () => {
    const { finishRide, service, healthSink, setForeground } = await startHealthSync('grant');
    await setForeground(false);

    await finishRide();

    expect(healthSink.requestCount).toBe(0);
    expect(await service.getSyncState(RIDE_ID)).toBe('pending');
  });

  it('asks and saves on the return to the foreground', async () => {
    const { finishRide, service, setForeground } = await startHealthSync('grant');
    await setForeground(false);
    await finishRide();

    await setForeground(true);

    expect(await service.getSyncState(RIDE_ID)).toBe('saved');
  });

  it.each([
    ['grant', 'saved'],
    ['fail', 'pending'],
  ])('with permission and behavior %s leaves the ride %s', async (behavior, expectedState) => {
    const { finishRide, service, setForeground } = await startHealthSync(behavior);
    await service.requestPermission();
    await setForeground(false);

    await finishRide();

    expect(await service.getSyncState(RIDE_ID)).toBe(expectedState);
  });
});
