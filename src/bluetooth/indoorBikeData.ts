import { READING_RANGES } from '@/src/domain/readingRanges';
import type { BikeReading } from '@/src/domain/readings';

import { isBitSet, readUnsigned } from './packetFields';

interface Field {
  flagBit: number;
  byteCount: number;
  /** Absent for a field that is only skipped. */
  target?: { key: keyof BikeReading; divisor: number; maxValue: number };
}

const FLAGS_BYTE_COUNT = 2;

/** Bit 0 is "More Data": unlike the other bits, it is clear when its field, the speed, is present. */
const MORE_DATA_MASK = 0b1;

/** In wire order. The fields after total energy are not used, and neither is the console's relayed heart rate. */
const FIELDS: readonly Field[] = [
  { flagBit: 0, byteCount: 2, target: { key: 'speedKmh', divisor: 100, maxValue: 144 } },
  { flagBit: 1, byteCount: 2 }, // Average speed
  { flagBit: 2, byteCount: 2, target: { key: 'rpm', divisor: 2, maxValue: READING_RANGES.rpm.max } },
  { flagBit: 3, byteCount: 2 }, // Average cadence
  { flagBit: 4, byteCount: 3, target: { key: 'totalDistanceM', divisor: 1, maxValue: 0xffffff } },
  { flagBit: 5, byteCount: 2 }, // Resistance
  // Power is signed. Read as unsigned, a negative value exceeds maxValue.
  { flagBit: 6, byteCount: 2, target: { key: 'watts', divisor: 1, maxValue: READING_RANGES.watts.max } },
  { flagBit: 7, byteCount: 2 }, // Average power
  // 0xffff means "unavailable".
  { flagBit: 8, byteCount: 2, target: { key: 'totalCalories', divisor: 1, maxValue: 0xfffe } },
];

/** Parses an Indoor Bike Data (0x2AD2) notification, up to its first incomplete field. Never throws. */
export function parseIndoorBikeData(packet: Uint8Array): BikeReading {
  const reading: BikeReading = {
    watts: null,
    rpm: null,
    speedKmh: null,
    totalDistanceM: null,
    totalCalories: null,
  };
  const flags = readUnsigned(packet, 0, FLAGS_BYTE_COUNT);
  if (flags === null) return reading;

  let offset = FLAGS_BYTE_COUNT;
  for (const { flagBit, byteCount, target } of FIELDS) {
    if (!isBitSet(flags ^ MORE_DATA_MASK, flagBit)) continue;
    const rawValue = readUnsigned(packet, offset, byteCount);
    if (rawValue === null) break;
    offset += byteCount;
    if (!target) continue;
    const value = rawValue / target.divisor;
    if (value <= target.maxValue) reading[target.key] = value;
  }
  return reading;
}
