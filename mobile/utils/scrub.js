// Whatever could be a person's: an address, a token, a link's query, an id, a long number, quoted text.
const PERSONAL = /\S+@\S+|\beyJ[\w.-]+|\?\S+|[\w-]*\d[\w-]{11,}|\+?\d[\d\s().-]{4,}\d|"[^"]*"/g;

const scrubFrame = ({ filename, function: name, lineno, colno, in_app }) => ({
  filename: filename?.replace(/[?#].*/, ''),
  function: name,
  lineno,
  colno,
  in_app,
});

const scrubException = ({ type, value, mechanism, stacktrace }) => ({
  type,
  value: value?.slice(0, 500).replace(PERSONAL, '[removed]'),
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
});

const HARMLESS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

/**
 * A crash report cut down to what says where the code broke. It is rebuilt from known fields, so
 * that anything which the SDK adds in future is left out too.
 */
export const scrubReport = (event) => ({
  ...Object.fromEntries(HARMLESS.map((field) => [field, event[field]])),
  contexts: { os: event.contexts?.os },
  exception: { values: event.exception?.values?.map(scrubException) },
});
