import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A phone's screen reader does not say where its focus is, so with one a list always holds still. */
export default function useScreenReaderHold(hold) {
  const holdIf = useEffectEvent((isReading) => isReading && hold());
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    AccessibilityInfo.isScreenReaderEnabled().then((isReading) => holdIf(isReading));
    const watch = AccessibilityInfo.addEventListener('screenReaderChanged', (on) => holdIf(on));
    return () => watch.remove();
  }, []);
}
