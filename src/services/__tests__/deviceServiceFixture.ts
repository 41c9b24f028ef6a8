import { createSimulatedDevices } from '@/dev/bluetooth/simulatedDevices';
import { FakeAppState } from '@/dev/FakeAppState';
import { VirtualClock } from '@/dev/VirtualClock';
import { createDeviceRepository } from '@/src/db/deviceRepository';
import { openTestDatabase } from '@/test/support/openTestDatabase';

import { createDeviceService } from '../deviceService';

/** `remembered` names simulated devices, least recently connected first. */
export async function setUp({ remembered = [] } = {}) {
  const clock = new VirtualClock();
  const appState = new FakeAppState();
  const simulated = createSimulatedDevices(clock);
  const { database, queue } = await openTestDatabase();
  const deviceRepository = createDeviceRepository(queue);
  for (const [index, key] of remembered.entries()) {
    await deviceRepository.saveDevice({ ...simulated[key].device, lastConnectedAt: index });
  }
  const service = createDeviceService({
    deviceRepository,
    bleTransport: simulated.bleTransport,
    clock,
    appState,
  });
  return {
    ...simulated,
    clock,
    appState,
    database,
    deviceRepository,
    service,
    async launch() {
      await service.start();
      await clock.advance(0);
    },
    getStates: () => [service.bikeLink.store.getState().state, service.hrLink.store.getState().state],
  };
}

export async function setUpConnected() {
  const context = await setUp({ remembered: ['bike', 'strap'] });
  await context.launch();
  return context;
}
