import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useCheckoutStore } from '../stores/checkout';

/** At launch, goes back to a payment that was under way, unless a link asked for another screen. */
export default function useInterruptedCheckout() {
  const router = useRouter();
  const pathname = usePathname();
  const reopen = useEffectEvent(() => {
    if (pathname === '/' && useCheckoutStore.getState().attempt) router.push('/booking');
  });
  useEffect(() => reopen(), []);
}
