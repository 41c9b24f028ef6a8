import fc from 'fast-check';

import { parseHeartRateMeasurement } from '../heartRateMeasurement';

const parseBpm = (bytes) => parseHeartRateMeasurement(Uint8Array.from(bytes)).bpm;

it.each([
  ['an 8-bit rate', [0x00, 140], 140],
  ['a 16-bit rate', [0x01, 140, 0], 140],
  ['a rate followed by energy and two RR intervals', [0x18, 140, 5, 0, 0xb7, 1, 0xb9, 1], 140],
  ['a rate with contact detected', [0x06, 140], 140],
  ['the lowest valid rate', [0x00, 25], 25],
  ['the highest valid rate', [0x00, 250], 250],
])('reads %s', (_description, bytes, expectedBpm) => {
  expect(parseBpm(bytes)).toBe(expectedBpm);
});

it.each([
  ['an empty packet', []],
  ['flags alone', [0x00]],
  ['a truncated 16-bit rate', [0x01, 140]],
  ['lost contact', [0x04, 140]],
  ['a rate below 25', [0x00, 24]],
  ['a rate above 250', [0x00, 251]],
  ['a 16-bit rate whose low byte alone is in range', [0x01, 140, 1]],
])('returns null for %s', (_description, bytes) => {
  expect(parseBpm(bytes)).toBeNull();
});

it('reads any valid rate whatever bytes follow it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 25, max: 250 }), fc.uint8Array(), (bpm, trailingBytes) => {
      expect(parseBpm([0x10, bpm, ...trailingBytes])).toBe(bpm);
    }),
  );
});

it('returns null or a rate in [25, 250] for any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 32 }), (packet) => {
      const bpm = parseBpm(packet);
      return bpm === null || (bpm >= 25 && bpm <= 250);
    }),
    { numRuns: 2000 },
  );
});
