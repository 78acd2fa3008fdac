// Takes from Node what Hermes lacks, so that code which would stop a phone stops its test.
import { Platform } from 'react-native';

const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const isIphone = Platform.OS === 'ios';

const MISSING = [
  [Intl, Object.getOwnPropertyNames(Intl).filter((name) => !HERMES_INTL.includes(name))],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, isIphone ? ['formatToParts'] : []],
  [Array.prototype, ['toSorted']],
  [Array, ['fromAsync']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];
for (const [owner, names] of MISSING) names.forEach((name) => delete owner[name]);

// Hermes takes only the zones that the system lists. The Android phone has 2021's list.
const UNLISTED_ZONE = isIphone ? /^[+-]|^Etc\/|Kolkata/ : /^[+-]|Kyiv|Ciudad_Juarez|Coyhaique/;

Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(Format, [locale, options]) {
    if (UNLISTED_ZONE.test(options?.timeZone)) throw new RangeError('Unknown time zone');
    return new Format(locale, options);
  },
});
