import type { BikeReading, HrReading } from '@/src/domain/readings';

import type { BleConnection } from './bleTransport';
import {
  FITNESS_MACHINE_CONTROL_POINT,
  HEART_RATE_MEASUREMENT,
  INDOOR_BIKE_DATA,
  type Characteristic,
} from './gatt';
import { parseHeartRateMeasurement } from './heartRateMeasurement';
import { parseIndoorBikeData } from './indoorBikeData';

/** All that differs between the bike's link and the heart rate link. */
export interface SensorProfile<Reading> {
  characteristic: Characteristic;
  parsePacket(packet: Uint8Array): Reading;
  /** Requested before subscribing, when packets can exceed Android's default 20-byte payload. */
  mtu?: number;
  /** Called once per connection, when the first packet is overdue. Never rejects. */
  requestData?(connection: BleConnection): Promise<void>;
}

const REQUEST_CONTROL_OPCODE = 0x00;
const START_OPCODE = 0x07;

export const BIKE_PROFILE: SensorProfile<BikeReading> = {
  characteristic: INDOOR_BIKE_DATA,
  parsePacket: parseIndoorBikeData,
  mtu: 185,
  async requestData(connection) {
    for (const opcode of [REQUEST_CONTROL_OPCODE, START_OPCODE]) {
      // The console normally needs neither write, so a refusal is not a fault.
      await connection.write(FITNESS_MACHINE_CONTROL_POINT, Uint8Array.of(opcode)).catch(() => undefined);
    }
  },
};

export const HR_PROFILE: SensorProfile<HrReading> = {
  characteristic: HEART_RATE_MEASUREMENT,
  parsePacket: parseHeartRateMeasurement,
};
