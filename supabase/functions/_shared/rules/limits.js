/** Fixed limits of the product. How often a caller may act is a setting, in `rate_limits`. */
export const LIMITS = {
  requestBytes: 64 * 1024,
  partnerReplyBytes: 5 * 1024 * 1024,
  destinationChars: 100,
  specialRequestChars: 500,
  areas: 20,
  hotels: 2000,
  rooms: 5,
  guestsPerRoom: 8,
  nights: 30,
  daysAhead: 500,
  sourceTimeoutMs: 8000,
  rateLifetimeMs: 15 * 60_000,
};
