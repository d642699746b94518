import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button, unless `onBack` is null. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
