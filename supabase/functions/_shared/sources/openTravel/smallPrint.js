// Finds mandatory charges that an offer mentions only in its prose.
import { isCurrency } from '../../rules/money.js';
import { isItem } from './charges.js';
import { Unreadable } from './unreadable.js';
import { attribute, wordsOf } from './xml.js';

// `codes` are OpenTravel's Fee Tax Types. A charge that is `usuallyIncluded` counts only where the
// words around it say that it is not.
const CHARGES = [
  {
    words: /\b(resort|destination|facilit(y|ies)|amenit(y|ies)|urban)[- ](fee|charge|levy)s?\b/gi,
    codes: ['12'],
  },
  {
    words: /\b(mandatory|compulsory|obligatory)( [a-z]+){0,3} (fee|(sur)?charge|supplement)s?\b/gi,
    codes: [],
  },
  { words: /\bfees (are )?(payable|due|to be paid) (at|locally|on arrival)\b/gi, codes: [] },
  {
    words:
      /\b(city|local|touris[tm]|visitors?|municipal|bed|accommodation|eco|green|environment(al)?|resilience)[- ]?(tax(es)?|levy|fee|dirham)\b|\btax is imposed\b|taxes? de s[eé]jour|(kur|orts)taxe|bettensteuer|di soggiorno|ta[sx]a (de )?tur[ií]s|ecotasa|toeristenbelasting/gi,
    codes: ['3', '13', '18'],
    usuallyIncluded: true,
  },
  { words: /\b(service|cleaning) (fee|charge)s?\b/gi, codes: ['14'], usuallyIncluded: true },
];
// Looked for only where the amounts before and after tax are the same.
const ANY_TAX = {
  words:
    /\b(tax(es)?|vat)( and fees)?( is| are)? (not included|excluded|extra)\b|\b(exclud(es?|ing)|not include) (tax(es)?|vat)\b/gi,
  codes: [],
};

const ON_TOP =
  /\bnot (be )?includ|n't includ|\bexclu[ds]|\b(extra|additional|plus|on top|subject to)\b|non (inclu|compris)|nicht (in|ent)|n(o|ão|iet) in(clu|begr)/i;
const AT_HOTEL =
  /\b(pay|payable|paid|due|collected|charged|appl(y|ies)|imposed|locally|on arrival|at check.?(in|out))\b|sur place|vor ort|in loco|ter plaatse|\bpaga/i;
const DENIED = /\b(no|without|waived?|zero)( [a-z]+)? $/i;
const INCLUDES = /\binclu(des?|ding|sive of)\b:?[^:]*$/i;
const INCLUDED = /^(included|inclus|inklusive|compris|waived)/i;
const FILLER = /^(of|per|a|night|day|person|room|and|all|vat|tax(es)?|fees|is|are|already)$/i;
const LUMP_SUM = /^: ([A-Z]{3}) (\d+(?:\.\d+)?)(?:$| (?!Per|Each|Daily|Nightly)[A-Z][a-z])/;
const UNDIVIDED_TAXES = { words: /\btax[a-z ]{0,30} (and|&) [a-z ]{0,30}fees\b/gi, codes: [] };

const CLAUSE_END = /[.!;|](?:\s|$)/;
const PROSE_CHARS = 100_000;
const CLAUSE_CHARS = 90;
const TRIFLE = 0.01;

const isItemisation = (node) =>
  node.name === 'fee' || (node.name === 'tax' && (isItem(node) || attribute(node, 'Amount')));
const isOtherOffers = ({ name }) => ['roomtypes', 'rateplans', 'roomrates'].includes(name);

// A GDS breaks its sentences into lines of up to 64 characters, so such a line is read both ways.
const withRunOns = (lines) =>
  lines.flatMap((line, index) =>
    line.length >= 50 && line.length <= 64 ? [line, `${line} ${lines[index + 1] ?? ''}`] : line,
  );

function proseOf({ roomStay, hotel, rooms, plans, roomRates, services }) {
  const nodes = new Set([
    ...rooms,
    ...plans,
    ...roomRates,
    ...services,
    roomStay,
    hotel ?? roomStay,
  ]);
  const skips = (node) => isItemisation(node) || isOtherOffers(node) || nodes.has(node);
  return [...nodes].flatMap((node) => withRunOns(wordsOf(node, skips))).join('. ');
}

const isItemised = ({ words, codes }, itemised) =>
  itemised.some(
    (item) => codes.includes(attribute(item, 'Code')) || wordsOf(item).join(' ').search(words) >= 0,
  );

// The words on each side of a match, as far as the ends of its sentence.
function clauseOf({ 0: name, index, input }) {
  const end = index + name.length;
  const before = input
    .slice(Math.max(0, index - CLAUSE_CHARS), index)
    .split(CLAUSE_END)
    .at(-1);
  const [after] = input.slice(end, end + CLAUSE_CHARS).split(CLAUSE_END);
  return { name, before, after, clause: before + name + after };
}

function isOwed({ usuallyIncluded }, { before, after, clause }) {
  if (DENIED.test(before)) return false;
  if (ON_TOP.test(clause)) return true;
  const nextWord = after.match(/\p{L}+/gu)?.find((word) => !FILLER.test(word) && !isCurrency(word));
  if (INCLUDED.test(nextWord)) return false;
  return AT_HOTEL.test(clause) || !(usuallyIncluded || INCLUDES.test(before));
}

// An agency's one line for "taxes and fees" does not say which it holds, so a small flat tax may be
// among them. A fee never gets this benefit of the doubt.
function isAmongTaxes({ name, after, clause }, { currency, tax, afterTax, itemised }) {
  const [, unit, sum] = LUMP_SUM.exec(after) ?? [];
  return (
    /tax$/i.test(name) &&
    !ON_TOP.test(clause) &&
    unit === currency &&
    sum < Math.min(tax, TRIFLE * afterTax) &&
    isItemised(UNDIVIDED_TAXES, itemised)
  );
}

/**
 * Throws {@link Unreadable} if a listing's text names a mandatory charge that its amounts lack.
 * @param {import('./listings.js').Listing} listing
 * @param {ReturnType<import('./amounts.js').priceOf>} price
 * @param {(note: string) => void} note
 */
export function checkSmallPrint(listing, price, note) {
  const prose = proseOf(listing);
  if (prose.length > PROSE_CHARS) throw new Unreadable('its text is too long to check');
  for (const charge of price.tax === 0 ? [...CHARGES, ANY_TAX] : CHARGES) {
    if (isItemised(charge, price.itemised)) continue;
    for (const match of prose.matchAll(charge.words)) {
      const mention = clauseOf(match);
      if (!isOwed(charge, mention)) continue;
      if (!isAmongTaxes(mention, price)) {
        throw new Unreadable(`its text mentions a charge that its amounts lack: "${match[0]}"`);
      }
      note(`its text mentions a small ${match[0].toLowerCase()}, taken to be among its taxes`);
    }
  }
}
