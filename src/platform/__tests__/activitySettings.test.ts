import { OrientationLock } from 'expo-screen-orientation';

import { appState } from '../appState';
import { keepAwake } from '../keepAwake';
import { orientation } from '../orientation';

/** Both libraries' Android modules write to the current activity, and throw when there is none. */
let mockActivity;
const mockTags = new Set();

function mockGetActivity() {
  if (!mockActivity) throw new Error('no current activity');
  return mockActivity;
}

jest.mock('../appState', () => ({ appState: new (jest.requireActual('@/dev/FakeAppState').FakeAppState)() }));
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    const activity = mockGetActivity();
    if (mockTags.size === 0) activity.isKeptAwake = true;
    mockTags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    const activity = mockGetActivity();
    if (mockTags.delete(tag)) activity.isKeptAwake = false;
  },
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: async (lock) => void (mockGetActivity().orientationLock = lock),
}));

function createActivity() {
  mockActivity = { isKeptAwake: false, orientationLock: null };
  appState.setForeground(true);
}

function destroyActivity() {
  appState.setForeground(false);
  mockActivity = null;
}

beforeEach(createActivity);
afterEach(keepAwake.deactivate);

it('keeps the screen on in an activity that is created during a ride', () => {
  keepAwake.activate();

  destroyActivity();
  createActivity();

  expect(mockActivity.isKeptAwake).toBe(true);
});

it('keeps the screen on for the next ride after one that ended with no activity', () => {
  keepAwake.activate();
  destroyActivity();
  keepAwake.deactivate();
  createActivity();

  keepAwake.activate();

  expect(mockActivity.isKeptAwake).toBe(true);
});

it('does not keep the screen on after deactivate and a return to the foreground', () => {
  keepAwake.activate();

  keepAwake.deactivate();
  appState.setForeground(false);
  appState.setForeground(true);

  expect(mockActivity.isKeptAwake).toBe(false);
});

it('applies the latest orientation lock to a new activity', () => {
  orientation.allowRotation();
  destroyActivity();

  orientation.lockPortrait();
  createActivity();

  expect(mockActivity.orientationLock).toBe(OrientationLock.PORTRAIT_UP);
});
