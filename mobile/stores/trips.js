import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import {
  claimHandoffs,
  fetchTrips,
  isRefusal,
  sendBooking,
  sendCancellation,
  sendHandoff,
} from '../lib/bookings';
import { openSellerPage } from '../lib/sellerPage';
import { isUpcoming } from '../utils/trips';
import { showToast } from './messages';
import { createSavedStore } from './savedStore';
import { useSessionStore } from './session';
import { tripSchema } from './tripSchema';

const MOST_VISITS = 30;
const NO_TRIPS = { bookings: [], handoffs: [], visits: [], loaded: false, error: null };
const handoffEntries = { id: v.string(), openedAt: v.string() };

/**
 * The account's `bookings` and `handoffs`, as many as the server sends. `visits` are hand-offs
 * made on this device that no account holds yet.
 */
export const useTripStore = createSavedStore('trips', {
  initial: NO_TRIPS,
  schema: {
    bookings: v.array(tripSchema({ id: v.string(), status: v.string() })),
    handoffs: v.array(tripSchema(handoffEntries)),
    visits: v.array(tripSchema(handoffEntries)),
    loaded: v.boolean(),
  },
});

const { getState } = useTripStore;

// Counts changes, so that a list which was fetched before one never overwrites it.
let revision = 0;
function change(update) {
  revision += 1;
  useTripStore.setState(update);
}

const without = (items, unwanted) => items.filter(({ id }) => !unwanted.some((it) => it.id === id));

/** One of the traveller's bookings, or undefined. */
export const useBooking = (id) =>
  useTripStore(({ bookings }) => bookings.find((booking) => booking.id === id));

/** How many stays are booked, or being booked, and not yet over. */
export const useUpcomingCount = () =>
  useTripStore(({ bookings }) => bookings.filter((it) => isUpcoming(it, Date.now())).length);

/** Takes the server's latest word on one booking. */
export const rememberBooking = (booking) =>
  change(({ bookings }) => ({
    bookings: [booking, ...without(bookings, [booking])].filter(({ isTrip }) => isTrip),
  }));

export const forgetTrips = () => change(NO_TRIPS);

export async function cancelBooking(id) {
  const { booking } = await sendCancellation(id);
  if (useSessionStore.getState().user) rememberBooking(booking);
  return booking;
}

async function sendVisit(visit) {
  // A visit whose rate the server has forgotten stays on the device alone.
  const sent = await sendHandoff(visit).then(() => true, isRefusal);
  if (!sent) return;
  change(({ visits }) => ({
    visits: visits.map((other) => (other.id === visit.id ? { ...other, sent } : other)),
  }));
}

/** Opens the seller's page for an offer. */
export const showSellerPage = ({ deepLink }) =>
  openSellerPage(deepLink).catch(() => showToast("The seller's page couldn't be opened", 'bad'));

/** Opens the seller's page first, and tells the server now or at a later refresh. */
export function handOff(trip) {
  showSellerPage(trip.offer);
  const visit = { ...trip, id: randomUUID(), openedAt: new Date().toISOString(), sent: false };
  change(({ visits }) => ({ visits: [visit, ...visits].slice(0, MOST_VISITS) }));
  return sendVisit(visit);
}

async function loadAccountTrips() {
  if (!useSessionStore.getState().user) return;
  const startedAt = revision;
  const { visits } = getState();
  if (visits.length > 0) await claimHandoffs(visits.map(({ id }) => id));
  const trips = await fetchTrips();
  if (revision !== startedAt) await loadAccountTrips();
  else change({ ...trips, visits: without(visits, trips.handoffs), loaded: true, error: null });
}

/** Brings trips up to date. A failure keeps the saved copy and is left in `error`. */
export async function refreshTrips() {
  const unsent = getState().visits.filter(({ sent }) => !sent);
  try {
    await Promise.all(unsent.map(sendVisit));
    await loadAccountTrips();
    const unsettled = getState().bookings.filter(({ settled }) => !settled);
    if (unsettled.length === 0) return;
    await Promise.all(unsettled.map(({ id }) => sendBooking({ bookingId: id })));
    await loadAccountTrips();
  } catch (error) {
    useTripStore.setState({ error });
  }
}
