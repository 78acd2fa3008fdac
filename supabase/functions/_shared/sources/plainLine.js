const LINE_CHARS = 200;

// Controls and lone surrogates, which Postgres may refuse, and overrides that reverse nearby text.
const UNPRINTABLE = /[\s\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]+/gu;

/** A source's text as one short line that is safe to store and to print. */
export const plainLine = (text) => text.slice(0, LINE_CHARS).replace(UNPRINTABLE, ' ').trim();
