export interface Characteristic {
  serviceUuid: string;
  uuid: string;
}

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export const FITNESS_MACHINE_SERVICE = expandUuid('1826');
export const HEART_RATE_SERVICE = expandUuid('180d');

export const INDOOR_BIKE_DATA: Characteristic = {
  serviceUuid: FITNESS_MACHINE_SERVICE,
  uuid: expandUuid('2ad2'),
};
export const FITNESS_MACHINE_CONTROL_POINT: Characteristic = {
  serviceUuid: FITNESS_MACHINE_SERVICE,
  uuid: expandUuid('2ad9'),
};
export const HEART_RATE_MEASUREMENT: Characteristic = {
  serviceUuid: HEART_RATE_SERVICE,
  uuid: expandUuid('2a37'),
};
