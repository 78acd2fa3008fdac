import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given and its screen is on top, Android's Back calls it in place of leaving. */
export default function useHardwareBack(onBack) {
  const focused = useIsFocused();
  const handle = useEffectEvent(() => {
    onBack?.();
    return Boolean(onBack);
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !focused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, [focused]);
}
