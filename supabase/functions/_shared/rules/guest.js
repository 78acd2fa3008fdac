import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as v from 'valibot';
import { emailSchema } from './email.js';
import { LIMITS } from './limits.js';
import { memberNumberSchema } from './profile.js';

const NAME_CHARS = 80;
// Letters of any script, with the marks, joiners and punctuation that real names hold.
const NAME = /^(?=.*\p{L})[\p{L}\p{M}\p{Pd} .,'’‘`´·・׳״་\u200c\u200d/()]+$/u;
// Contact apps wrap what is copied from them in marks that set the text's direction.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const tidy = (typed) => typed.replace(DIRECTION_MARKS, '').replace(/\s+/g, ' ').trim();

const nameSchema = (which) =>
  v.pipe(
    v.string(),
    v.transform(tidy),
    v.normalize('NFC'),
    v.nonEmpty(`Enter the guest's ${which} name.`),
    v.maxLength(NAME_CHARS, `A name has at most ${NAME_CHARS} characters.`),
    v.regex(NAME, 'Write the name as on a passport, with no digits or symbols.'),
  );

/**
 * A phone number as people type it, in international form.
 * @param {string} typed
 * @param {string} [country] Where a number with no country code is taken to be from.
 * @returns {string | null} Such as `+33612345678`; null for what is no phone number.
 */
export function readPhone(typed, country) {
  const text = tidy(typed.normalize('NFKC')).replace(/^\(\+/, '+(');
  // People write 00 for + even where their own country dials out in another way.
  const readings = [text, text.replace(/^00/, '+')].map((number) =>
    parsePhoneNumberFromString(number, { defaultCountry: country ?? undefined, extract: false }),
  );
  return readings.find((phone) => phone?.isValid())?.number ?? null;
}

/**
 * What the guest form asks for, and the `book` function takes.
 * @param {string} [country] The device's. Without it, a phone number needs its country code.
 */
export const guestFormSchema = (country) =>
  v.object({
    guest: v.object({
      firstName: nameSchema('first'),
      lastName: nameSchema('last'),
      email: emailSchema,
      phone: v.pipe(
        v.string(),
        v.transform((typed) => readPhone(typed, country)),
        v.string('Enter a phone number with its country code, such as +44 20 7946 0123.'),
      ),
    }),
    specialRequest: v.pipe(
      v.optional(v.string(), ''),
      v.trim(),
      v.check(
        (text) => [...text].length <= LIMITS.specialRequestChars,
        `A special request has at most ${LIMITS.specialRequestChars} characters.`,
      ),
    ),
    memberNumber: v.optional(memberNumberSchema, ''),
  });
