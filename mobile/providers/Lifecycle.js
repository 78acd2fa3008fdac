import { useEffect } from 'react';
import { onActive } from '../lib/network';
import { onStorageFailure } from '../lib/storage';
import { showToast } from '../stores/messages';
import { refreshReference } from '../stores/reference';

/** Runs what the app does by itself: at launch, and each time it is back online or in front. */
export default function Lifecycle() {
  useEffect(() => {
    refreshReference();
    const stops = [
      onActive(refreshReference),
      onStorageFailure(() =>
        showToast("This device couldn't save your changes. Is it full?", 'bad'),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}
