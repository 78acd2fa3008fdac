import * as v from 'valibot';

/**
 * A card processor. Each method resolves to the payment as it now stands, so a refusal is a
 * status that did not change. A method that throws leaves the outcome unknown, and is called
 * again with the same idempotency key.
 * @typedef {object} PaymentGateway
 * @property {(request: NewIntent) => Promise<Intent>} createIntent
 * @property {(request: { intentId: string }) => Promise<Intent>} lookup
 * @property {(request: Change) => Promise<Intent>} confirm Takes the money that is held.
 * @property {(request: Change) => Promise<Intent>} void Frees any hold, and closes the sheet.
 * @property {(request: Change) => Promise<Intent>} refund Returns all that was taken.
 *
 * @typedef {v.InferOutput<typeof newIntentSchema>} NewIntent
 * @typedef {v.InferOutput<typeof changeSchema>} Change
 * @typedef {v.InferOutput<typeof intentSchema>} Intent
 */

const described = (schema, text) => v.pipe(schema, v.description(text));

const id = v.pipe(v.string(), v.minLength(1), v.maxLength(200));
const amount = described(v.pipe(v.number(), v.integer(), v.minValue(1)), 'ISO 4217 minor units.');
const currency = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
const idempotencyKey = described(id, 'A repeat with the same key changes nothing more.');

const newIntentSchema = v.object({
  idempotencyKey,
  amount,
  currency,
  description: described(v.string(), 'For the sheet to show. It holds nothing personal.'),
  returnUrl: described(v.pipe(v.string(), v.url()), 'Where the sheet goes when it is done.'),
});

const changeSchema = v.object({ idempotencyKey, intentId: id });

const intentSchema = v.object({
  id,
  status: v.picklist(['open', 'processing', 'held', 'declined', 'captured', 'voided', 'refunded']),
  amount,
  currency,
  sheetUrl: described(
    v.pipe(v.string(), v.url(), v.regex(/^https?:\/\//)),
    'The page on which the traveller types their card.',
  ),
});

/** Each method is a POST of JSON to the gateway's address plus `/` and the method's name. */
export const GATEWAY_CALLS = {
  createIntent: { request: newIntentSchema, reply: intentSchema },
  lookup: { request: v.object({ intentId: id }), reply: intentSchema },
  confirm: { request: changeSchema, reply: intentSchema },
  void: { request: changeSchema, reply: intentSchema },
  refund: { request: changeSchema, reply: intentSchema },
};
