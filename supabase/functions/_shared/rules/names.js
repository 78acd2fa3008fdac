import { foldText } from './text.js';

const SPELT_OUT = { st: 'saint', sankt: 'saint', ste: 'sainte', ft: 'fort', mt: 'mount' };
// Only before another word: a last "st" may be the start of Stockholm.
const ABBREVIATION = new RegExp(`(?<=^| )(?:${Object.keys(SPELT_OUT).join('|')})(?= )`, 'g');

const FILLER = new Set(
  'hotel hotels hotell otel albergo the a an and at by in of de du des la le les el il das der und et'.split(
    ' ',
  ),
);

/** A name or a query as they are compared: folded, with "St" and its like spelt out. */
export const foldName = (text) => foldText(text).replace(ABBREVIATION, (short) => SPELT_OUT[short]);

/** The words of a folded name that tell one hotel from another. */
export const tellingWords = (folded) => folded.split(' ').filter((word) => !FILLER.has(word));

/** What two spellings of one hotel's folded name share, whatever their order and filler. */
export const hotelKey = (folded) => [...new Set(tellingWords(folded))].sort().join(' ') || folded;

const REGION_NAMES = new Intl.DisplayNames('en', { type: 'region' });

/** The English name for an ISO 3166 alpha-2 code. Not for the app: Hermes lacks DisplayNames. */
export const countryName = (code) => REGION_NAMES.of(code).replace(' SAR China', '');
