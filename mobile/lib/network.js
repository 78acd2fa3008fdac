import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

/** Keeps `onlineManager` and `focusManager`, which the whole app reads, true to the device. */
export function watchDevice() {
  // The library's own probe would call a third party; the system's word is enough.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const watch = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background');
      // iOS tells an app nothing of a network that came or went while it was in the background.
      if (Platform.OS === 'ios' && state === 'active') NetInfo.refresh();
    });
    return () => watch.remove();
  });
}

/** Whether the device has a network. */
export const isOnline = () => onlineManager.isOnline();

/** Whether the app is in the foreground with a network. */
export const isActive = () => isOnline() && focusManager.isFocused();

/** Calls `listener` when the network comes or goes. Returns a way to stop. */
export const onNetworkChange = (listener) => onlineManager.subscribe(listener);

/** Calls `listener` each time the app is back in the foreground with a network. Returns a way to stop. */
export function onActive(listener) {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe(() => isActive() && listener()),
  );
  return () => stops.forEach((stop) => stop());
}
