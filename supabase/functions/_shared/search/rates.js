import { rpc } from '../http/database.js';
import { LIMITS } from '../rules/limits.js';
import { readOfferId, sourceOfferAt } from '../rules/wire.js';

/**
 * Finds a full-depth offer by its id, for up to two hours after it has expired.
 * @param {string} rateId
 * @returns {Promise<{ offer: object, source: object, hotelId: string, partnerId?: string,
 *   stay: import('../rules/stay.js').Stay, expiresAt: number } | null>} `offer` is as the source
 *   gave it, `source` is a row of `sources`, and `expiresAt` is in milliseconds since 1970.
 */
export async function findRate(rateId) {
  const pointer = readOfferId(rateId);
  const answer = pointer && (await rpc('find_answer', { answer_id: pointer.answerId }));
  if (!answer || pointer.at >= answer.offers.total.length) return null;

  const { stay, partnerId, tokens } = answer.bookingKeys;
  const offer = { ...sourceOfferAt(answer.offers, pointer.at), token: tokens[pointer.at] };
  const expiresAt = answer.fetchedAt + LIMITS.rateLifetimeMs;
  return { offer, source: answer.source, hotelId: offer.hotelId, partnerId, stay, expiresAt };
}
