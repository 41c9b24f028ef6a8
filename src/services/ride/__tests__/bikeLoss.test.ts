import { startFreeRide } from '@/test/support/launchRideFixture';

describe('a lost bike', () => {
  async function loseBike() {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(5);
    fixture.bike.setAvailable(false);
    return fixture;
  }

  it('keeps the timer running', async () => {
    const fixture = await loseBike();

    await fixture.pedalSeconds(20);

    expect(fixture.getState()).toMatchObject({ isBikeLost: true, elapsedSec: 25, watts: null });
  });

  it.each([
    [59, false],
    [60, true],
  ])('after %i s, whether the prompt is due is %s', async (lossSec, expected) => {
    const fixture = await loseBike();

    await fixture.pedalSeconds(lossSec);

    expect(fixture.getState().isBikeLossPromptDue).toBe(expected);
  });

  it('is what Bluetooth switched off counts as', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(5);

    fixture.bleTransport.setState('poweredOff');
    await fixture.pedalSeconds(5);

    expect(fixture.getState()).toMatchObject({ status: 'active', isBikeLost: true, watts: null });
  });

  it('returns with the distance ridden meanwhile once Bluetooth is on again', async () => {
    const fixture = await startFreeRide();
    fixture.bleTransport.setState('poweredOff');
    await fixture.pedalSeconds(20);

    fixture.bleTransport.setState('poweredOn');
    await fixture.pedalSeconds(5);

    expect(fixture.getState()).toMatchObject({ isBikeLost: false, distanceM: 250 });
  });

  it('prompts again 60 s after Keep waiting', async () => {
    const fixture = await loseBike();
    await fixture.pedalSeconds(70);

    fixture.rides.keepWaiting();
    await fixture.pedalSeconds(59);
    const wasDueEarly = fixture.getState().isBikeLossPromptDue;
    await fixture.pedalSeconds(1);

    expect([wasDueEarly, fixture.getState().isBikeLossPromptDue]).toEqual([false, true]);
  });

  it('stays lost after the reconnect until the first packet', async () => {
    const fixture = await loseBike();
    await fixture.pedalSeconds(60);
    fixture.bike.setAvailable(true);
    await fixture.clock.advance(4000);
    const wasLostBeforePacket = fixture.getState().isBikeLost;

    fixture.sendPackets();

    expect(wasLostBeforePacket).toBe(true);
    expect(fixture.getState()).toMatchObject({ isBikeLost: false, isBikeLossPromptDue: false });
  });
});
