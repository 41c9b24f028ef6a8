import { createSimulatedDevices } from '@/dev/bluetooth/simulatedDevices';
import { createHeadlessPlatform } from '@/dev/createHeadlessPlatform';
import type { NodeDatabase } from '@/dev/NodeDatabase';
import { VirtualClock } from '@/dev/VirtualClock';
import { createApp } from '@/src/createApp';
import type { PlatformServices } from '@/src/services/platformServices';

export interface TestAppOptions {
  clock?: VirtualClock;
  /** Pass the database of an earlier app to relaunch on its data. */
  database?: NodeDatabase;
  /** Replaces stand-ins, for example with a real adapter over a double of its library. */
  overrides?: Partial<PlatformServices>;
}

/** The whole app without its screens, launched on real SQLite, a virtual clock and simulated devices. */
export async function launchTestApp({
  clock = new VirtualClock(),
  database,
  overrides,
}: TestAppOptions = {}) {
  const devices = createSimulatedDevices(clock);
  const platform = createHeadlessPlatform({ clock, bleTransport: devices.bleTransport, database });
  const app = createApp({ ...platform, ...overrides });
  await app.launch.start();
  return { app, platform, clock, ...devices };
}

export type TestApp = Awaited<ReturnType<typeof launchTestApp>>;
