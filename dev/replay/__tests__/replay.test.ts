import { encodeEchoBikePacket } from '../../bluetooth/packetEncoders';
import { parseCapture } from '../capture';
import { replayCapture } from '../replayCapture';

const TEMPLATE = { rounds: 1, workSec: 5, restSec: 0, warmupSec: 0, cooldownSec: 0 };

/** One packet in the middle of each second, from just before the start of recording. */
function buildPacketEvents(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    offsetMs: index * 1000 - 500,
    type: 'bikePacket',
    hex: Buffer.from(
      encodeEchoBikePacket({ watts: 200, rpm: 56, totalDistanceM: 900 + index * 10 }),
    ).toString('hex'),
  }));
}

const replayJson = (capture: object) => replayCapture(parseCapture(JSON.stringify(capture)));

describe('replayCapture', () => {
  it('starts recording at offset 0, after Get ready', async () => {
    const { session } = await replayJson({
      mode: 'interval',
      template: TEMPLATE,
      events: buildPacketEvents(20),
    });

    expect(session).toMatchObject({ state: 'finished', activeSec: 5, distanceM: 50, avgWatts: 200 });
  });

  it('leaves out the Get ready beeps', async () => {
    const { cues } = await replayJson({
      mode: 'interval',
      template: TEMPLATE,
      events: buildPacketEvents(20),
    });

    expect(cues.map(({ activeTimeSec }) => activeTimeSec)).toEqual([0, 2, 3, 4, 5]);
  });

  it('applies events in time order, whatever their order in the file', async () => {
    const events = [{ offsetMs: 4200, type: 'end' }, ...buildPacketEvents(20)];

    expect((await replayJson({ mode: 'free', events })).samples).toHaveLength(4);
  });

  it('ends the ride at the last event when there is no end event', async () => {
    expect((await replayJson({ mode: 'free', events: buildPacketEvents(8) })).samples).toHaveLength(6);
  });

  it('reports a ride with no sample as discarded', async () => {
    expect((await replayJson({ mode: 'free', events: [] })).session).toEqual({ state: 'discarded' });
  });
});

describe('parseCapture', () => {
  it('names the invalid value', () => {
    expect(() => parseCapture('{ "mode": "Free", "events": [] }')).toThrow("(value: 'Free')");
  });

  it.each([
    ['top level', []],
    ['mode', { mode: 'race', events: [] }],
    ['events', { mode: 'free' }],
    ['template', { mode: 'interval', events: [] }],
    ['template.rounds', { mode: 'interval', template: { ...TEMPLATE, rounds: 0 }, events: [] }],
    ['events[0].type', { mode: 'free', events: [{ offsetMs: 0, type: 'jump' }] }],
    ['events[0].offsetMs', { mode: 'free', events: [{ offsetMs: '5', type: 'end' }] }],
    ['events[0].hex', { mode: 'free', events: [{ offsetMs: 0, type: 'hrPacket', hex: '08c' }] }],
  ])('names the invalid field %s', (field, capture) => {
    expect(() => parseCapture(JSON.stringify(capture))).toThrow(`${field}: `);
  });
});
