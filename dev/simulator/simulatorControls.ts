import type { FakeSensor } from '@/dev/bluetooth/FakeSensor';
import type { SimulatedDevices } from '@/dev/bluetooth/simulatedDevices';
import type { BluetoothState } from '@/src/bluetooth/bleTransport';
import type { FakeHealthSink } from '@/test/support/FakeHealthSink';

const SHORT_DROP_MS = 20_000;
const SLOW_CONNECT_MS = 6000;
const ENDLESS_CONNECT_MS = 3_600_000;

export interface SimulatorControl {
  title: string;
  /** The actions by label. The first describes the state that the stand-ins start in. */
  options: Record<string, () => void>;
  /** True when the options are events, so that none stays selected. */
  isMomentary?: boolean;
}

function createLinkControl(title: string, sensors: readonly FakeSensor[]): SimulatorControl {
  return {
    title,
    isMomentary: true,
    options: {
      'Drop for 20 s': () => sensors.forEach((sensor) => sensor.drop(SHORT_DROP_MS)),
      'Drop for good': () => sensors.forEach((sensor) => sensor.drop()),
      'Bring back': () => sensors.forEach((sensor) => sensor.restore()),
    },
  };
}

export function createSimulatorControls(
  devices: SimulatedDevices,
  healthSink: FakeHealthSink,
): SimulatorControl[] {
  const { bleTransport, rider } = devices;
  const bikes = [devices.bike, devices.secondBike];
  const hrSources = [devices.strap, devices.watch];

  const setBpm = (bpm: number | null) => () => hrSources.forEach((source) => source.setSteadyBpm(bpm));
  const setBluetoothState = (state: BluetoothState) => () => bleTransport.setState(state);
  const setScanOutcome = (outcome: 'found' | 'empty' | 'locationOff') => () => {
    bleTransport.isScanEmpty = outcome === 'empty';
    bleTransport.scanFailure = outcome === 'locationOff' ? outcome : null;
  };
  const setConnectDelay = (delayMs: number) => () => {
    for (const { peripheral } of [...bikes, ...hrSources]) peripheral.connectDelayMs = delayMs;
  };

  return [
    {
      title: 'Effort',
      options: {
        'Follow the ride': () => rider.setEffort(null),
        'Steady 200 W': () => rider.setEffort({ watts: 200 }),
        Stop: () => rider.setEffort({ rpm: 0 }),
        Easy: () => rider.setEffort({ rpm: 40 }),
        Hard: () => rider.setEffort({ rpm: 66 }),
        Sprint: () => rider.setEffort({ rpm: 86 }),
      },
    },
    {
      title: 'Heart rate',
      options: {
        'Follow the effort': setBpm(null),
        '100 bpm': setBpm(100),
        '125 bpm': setBpm(125),
        '140 bpm': setBpm(140),
        '175 bpm': setBpm(175),
      },
    },
    createLinkControl('Bike link', bikes),
    createLinkControl('Heart rate link', hrSources),
    {
      title: 'Bluetooth',
      options: {
        On: setBluetoothState('poweredOn'),
        Off: setBluetoothState('poweredOff'),
        'Permission denied': setBluetoothState('unauthorized'),
      },
    },
    {
      title: 'Scan',
      options: {
        'Finds devices': setScanOutcome('found'),
        Empty: setScanOutcome('empty'),
        'Location off': setScanOutcome('locationOff'),
      },
    },
    {
      title: 'Connect',
      options: {
        Instant: setConnectDelay(0),
        Slow: setConnectDelay(SLOW_CONNECT_MS),
        'Times out': setConnectDelay(ENDLESS_CONNECT_MS),
      },
    },
    {
      title: 'Health store',
      options: {
        Grant: () => healthSink.setBehavior('grant'),
        Deny: () => healthSink.setBehavior('deny'),
        Fail: () => healthSink.setBehavior('fail'),
        'Partly grant': () => healthSink.setBehavior('partlyGrant'),
        Unavailable: () => healthSink.setBehavior('unavailable'),
      },
    },
  ];
}
