import { router } from 'expo-router';

/** Closes every screen above the tabs, so that Back cannot return to one. */
export function openHistory(): void {
  router.dismissTo('/history');
}
