import { useSyncExternalStore } from 'react';
import { isOnline, onNetworkChange } from '../lib/network';

/** Whether the device has a network. */
export default function useOnline() {
  return useSyncExternalStore(onNetworkChange, isOnline);
}
