// The bodies that the booking functions take. None has an amount or a status.
import * as v from 'valibot';
import { guestFormSchema } from '../rules/guest.js';

const uuid = v.pipe(v.string(), v.uuid());
const rateId = v.pipe(v.string(), v.maxLength(200));

// The web app, the phone app, or the phone app inside Expo Go.
const returnUrl = v.pipe(
  v.string(),
  v.maxLength(500),
  v.url(),
  v.regex(/^(https?|roomwren|exps?):\/\/[!-~]+$/),
);

const startSchema = v.object({
  quoteId: uuid,
  idempotencyKey: uuid,
  returnUrl,
  ...guestFormSchema().entries,
});
const resumeSchema = v.object({ bookingId: uuid, sheetClosed: v.optional(v.boolean(), false) });

export const recheckRequestSchema = v.object({ rateId });
export const bookRequestSchema = v.lazy((body) => (body?.bookingId ? resumeSchema : startSchema));
export const cancelRequestSchema = v.object({ bookingId: uuid });
export const handoffRequestSchema = v.object({ id: uuid, rateId });
