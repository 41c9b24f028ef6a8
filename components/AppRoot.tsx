import '@/global.css';

import { ExpoRoot } from 'expo-router';

import type { App } from '@/src/createApp';
import { AppContext } from '@/src/hooks/useApp';

const routes = require.context('../app');

/** The whole user interface of `app`. Both entry points render it. */
export function AppRoot({ app }: { app: App }) {
  return (
    <AppContext value={app}>
      <ExpoRoot context={routes} />
    </AppContext>
  );
}
