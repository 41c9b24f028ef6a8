import { FITNESS_MACHINE_SERVICE, HEART_RATE_SERVICE } from '@/src/bluetooth/gatt';
import type { Device } from '@/src/domain/device';
import type { Clock } from '@/src/utils/clock';

import { FakeBleTransport } from '../bluetooth/FakeBleTransport';

export const SCRIPTED_BIKE: Device = { id: 'scripted-bike', kind: 'bike', name: 'ECHO_BIKE_000001' };
export const SCRIPTED_STRAP: Device = { id: 'scripted-strap', kind: 'hrStrap', name: 'Polar H10 000001' };

/** A bike and a strap that send only the packets that they are given. */
export function createScriptedDevices(clock: Clock) {
  const bleTransport = new FakeBleTransport(clock);
  return {
    bleTransport,
    bike: bleTransport.addPeripheral({ ...SCRIPTED_BIKE, serviceUuids: [FITNESS_MACHINE_SERVICE] }),
    strap: bleTransport.addPeripheral({ ...SCRIPTED_STRAP, serviceUuids: [HEART_RATE_SERVICE] }),
  };
}

export type ScriptedDevices = ReturnType<typeof createScriptedDevices>;
