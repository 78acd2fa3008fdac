import { ACTIONS } from './actions.js';
import { FLOW } from './flow.js';

/**
 * All that booking needs from outside.
 * @typedef {object} Ports
 * @property {(name: string, args?: object) => Promise<any>} rpc Calls a SQL function.
 * @property {import('../payments/protocol.js').PaymentGateway | null} gateway
 * @property {(source: object) => object} createRateSource
 * @property {number} verifyCutoffMinutes When a seller's "not found" becomes final.
 * @property {(booking: object, error: Error) => void} onSilence Told of each unanswered call.
 */

/**
 * Moves a booking on from wherever it stands, until it is at rest or has to wait. Each step is
 * stored before the next begins. Anyone may call this at any time: without the lease it does
 * nothing.
 * @param {Ports} ports
 * @param {string} bookingId
 */
export async function advance(ports, bookingId) {
  let booking = await ports.rpc('lease_booking', { booking_id: bookingId });
  while (booking?.due_at) booking = await takeStep(ports, booking);
}

/** Returns the booking at its next step; null where it must wait, or the lease has lapsed. */
async function takeStep(ports, booking) {
  const lease = { booking_id: booking.id, token: booking.lease_token };
  const result = await ACTIONS[booking.step](booking, ports).catch((error) => {
    ports.onSilence(booking, error);
    return null;
  });
  if (!result) {
    await ports.rpc('postpone_booking', lease);
    return null;
  }

  const { outcome, ...learnt } = result;
  const move = FLOW[booking.step].on[outcome];
  const next = FLOW[move.step];
  const changes = { ...learnt, ...move, status: next.status };
  return ports.rpc('save_booking_step', { ...lease, changes, at_rest: !next.on });
}
