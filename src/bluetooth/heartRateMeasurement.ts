import { READING_RANGES } from '@/src/domain/readingRanges';
import type { HrReading } from '@/src/domain/readings';

import { isBitSet, readUnsigned } from './packetFields';

const WIDE_VALUE_BIT = 0;
const CONTACT_DETECTED_BIT = 1;
const CONTACT_SUPPORTED_BIT = 2;

/** Parses a Heart Rate Measurement (0x2A37) notification. Never throws. */
export function parseHeartRateMeasurement(packet: Uint8Array): HrReading {
  const flags = readUnsigned(packet, 0, 1);
  if (flags === null) return { bpm: null };

  const isContactLost = isBitSet(flags, CONTACT_SUPPORTED_BIT) && !isBitSet(flags, CONTACT_DETECTED_BIT);
  const bpm = readUnsigned(packet, 1, isBitSet(flags, WIDE_VALUE_BIT) ? 2 : 1);
  const { min, max } = READING_RANGES.bpm;
  const isValid = !isContactLost && bpm !== null && bpm >= min && bpm <= max;
  return { bpm: isValid ? bpm : null };
}
