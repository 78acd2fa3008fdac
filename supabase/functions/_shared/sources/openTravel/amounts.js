// Works out what one room costs for the whole stay. Amounts here are in whole units.
import { nightsOf, shiftDay } from '../../rules/stay.js';
import { periodOf } from './stay.js';
import { Unreadable } from './unreadable.js';
import { all, attribute, descendants, first, isFalse, isTrue } from './xml.js';

const AMOUNTS = ['Amount', 'AmountBeforeTax', 'AmountAfterTax'];

// OpenTravel's Charge Type codes.
const BY_NIGHT = ['1', '19', '21'];
const BY_GUEST = ['7', '20', '21'];
const BY_STAY = ['12', '18', '20', '26'];

// Whether a difference between totals can hold some listed charges. Some systems round to whole units.
const holds = (difference, listed) => difference >= listed - Math.min(1, listed / 10);

const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);
const hasType = (node, type) => attribute(node, 'Type')?.toLowerCase() === type;
const isChargedBy = (node, codes) =>
  ['ChargeUnit', 'ChargeFrequency', 'ChargeType'].some((name) =>
    codes.includes(attribute(node, name)),
  );

/**
 * With DecimalPlaces="2", some systems write 12345 for 123.45, and others 123.45 or just 123. One
 * decimal point beside a DecimalPlaces shows that the whole reply is of the second kind.
 * @returns {(node: object, name: string, parent?: object) => number} NaN for what is not a number.
 */
export function amountReader(reply) {
  const writesPoints = descendants(reply).some(
    (node) =>
      attribute(node, 'DecimalPlaces') &&
      AMOUNTS.some((name) => attribute(node, name)?.includes('.')),
  );
  return (node, name, parent) => {
    const text = attribute(node, name);
    if (!/^(\d+(\.\d*)?|\.\d+)$/.test(text)) return NaN;
    const places = attribute(node, 'DecimalPlaces') ?? attribute(parent, 'DecimalPlaces') ?? 0;
    return writesPoints || text.includes('.') ? Number(text) : text / 10 ** places;
  };
}

function itemisedTax(node, before, amount) {
  const taxes = all(node, 'Taxes/Tax');
  const stated = amount(first(node, 'Taxes'), 'Amount', node);
  if (stated >= 0 || taxes.length === 0) return stated;
  return sum(taxes, (tax) => {
    if (hasType(tax, 'inclusive')) return 0;
    if (!attribute(tax, 'Amount')) return (before * attribute(tax, 'Percent')) / 100;
    return isChargedBy(tax, [...BY_NIGHT, ...BY_GUEST]) ? NaN : amount(tax, 'Amount', node);
  });
}

// What a Total or a Base says, `times` over. `after` is NaN where the tax is unknown.
function moneyOf(node, amount, times = 1) {
  const before = amount(node, 'AmountBeforeTax');
  const stated = amount(node, 'AmountAfterTax');
  const itemised = itemisedTax(node, before, amount);
  const after = stated >= (before || 0) ? stated : before + itemised;
  const exclusive = all(node, 'Taxes/Tax').filter((tax) => hasType(tax, 'exclusive'));
  const listed = sum(exclusive, (tax) => amount(tax, 'Amount', node) || 0);
  if (after >= before && !holds(after - before, listed)) {
    throw new Unreadable('it lists a tax that its total lacks');
  }
  return { node, after: after * times, before: before * times, itemised: itemised * times };
}

function moneyOfRate(rate, nights, amount) {
  if (isChargedBy(rate, BY_GUEST)) throw new Unreadable('its rate is for each guest');
  const unit = attribute(rate, 'RateTimeUnit')?.toLowerCase();
  const [base, total] = ['Base', 'Total'].map((name) => moneyOf(first(rate, name), amount));
  const isDaily = unit === 'day';
  const exceedsBase = total.after > base.after || total.before > base.before;
  const coversPeriod = !isDaily || exceedsBase || attribute(rate, 'UnitMultiplier') > 1;

  if (total.after >= 0 && coversPeriod) return total;
  if (unit === 'fullduration') return base;
  if (unit && !isDaily) throw new Unreadable('its rate is neither by the night nor for the stay');
  const nightly = total.after >= 0 ? total : base;
  if (nightly.after >= 0 && !nights) throw new Unreadable('it is by the night, and has no dates');
  return moneyOf(nightly.node, amount, nights);
}

// Systems differ on whether ExpireDate is a rate's last night, so a later rate always wins it.
function rateFor(day, rates) {
  const [rate, rival] = rates
    .filter(({ node, from, to }) => {
      const endsBefore = isTrue(node, 'ExpireDateExclusiveInd') ? to <= day : to < day;
      return !(from > day) && !endsBefore;
    })
    .sort((a, b) => (b.from ?? '').localeCompare(a.from ?? ''));
  if (!rate) throw new Unreadable(`it has no rate for the night of ${day}`);
  if (rival && rival.from === rate.from) throw new Unreadable('it has several rates for one night');
  return rate;
}

