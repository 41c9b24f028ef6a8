import { createSettingsRepository } from '@/src/db/settingsRepository';
import { openTestDatabase } from '@/test/support/openTestDatabase';

import { createSettingsService } from '../settingsService';

async function setUpService() {
  const { database, queue } = await openTestDatabase();
  const repository = createSettingsRepository(queue);
  return { database, repository, service: createSettingsService(repository) };
}

it('loads every setting that an earlier launch stored', async () => {
  const { repository, service } = await setUpService();
  const expected = {
    maxHr: 182,
    isMaxHrSet: true,
    zoneUpperPct: [55.5, 68, 79, 91],
    zone2LowBpm: 120,
    zone2HighBpm: 135,
    units: 'imperial',
    audioCues: false,
    healthSync: false,
  };
  await service.update(expected);

  const relaunchedService = createSettingsService(repository);
  await relaunchedService.load();

  expect(relaunchedService.store.getState()).toEqual(expected);
});

it('keeps both of two concurrent changes', async () => {
  const { service } = await setUpService();

  await Promise.all([service.update({ units: 'imperial' }), service.update({ audioCues: false })]);

  expect(service.store.getState()).toMatchObject({ units: 'imperial', audioCues: false });
});

it('publishes nothing when the write fails', async () => {
  const { database, service } = await setUpService();
  database.writeError = new Error('disk full');

  await expect(service.update({ units: 'imperial' })).rejects.toThrow('disk full');

  expect(service.store.getState().units).toBe('metric');
});
