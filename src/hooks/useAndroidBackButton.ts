import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while `onPress` is not null. The latest handler wins. */
export function useAndroidBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (!onPress || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
