import { isPaymentReturn } from '../lib/paymentReturn';

/**
 * On Android the card sheet's return link reaches the router as well as the sheet's own listener.
 * A running app stays where it is; one that the system closed meanwhile reopens its checkout.
 */
export function redirectSystemPath({ path, initial }) {
  if (!isPaymentReturn(path)) return path;
  return initial ? '/booking' : null;
}
