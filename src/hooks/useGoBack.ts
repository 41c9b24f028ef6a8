import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** The returned function leaves this screen once, however often it is called, also when a link opened it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    // Not router.back(): it is queued, so the screen would still be focused for a second tap.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation]);
}
