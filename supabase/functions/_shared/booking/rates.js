// The two things that a traveller does with a rate from a search: quote it, or leave for the seller.
import { dealOf } from '../rules/booking.js';
import { ApiError } from '../rules/errors.js';
import { LIMITS } from '../rules/limits.js';
import { STAY_MESSAGES } from '../rules/stay.js';
import { findRate } from '../search/rates.js';

async function requireRate(rateId) {
  const rate = await findRate(rateId);
  if (rate) return rate;
  throw new ApiError(410, 'rate_gone', "This offer is too old to book. See the hotel's latest.");
}

const notBookable = () =>
  new ApiError(409, 'not_bookable', 'This offer cannot be booked in the app.');

/** Asks the seller for a rate's present price, and keeps the answer as the caller's quote. */
export async function quoteRate({ rpc, gateway, createRateSource }, caller, { rateId }) {
  await rpc('allow_recheck', { caller });
  const { offer, source, hotelId, partnerId, stay } = await requireRate(rateId);
  if (!gateway || !offer.bookableInApp) throw notBookable();

  const rate = { token: offer.token, hotelId, partnerId, stay };
  const present = await createRateSource(source)
    .recheck(rate)
    .catch((error) => {
      console.warn(`Recheck at ${source.id}: ${error.message}`);
      throw new ApiError(502, 'seller_unavailable', `${source.name} is not answering. Try again.`);
    });
  if (!present) throw new ApiError(409, 'sold_out', `${source.name} has sold out of this room.`);
  if (!present.bookableInApp) throw notBookable();

  const quote = await rpc('save_quote', {
    caller,
    quote: {
      rateId,
      sourceId: source.id,
      offer: dealOf(present),
      sellerRate: { ...rate, token: present.token },
      lifetimeMs: LIMITS.rateLifetimeMs,
    },
  });
  if (!quote) throw new ApiError(400, 'check_in_past', STAY_MESSAGES.check_in_past);
  return quote;
}

/** Records that the caller opened a seller's page. The price is the search's, not the caller's. */
export async function logHandoff({ rpc }, caller, { id, rateId }) {
  const { offer, source, hotelId, stay } = await requireRate(rateId);
  if (!offer.deepLink) throw new ApiError(409, 'no_link', 'This offer has no page of its own.');
  const copy = { ...dealOf(offer), deepLink: offer.deepLink };
  await rpc('store_handoff', {
    caller,
    handoff: { id, rateId, sourceId: source.id, hotelId, stay, offer: copy },
  });
  return { id };
}
