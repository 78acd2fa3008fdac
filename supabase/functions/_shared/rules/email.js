import * as v from 'valibot';

/** An e-mail address as people type it. The RFC's rule admits names such as o'brien. */
export const emailSchema = v.message(
  v.pipe(v.string(), v.trim(), v.maxLength(254), v.rfcEmail(), v.regex(/@.+\..{2,}$/)),
  'Enter an e-mail address, such as name@example.com.',
);
