import { router } from 'expo-router';

/** Opens Device Scan over the live screen. The ride goes on behind it. */
export function openScan(): void {
  router.navigate('/scan');
}
