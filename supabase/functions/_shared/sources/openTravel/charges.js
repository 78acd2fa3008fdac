// Works out what a reply's Tax and Fee elements come to. Amounts here are in whole units.
import { Unreadable } from './unreadable.js';
import { all, attribute, first, isFalse, isTrue, wordsOf } from './xml.js';

// OpenTravel's Charge Type codes.
const BY_NIGHT = ['1', '19', '21'];
const BY_GUEST = ['7', '20', '21'];
const BY_STAY = ['12', '18', '20', '26'];

/**
 * What a charge is counted over. A count is NaN or missing where it cannot be known.
 * @typedef {object} Scope
 * @property {number} before The price of which a percentage is taken.
 * @property {number} nights
 * @property {number} guests
 * @property {number} stays 1, or NaN for a part of the stay, as other parts may repeat the charge.
 * @property {number} times For a charge that names no unit.
 */

export const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);

const hasType = (node, type) => attribute(node, 'Type')?.toLowerCase() === type;
const isChargedBy = (node, codes) =>
  ['ChargeUnit', 'ChargeFrequency', 'ChargeType'].some((name) =>
    codes.includes(attribute(node, name)),
  );
const isAtHotel = (charge) => /property|hotel/i.test(attribute(charge, 'WhenCollected'));

export const isByGuest = (node) => isChargedBy(node, BY_GUEST);

/** Whether a Tax or a Fee accounts for money. Some only carry a hotel's notices. */
export const isItem = (charge) =>
  hasType(charge, 'inclusive') || ['Amount', 'Percent'].some((name) => attribute(charge, name) > 0);

// Whether a difference between totals can hold some listed charges. Some systems round to whole units.
const holds = (difference, listed) =>
  difference >= listed - Math.max(listed / 100, Math.min(1, listed / 10));

function costOf(charge, scope, amount, parent) {
  if (!attribute(charge, 'Amount')) return (scope.before * attribute(charge, 'Percent')) / 100;
  const each = amount(charge, 'Amount', parent) * (isByGuest(charge) ? scope.guests : 1);
  if (isChargedBy(charge, BY_NIGHT)) return each * scope.nights;
  return each * (isChargedBy(charge, BY_STAY) ? scope.stays : scope.times);
}

/**
 * What the taxes listed in a Total or a Base add to it; NaN where that is not known.
 * @param {Scope} scope
 */
export function listedTax(node, scope, amount) {
  const taxes = all(node, 'Taxes/Tax');
  const stated = amount(first(node, 'Taxes'), 'Amount', node) * scope.times;
  if (stated > 0 || taxes.length === 0) return stated;
  return sum(taxes, (tax) => (hasType(tax, 'inclusive') ? 0 : costOf(tax, scope, amount, node)));
}

/** Throws {@link Unreadable} unless `difference`, between a node's totals, holds its added taxes. */
export function checkTaxes(node, difference, scope, amount) {
  const added = all(node, 'Taxes/Tax').filter((tax) => hasType(tax, 'exclusive'));
  // Some systems name a tax's unit beside an amount that is already multiplied.
  const asWritten = { ...scope, nights: scope.times, guests: 1, stays: 1 };
  const costIn = (tax, units) => costOf(tax, units, amount, node);
  const least = sum(added, (tax) => costIn(tax, asWritten) || 0);
  const most = sum(added, (tax) => costIn(tax, scope) || costIn(tax, asWritten) || 0);
  if (holds(difference, most) || (holds(difference, least) && holds(least, difference))) return;
  throw new Unreadable('it lists a tax that its total lacks');
}

/** The taxes that a total holds. Only a price before tax can show that an added one is among them. */
export const taxesWithin = ({ node, before }) =>
  all(node, 'Taxes/Tax').filter((tax) => before > 0 || !hasType(tax, 'exclusive'));

/**
 * The mandatory fees that some nodes list, and the taxes that they say the hotel collects.
 * @param {{ node: object, nights: number }[]} holders
 * @returns {{ fee: object, nights: number }[]}
 */
export function feesIn(holders, amount) {
  const firstHolders = new Map();
  function isRepeat(fee, node) {
    const key = [...fee.attributes, ...wordsOf(fee)].join();
    if (!firstHolders.has(key)) firstHolders.set(key, node);
    const holder = firstHolders.get(key);
    // Each night's Rate has a nightly fee of its own, but all share one that is for the stay.
    const isLump = attribute(fee, 'Amount') && isChargedBy(fee, BY_STAY);
    return holder !== node && (holder.name !== node.name || isLump);
  }
  return holders.flatMap(({ node, nights }) => {
    const extensions = all(node, 'TPA_Extensions');
    return [
      ...all([node, ...extensions], 'Fees/Fee'),
      ...all(extensions, 'Taxes/Tax').filter(isAtHotel),
    ]
      .filter((fee) => !isFalse(fee, 'MandatoryInd') && !isFalse(fee, 'MandatoryIndicator'))
      .filter((fee) => amount(fee, 'Amount') !== 0 && !isRepeat(fee, node))
      .map((fee) => ({ fee, nights }));
  });
}

/**
 * The sum of the fees that the parts of a total are not known to hold.
 * @param {ReturnType<typeof feesIn>} fees
 * @param {{ node: object, after: number, before: number, itemised: number }[]} parts
 * @param {{ nights: number, guests?: number }} stay
 */
export function feesOutside(fees, parts, stay, amount) {
  const nightly = sum(parts, ({ before }) => before) / stay.nights;
  const scope = { guests: stay.guests, stays: 1, times: stay.nights === 1 ? 1 : NaN };
  const cost = ({ fee, nights }) =>
    costOf(fee, { ...scope, nights, before: nightly * nights }, amount);

  const atHotel = fees.filter(({ fee }) => isAtHotel(fee));
  const doubtful = fees.filter(({ fee }) => !isAtHotel(fee) && !hasType(fee, 'inclusive'));
  const flags = (is) => parts.some(({ node }) => is(node, 'AdditionalFeesExcludedIndicator'));
  const unexplained = sum(parts, ({ after, before, itemised }) => after - before - itemised);
  const listed = sum(doubtful, (item) => cost(item) || amount(item.fee, 'Amount'));
  const areHeld = !flags(isTrue) && (flags(isFalse) || holds(unexplained, listed));

  const outside = sum(areHeld ? atHotel : [...atHotel, ...doubtful], cost);
  if (flags(isTrue) && outside === 0) throw new Unreadable('its total excludes unlisted fees');
  if (Number.isNaN(outside)) throw new Unreadable('it lists a fee whose total cannot be known');
  return outside;
}
