import * as v from 'valibot';
import { LIMITS } from './limits.js';
import { currencySchema } from './money.js';
import { staySchema } from './stay.js';

const destinationIds = v.pipe(
  v.array(v.pipe(v.string(), v.nonEmpty(), v.maxLength(200))),
  v.transform((ids) => [...new Set(ids)]),
  v.nonEmpty('Choose a destination.'),
  v.maxLength(LIMITS.areas, `A search can cover at most ${LIMITS.areas} areas.`),
);

// Three decimals are about 100 m. A traveller's exact position goes no further than this.
const degreesUpTo = (most) =>
  v.pipe(
    v.number(),
    v.minValue(-most),
    v.maxValue(most),
    v.transform((degrees) => Number(degrees.toFixed(3))),
  );

/** The body of `POST search`. One hotel is searched at full depth, and anything else as a list. */
export const searchRequestSchema = v.pipe(
  v.object({
    destinationIds: v.optional(destinationIds),
    near: v.optional(v.object({ lat: degreesUpTo(90), lon: degreesUpTo(180) })),
    hotelId: v.optional(
      v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.nonEmpty()),
    ),
    ...staySchema.entries,
    currency: currencySchema,
    fresh: v.optional(v.boolean(), false),
  }),
  v.check(
    (request) =>
      [request.destinationIds, request.near, request.hotelId].filter(Boolean).length === 1,
    'Give exactly one of destinationIds, near and hotelId.',
  ),
  v.check(
    ({ fresh, hotelId }) => !fresh || Boolean(hotelId),
    'Only a search by hotelId can be fresh.',
  ),
  v.transform((request) => ({ ...request, depth: request.hotelId ? 'full' : 'list' })),
);

/** A poll: the search's id, and the cursor of the last reply that the client has. */
export const pollRequestSchema = v.object({
  searchId: v.pipe(v.string(), v.uuid()),
  after: v.nullish(
    v.pipe(v.union([v.string(), v.number()]), v.transform(Number), v.safeInteger(), v.minValue(0)),
    0,
  ),
});
