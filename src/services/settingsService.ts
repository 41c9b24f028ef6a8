import { createStore } from 'zustand/vanilla';

import type { SettingsRepository } from '@/src/db/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '@/src/domain/settings';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

export interface SettingsService {
  store: ReadonlyStore<Settings>;
  load(): Promise<void>;
  /** Stores `changes`, then publishes them. Rejects, and publishes nothing, when the write fails. */
  update(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsService(settingsRepository: SettingsRepository): SettingsService {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  return {
    store,
    load: async () => store.setState(await settingsRepository.getSettings()),
    update: async (changes) => store.setState(await settingsRepository.updateSettings(changes)),
  };
}
