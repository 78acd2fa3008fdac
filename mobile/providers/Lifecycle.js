import { useDeferredValue, useEffect } from 'react';
import useInterruptedCheckout from '../hooks/useInterruptedCheckout';
import { watchSession } from '../lib/auth';
import { onActive } from '../lib/network';
import { onStorageFailure } from '../lib/storage';
import { forgetAccount, syncAccount } from '../stores/account';
import { showToast } from '../stores/messages';
import { saveProfileChanges } from '../stores/profileSync';
import { refreshReference } from '../stores/reference';

function catchUp() {
  refreshReference();
  syncAccount();
}

function Chores() {
  useInterruptedCheckout();
  useEffect(() => {
    catchUp();
    const stops = [
      onActive(catchUp),
      watchSession(forgetAccount),
      saveProfileChanges(),
      onStorageFailure(() =>
        showToast("This device couldn't save your changes. Is it full?", 'bad'),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}

/** Runs what the app does by itself: at launch, and each time it is back online or in front. */
export default function Lifecycle() {
  // On Android the router's path is "/" until the first screen is drawn, whatever link opened it.
  const isDrawn = useDeferredValue(true, false);
  return isDrawn && <Chores />;
}
