import { PermissionsAndroid, Platform, type Permission } from 'react-native';

import { ANDROID_12_API_LEVEL } from './androidApiLevels';

/** iOS has no runtime request: it prompts when the central is created, and reports a refusal as a state. */
function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasRuntimePermissions(): Promise<boolean> {
  const grants = await Promise.all(
    getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return grants.every(Boolean);
}

export async function requestRuntimePermissions(): Promise<void> {
  if (!(await hasRuntimePermissions())) await PermissionsAndroid.requestMultiple(getRequiredPermissions());
}
