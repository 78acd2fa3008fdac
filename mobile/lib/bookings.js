import { callFunction, dataOf } from './api';
import { supabase } from './supabase';

// One call may wait in turn for the gateway, the seller and the gateway again.
const BOOKING_TIMEOUT_MS = 45_000;

const post = (name, body) => callFunction(name, { body, timeout: BOOKING_TIMEOUT_MS });

/** Whether the server said no for good, rather than "not now" or nothing at all. */
export const isRefusal = ({ status }) => [400, 404, 409, 410].includes(status);

/** @returns {Promise<{ quoteId: string, offer: import('@roomwren/rules/booking').Deal }>} */
export const recheckRate = (rateId) => callFunction('recheck', { body: { rateId } });

/**
 * Starts a booking or, given the same request again or its `bookingId`, carries on with it.
 * @returns {Promise<{ booking: object, sheetUrl: string | null }>}
 */
export const sendBooking = (request) => post('book', request);

/** @returns {Promise<{ booking: object }>} */
export const sendCancellation = (bookingId) => post('cancel', { bookingId });

export const sendHandoff = ({ id, rateId }) => callFunction('handoff', { body: { id, rateId } });

/** Gives the account the hand-offs that this device made as a guest. */
export const claimHandoffs = (ids) => dataOf(supabase.rpc('claim_handoffs', { ids }));

/** @returns {Promise<{ bookings: object[], handoffs: object[] }>} */
export const fetchTrips = () => dataOf(supabase.rpc('my_trips'));
