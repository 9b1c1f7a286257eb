import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given and its screen is in front, Android's back button calls it in place of leaving. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const active = useIsFocused() && onBack !== undefined && Platform.OS === 'android';
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!active) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
