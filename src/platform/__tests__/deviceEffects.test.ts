import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { OrientationLock, lockAsync } from 'expo-screen-orientation';

import { haptics } from '../haptics';
import { keepAwake } from '../keepAwake';
import { orientation } from '../orientation';
import { openSettings } from '../systemSettings';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

describe.each([
  ['a tap haptic', () => haptics.play('tap'), impactAsync, ['light']],
  ['a transition haptic', () => haptics.play('transition'), notificationAsync, ['warning']],
  ['keepAwake.activate', keepAwake.activate, activateKeepAwakeAsync, ['ride']],
  ['keepAwake.deactivate', keepAwake.deactivate, deactivateKeepAwake, ['ride']],
  ['allowRotation', orientation.allowRotation, lockAsync, [OrientationLock.DEFAULT]],
  ['lockPortrait', orientation.lockPortrait, lockAsync, [OrientationLock.PORTRAIT_UP]],
  ['openSettings', openSettings, Linking.openSettings, []],
])('%s', (_name, runEffect, libraryFunction, expectedArguments) => {
  beforeEach(() => libraryFunction.mockReset());

  it('makes one library call', () => {
    runEffect();

    expect(libraryFunction.mock.calls).toEqual([expectedArguments]);
  });

  it('does not throw when the library does', () => {
    libraryFunction.mockImplementation(() => {
      throw new Error('no current activity');
    });

    expect(runEffect).not.toThrow();
  });
});
