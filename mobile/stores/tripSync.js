import { forgetCheckout, resumeCheckout } from './checkout';
import { forgetTrips, refreshTrips } from './trips';

/** Catches up with the server: an interrupted checkout, hand-offs and bookings. Never rejects. */
export const syncTrips = () => Promise.all([resumeCheckout(), refreshTrips()]);

/** Clears the account's trips, guest details and checkout from the device. */
export function forgetAccountTrips() {
  forgetCheckout();
  forgetTrips();
}
