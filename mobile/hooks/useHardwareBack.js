import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's Back calls it in place of leaving the screen. */
export default function useHardwareBack(onBack) {
  const handle = useEffectEvent(() => {
    onBack?.();
    return Boolean(onBack);
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, []);
}
