import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Dimensions } from 'react-native';

import { TAB_ROLE } from '@/components/ui/SpringPressable';
import { AppContext } from '@/src/hooks/useApp';

import { launchTestApp, type TestApp, type TestAppOptions } from './launchTestApp';

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };

/** Long enough for the zero-delay timers and animation frames of the router and lists. */
const UI_SETTLE_MS = 50;

let currentApp: TestApp | null = null;

function setWindowSize(size: typeof PORTRAIT) {
  const dimensions = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

function stopCurrentApp() {
  currentApp?.app.stop();
  void currentApp?.platform.fileTransfer.removeAllFiles();
  currentApp = null;
}

afterEach(() => act(stopCurrentApp));

/** Moves the app's clock by `durationMs`, then lets the screens and their queries settle. */
export async function advanceTime(durationMs = 0) {
  await act(async () => currentApp?.clock.advance(durationMs));
  await act(async () => {
    jest.advanceTimersByTime(UI_SETTLE_MS);
    await currentApp?.clock.advance(0);
  });
}

interface RenderAppOptions extends TestAppOptions {
  initialUrl?: string;
  /** Runs after the launch and before the first render. */
  prepare?: (testApp: TestApp) => unknown;
}

/** Launches the app and renders its real routes. A second call kills the first app, as the system would. */
export async function renderApp({ initialUrl = '/', prepare, ...options }: RenderAppOptions = {}) {
  if (currentApp) screen.unmount();
  stopCurrentApp();
  setWindowSize(PORTRAIT);
  const testApp = await launchTestApp(options);
  currentApp = testApp;
  await prepare?.(testApp);

  const { getPathname } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppContext value={testApp.app}>{children}</AppContext>,
  });
  await advanceTime();
  return { ...testApp, getPathname };
}

/** Presses the control with this accessible name, and lets the result settle. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role === 'tab' ? TAB_ROLE : role, { name }));
  await advanceTime();
}

export async function rotateTo(size: typeof PORTRAIT) {
  act(() => setWindowSize(size));
  await advanceTime();
}

/** Android only. Resolves to true when nothing handled the press, so that the system would leave the app. */
export async function pressAndroidBack() {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
  const hasLeftApp = exitApp.mock.calls.length > 0;
  exitApp.mockRestore();
  return hasLeftApp;
}
