import * as v from 'valibot';
import { emailSchema } from './email.js';

export const PASSWORD_CHARS = 8;

// Auth's hash reads no more than this.
const PASSWORD_BYTES = 72;

const email = v.pipe(emailSchema, v.toLowerCase());
const newPassword = v.pipe(
  v.string(),
  v.minLength(PASSWORD_CHARS, `Use at least ${PASSWORD_CHARS} characters.`),
  v.maxBytes(PASSWORD_BYTES, `Use at most ${PASSWORD_BYTES} characters.`),
);

export const emailOnlySchema = v.object({ email });
export const signInSchema = v.object({
  email,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
});
export const signUpSchema = v.object({ email, password: newPassword });
export const newPasswordSchema = v.object({ password: newPassword });

/** A mailed code, however it was spaced or pasted. A project may set its length from 6 to 10. */
export const codeSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform((typed) => typed.normalize('NFKC').replace(/\D/g, '')),
    v.regex(/^\d{6,10}$/, 'Enter all the digits of the code in the e-mail.'),
  ),
});
