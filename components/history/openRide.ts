import { router } from 'expo-router';

export function openRide(sessionId: string): void {
  router.navigate(`/session/${sessionId}`);
}
