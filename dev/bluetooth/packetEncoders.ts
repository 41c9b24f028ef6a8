const ECHO_BIKE_FLAGS = 0x0bde;
const ECHO_BIKE_PACKET_BYTE_COUNT = 25;
const HR_FLAGS_WITH_RR_INTERVAL = 0x10;
const RR_UNITS_PER_MINUTE = 60 * 1024;

export interface EchoBikeFields {
  watts?: number;
  rpm?: number;
  speedKmh?: number;
  totalDistanceM?: number;
  totalCalories?: number;
}

/** An Indoor Bike Data packet in the Echo Bike's layout. Omitted fields, averages and elapsed time are 0. */
export function encodeEchoBikePacket({
  watts = 0,
  rpm = 0,
  speedKmh = 0,
  totalDistanceM = 0,
  totalCalories = 0,
}: EchoBikeFields): Uint8Array {
  const view = new DataView(new ArrayBuffer(ECHO_BIKE_PACKET_BYTE_COUNT));
  view.setUint16(0, ECHO_BIKE_FLAGS, true);
  view.setUint16(2, Math.round(speedKmh * 100), true);
  view.setUint16(6, Math.round(rpm * 2), true);
  view.setUint16(10, totalDistanceM & 0xffff, true);
  view.setUint8(12, totalDistanceM >>> 16);
  view.setInt16(13, watts, true);
  view.setUint16(17, totalCalories, true);
  return new Uint8Array(view.buffer);
}

/** A Heart Rate Measurement packet with one RR interval, as a Polar H10 sends it. */
export function encodeHeartRatePacket(bpm: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(4));
  view.setUint8(0, HR_FLAGS_WITH_RR_INTERVAL);
  view.setUint8(1, bpm);
  view.setUint16(2, Math.round(RR_UNITS_PER_MINUTE / bpm), true);
  return new Uint8Array(view.buffer);
}
