import * as Linking from 'expo-linking';

import { runBestEffort } from './runBestEffort';

export function openSettings(): void {
  runBestEffort(Linking.openSettings);
}
