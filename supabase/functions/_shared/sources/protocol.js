// The JSON protocol that partners implement. The files in docs/schemas are made from it.
import * as v from 'valibot';
import { LIMITS } from '../rules/limits.js';
import { MEALS } from '../rules/offers.js';
import { PRICE_UNITS } from '../rules/price.js';
import { staySchema } from '../rules/stay.js';

const INSTANT = /^2\d{3}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:\d\d)$/;

const minorUnits = v.pipe(v.number(), v.integer());
const token = v.pipe(v.string(), v.regex(/^[ -~]{1,2000}$/));
const confirmationCode = v.pipe(v.string(), v.regex(/^[!-~][ -~]{0,63}$/));
const per = v.optional(v.picklist(PRICE_UNITS));

const charge = v.object({
  kind: v.picklist(['tax', 'fee']),
  amount: v.nullable(minorUnits),
  per,
  paid: v.picklist(['included', 'on_top', 'at_hotel']),
});

// A search reads tens of thousands of these, so the schema is flat and has no defaults or
// transforms: a field that is left out costs nothing.
const offer = v.object({
  hotelId: v.string(),
  room: v.string(),
  currency: v.string(),
  amount: v.nullable(minorUnits),
  per,
  charges: v.optional(v.array(charge)),
  cancelUntil: v.nullish(v.pipe(v.string(), v.regex(INSTANT))),
  meal: v.optional(v.picklist(MEALS)),
  earnsPoints: v.optional(v.boolean()),
  bookableInApp: v.optional(v.boolean()),
  token: v.nullish(token),
  deepLink: v.nullish(v.string()),
});

const rate = { token, hotelId: v.string(), ...staySchema.entries };
const booking = v.object({ bookingId: v.string() });

/** Each call's request and reply. A call is a POST to its name under the source's address. */
export const PARTNER_CALLS = {
  search: {
    request: v.object({
      hotelIds: v.pipe(v.array(v.string()), v.minLength(1), v.maxLength(LIMITS.hotels)),
      depth: v.picklist(['list', 'full']),
      ...staySchema.entries,
      currency: v.string(),
    }),
    reply: v.object({ offers: v.array(offer) }),
  },
  recheck: { request: v.object(rate), reply: v.object({ offer: v.nullable(offer) }) },
  book: {
    request: v.object({
      ...booking.entries,
      ...rate,
      total: minorUnits,
      currency: v.string(),
      guest: v.object(v.entriesFromList(['firstName', 'lastName', 'email', 'phone'], v.string())),
      specialRequest: v.nullish(v.string()),
      membership: v.nullish(v.object({ programId: v.string(), number: v.string() })),
    }),
    reply: v.variant('status', [
      v.object({ status: v.literal('confirmed'), confirmationCode }),
      v.object({
        status: v.literal('refused'),
        reason: v.picklist(['sold_out', 'price_changed', 'other']),
      }),
    ]),
  },
  verify: {
    request: booking,
    reply: v.variant('status', [
      v.object({ status: v.literal('confirmed'), confirmationCode }),
      v.object({ status: v.picklist(['cancelled', 'not_found']) }),
    ]),
  },
  cancel: { request: booking, reply: v.object({ status: v.picklist(['cancelled', 'refused']) }) },
};
