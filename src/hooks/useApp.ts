import { createContext, use } from 'react';

import type { App } from '@/src/createApp';

export const AppContext = createContext<App | null>(null);

/** The services and stores. For hooks only: a component uses the hook of its feature. */
export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp must be called inside an AppContext provider');
  return app;
}
