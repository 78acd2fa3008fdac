// What must hold of saved trips and checkouts for their screens to draw.
import { currencySchema } from '@roomwren/rules/money';
import { staySchema } from '@roomwren/rules/stay';
import * as v from 'valibot';

/** A hotel, a seller, a stay and an offer: what a checkout, a booking and a hand-off all keep. */
export const tripSchema = (entries) =>
  v.object({
    hotel: v.object({ id: v.string(), name: v.string(), timeZone: v.string() }),
    seller: v.object({ name: v.string() }),
    stay: staySchema,
    offer: v.object({
      room: v.string(),
      currency: currencySchema,
      total: v.number(),
      dueAtHotel: v.number(),
    }),
    ...entries,
  });
