import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onPress` instead of navigating. Null leaves the button alone. */
export function useBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (!onPress || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