const rateOfEachNight = (rates, stay) =>
  Array.from({ length: nightsOf(stay) }, (_, index) =>
    rateFor(shiftDay(stay.checkIn, index), rates),
  );

function moneyOfRates(rates, stay, amount) {
  if (!stay.checkIn) {
    if (rates.length > 1) throw new Unreadable('it has several rates, and no dates');
    return [moneyOfRate(rates[0].node, undefined, amount)];
  }
  const nights = rateOfEachNight(rates, stay);
  return [...new Set(nights)].map((rate) =>
    moneyOfRate(rate.node, nights.filter((night) => night === rate).length, amount),
  );
}

// A stated total is trusted before one that is added up.
function moneyOfStay({ roomStay, roomRates, rates }, stay, amount) {
  const isOnlyOffer = all(roomStay, 'RoomRates/RoomRate').length <= roomRates.length;
  const stated = all([roomRates.length === 1 && roomRates[0], isOnlyOffer && roomStay], 'Total')
    .map((node) => moneyOf(node, amount))
    .find(({ after }) => after > 0);
  if (!stated) return moneyOfRates(rates, stay, amount);
  // A RoomRate for only part of the stay has a total too, so each night must fall within it.
  if (roomRates.length === 1)
    rateOfEachNight([{ node: roomRates[0], ...periodOf(roomRates[0]) }], stay);
  return [stated];
}

function feeForStay(fee, stay, amount) {
  const nights = nightsOf(stay);
  const isNightly = isChargedBy(fee, BY_NIGHT);
  const isKnown = isNightly || isChargedBy(fee, BY_STAY) || nights === 1;
  const guests = isChargedBy(fee, BY_GUEST) ? stay.guests : 1;
  return isKnown ? amount(fee, 'Amount') * (isNightly ? nights : 1) * guests : NaN;
}

// The mandatory fees that the total is not known to hold.
function feesOutside(fees, parts, stay, amount) {
  const doubtful = fees.filter((fee) => !hasType(fee, 'inclusive'));
  const flags = (is) => parts.some(({ node }) => is(node, 'AdditionalFeesExcludedIndicator'));
  const unexplained = sum(parts, ({ after, before, itemised }) => after - before - itemised);
  const listed = sum(doubtful, (fee) => feeForStay(fee, stay, amount) || amount(fee, 'Amount'));
  if (flags(isTrue) && listed === 0) throw new Unreadable('its total excludes unlisted fees');
  if (!flags(isTrue) && (flags(isFalse) || holds(unexplained, listed))) return 0;

  const outside = sum(doubtful, (fee) => feeForStay(fee, stay, amount));
  if (Number.isNaN(outside)) throw new Unreadable('it lists a fee whose total cannot be known');
  return outside;
}

/**
 * @param {import('./listings.js').Listing} listing
 * @param {ReturnType<import('./stay.js').stayOf>} stay
 * @param {ReturnType<typeof amountReader>} amount
 * @returns {{ currency?: string, afterTax: number, tax: number, feesOnTop: number,
 *   itemised: import('./xml.js').Node[] }} `tax` is NaN where it is not stated.
 */
export function priceOf(listing, stay, amount) {
  const parts = moneyOfStay(listing, stay, amount);
  const afterTax = sum(parts, ({ after }) => after);
  if (Number.isNaN(afterTax)) throw new Unreadable('its total after tax is not stated');

  const nodes = parts.map(({ node }) => node);
  const holders = [...new Set([...listing.roomRates, ...listing.rates.map(({ node }) => node)])];
  const fees = all([...holders, ...nodes], 'Fees/Fee').filter(
    (fee) =>
      !isFalse(fee, 'MandatoryInd') &&
      !isFalse(fee, 'MandatoryIndicator') &&
      amount(fee, 'Amount') !== 0,
  );
  const currencies = new Set(
    [...nodes, ...fees]
      .map((node) => attribute(node, 'CurrencyCode')?.toUpperCase())
      .filter(Boolean),
  );
  if (currencies.size > 1) throw new Unreadable('its amounts are in several currencies');

  return {
    currency: [...currencies][0] ?? attribute(first(holders, 'Base'), 'CurrencyCode'),
    afterTax,
    tax: afterTax - sum(parts, ({ before }) => before || NaN),
    feesOnTop: feesOutside(fees, parts, stay, amount),
    itemised: [...fees, ...all(nodes, 'Taxes/Tax').filter((tax) => !hasType(tax, 'exclusive'))],
  };
}
