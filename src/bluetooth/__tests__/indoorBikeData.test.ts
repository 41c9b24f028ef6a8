import fc from 'fast-check';

import { encodeEchoBikePacket } from '@/dev/bluetooth/packetEncoders';

import { parseIndoorBikeData } from '../indoorBikeData';

const EMPTY_READING = { watts: null, rpm: null, speedKmh: null, totalDistanceM: null, totalCalories: null };
const FIELDS = { watts: 240, rpm: 60, speedKmh: 35.88, totalDistanceM: 70_000, totalCalories: 300 };

const validFields = fc.record({
  watts: fc.nat(3000),
  rpm: fc.nat(400).map((halfRpm) => halfRpm / 2),
  speedKmh: fc.nat(14_400).map((rawSpeed) => rawSpeed / 100),
  totalDistanceM: fc.nat(0xffffff),
  totalCalories: fc.nat(0xfffe),
});

it('reads every bike metric from the Echo layout', () => {
  // prettier-ignore
  const packet = Uint8Array.of(
    0xde, 0x0b,       // flags
    0x04, 0x0e,       // speed, 35.88 km/h
    0x11, 0x11,       // average speed
    0x78, 0x00,       // cadence, 60 rpm
    0x22, 0x00,       // average cadence
    0x70, 0x11, 0x01, // total distance, 70,000 m
    0xf0, 0x00,       // power, 240 W
    0x33, 0x00,       // average power
    0x2c, 0x01,       // total energy, 300 kcal
    0x00, 0x00, 0x00, // energy per hour and per minute
    0x8c,             // relayed heart rate
    0x10, 0x0e,       // elapsed time
  );

  expect(parseIndoorBikeData(packet)).toEqual(FIELDS);
});

it('reads every bike metric from the first 20 bytes', () => {
  expect(parseIndoorBikeData(encodeEchoBikePacket(FIELDS).slice(0, 20))).toEqual(FIELDS);
});

it('reads only the speed when the flags are 0', () => {
  expect(parseIndoorBikeData(Uint8Array.of(0, 0, 0xe8, 0x03))).toEqual({ ...EMPTY_READING, speedKmh: 10 });
});

it('reads no speed when More Data is set', () => {
  expect(parseIndoorBikeData(Uint8Array.of(0x41, 0, 200, 0))).toEqual({ ...EMPTY_READING, watts: 200 });
});

it('skips the resistance field', () => {
  expect(parseIndoorBikeData(Uint8Array.of(0x61, 0, 9, 0, 200, 0)).watts).toBe(200);
});

it('ignores reserved flag bits and trailing bytes', () => {
  expect(parseIndoorBikeData(Uint8Array.of(0x41, 0xe0, 200, 0, 1, 2, 3))).toEqual({
    ...EMPTY_READING,
    watts: 200,
  });
});

it('stops at an incomplete field', () => {
  const distanceAndPowerFlags = 0x51;

  expect(parseIndoorBikeData(Uint8Array.of(distanceAndPowerFlags, 0, 200, 0))).toEqual(EMPTY_READING);
});

it.each([
  ['watts', 3001],
  ['watts', -1],
  ['rpm', 200.5],
  ['speedKmh', 655.35],
  ['totalCalories', 0xffff],
])('ignores %s of %d and keeps the other fields', (key, value) => {
  const packet = encodeEchoBikePacket({ ...FIELDS, [key]: value });

  expect(parseIndoorBikeData(packet)).toEqual({ ...FIELDS, [key]: null });
});

it('round-trips any valid fields', () => {
  fc.assert(
    fc.property(validFields, (fields) => {
      expect(parseIndoorBikeData(encodeEchoBikePacket(fields))).toEqual(fields);
    }),
  );
});

it('returns the true value or null for each field of any truncated packet', () => {
  fc.assert(
    fc.property(validFields, fc.nat(24), (fields, byteCount) => {
      const reading = parseIndoorBikeData(encodeEchoBikePacket(fields).slice(0, byteCount));

      for (const [key, value] of Object.entries(reading)) expect([fields[key], null]).toContain(value);
    }),
  );
});

it('returns null or an in-range value for each field of any bytes', () => {
  const maxValues = { watts: 3000, rpm: 200, speedKmh: 144, totalDistanceM: 0xffffff, totalCalories: 0xfffe };

  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), (packet) =>
      Object.entries(parseIndoorBikeData(packet)).every(
        ([key, value]) => value === null || (value >= 0 && value <= maxValues[key]),
      ),
    ),
    { numRuns: 2000 },
  );
});
