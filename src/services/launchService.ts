import { createStore } from 'zustand/vanilla';

import { NewerSchemaError } from '@/src/db/migrations';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

export type LaunchStatus = 'loading' | 'ready' | 'databaseFailed' | 'databaseTooNew';

export interface LaunchService {
  store: ReadonlyStore<{ status: LaunchStatus }>;
  /** Never rejects: a failure becomes the status. Call it again to retry. */
  start(): Promise<void>;
}

/** `startServices` opens the database and loads what the first screen needs. */
export function createLaunchService(startServices: () => Promise<void>): LaunchService {
  const store = createStore<{ status: LaunchStatus }>(() => ({ status: 'loading' }));
  return {
    store,
    async start() {
      store.setState({ status: 'loading' });
      try {
        await startServices();
        store.setState({ status: 'ready' });
      } catch (error) {
        store.setState({ status: error instanceof NewerSchemaError ? 'databaseTooNew' : 'databaseFailed' });
      }
    },
  };
}
