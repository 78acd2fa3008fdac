// Works out what one room costs for the whole stay. Amounts here are in whole units.
import { nightsOf, shiftDay } from '../../rules/stay.js';
import {
  checkTaxes,
  feesIn,
  feesOutside,
  isByGuest,
  isItem,
  listedTax,
  sum,
  taxesWithin,
} from './charges.js';
import { periodOf } from './stay.js';
import { Unreadable } from './unreadable.js';
import { all, attribute, descendants, first, isTrue } from './xml.js';

const AMOUNTS = ['Amount', 'AmountBeforeTax', 'AmountAfterTax'];

const currencyOf = (node) => attribute(node, 'CurrencyCode')?.toUpperCase();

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

// What a Total or a Base says, `times` over. `after` is NaN where the tax is unknown.
function moneyOf(node, period, amount, times = 1) {
  const [before, stated, retail] = [
    'AmountBeforeTax',
    'AmountAfterTax',
    'AmountIncludingMarkup',
  ].map((name) => amount(node, name) * times);
  const scope = { ...period, before, times };
  const itemised = listedTax(node, scope, amount);
  const isStated = stated >= (before || 0);
  const after = isStated ? stated : before + itemised;
  if (after >= before) checkTaxes(node, after - before, scope, amount);
  const markup = retail > after ? retail - after : 0;
  const summed = isStated ? [node] : [node, ...all(node, 'Taxes'), ...all(node, 'Taxes/Tax')];
  return {
    nights: period.nights,
    node,
    summed,
    after: after + markup,
    before: before + markup,
    itemised,
  };
}

// A Total holds a rate's supplements, and a Base does not.
function checkSupplements(rate, { guests }) {
  const charges = all(rate, 'AdditionalCharges').flatMap((node) => descendants(node));
  if (
    guests > (Number(attribute(rate, 'MaxGuestApplicable')) || Infinity) ||
    charges.some((node) => AMOUNTS.some((name) => attribute(node, name) > 0))
  ) {
    throw new Unreadable('its rate has supplements, and no total');
  }
}

function moneyOfRate(rate, period, amount) {
  if (isByGuest(rate)) throw new Unreadable('its rate is for each guest');
  const unit = attribute(rate, 'RateTimeUnit')?.toLowerCase();
  const [base, total] = ['Base', 'Total'].map((name) => first(rate, name));
  const isDaily = unit === 'day';
  const exceedsBase = AMOUNTS.some((name) => amount(total, name) > amount(base, name));
  const coversPeriod = !isDaily || exceedsBase || attribute(rate, 'UnitMultiplier') > 1;

  function nightly(node) {
    if (!period.nights && moneyOf(node, period, amount).after >= 0) {
      throw new Unreadable('it is by the night, and has no dates');
    }
    return moneyOf(node, period, amount, period.nights);
  }
  const stated = coversPeriod ? moneyOf(total, period, amount) : nightly(total);
  if (stated.after >= 0) return stated;
  checkSupplements(rate, period);
  if (unit === 'fullduration') return moneyOf(base, period, amount);
  if (unit && !isDaily) throw new Unreadable('its rate is neither by the night nor for the stay');
  return nightly(base);
}

// Systems differ on whether ExpireDate is a rate's last night, so a later rate always wins it.
const ratesFor = (day, rates) =>
  rates
    .filter(({ node, from, to }) => {
      const endsBefore = isTrue(node, 'ExpireDateExclusiveInd') ? to <= day : to < day;
      return !(from > day) && !endsBefore;
    })
    .sort((a, b) => (b.from ?? '').localeCompare(a.from ?? ''));

const daysOf = (stay) =>
  Array.from({ length: nightsOf(stay) }, (_, index) => shiftDay(stay.checkIn, index));

function checkEachNight(rates, stay) {
  for (const day of daysOf(stay)) {
    const [rate, rival] = ratesFor(day, rates);
    if (!rate) throw new Unreadable(`it has no rate for the night of ${day}`);
    if (rival && rival.from === rate.from)
      throw new Unreadable('it has several rates for one night');
  }
}

// Each rate with the number of `nights` that it prices: NaN where the stay has no dates.
function withNights(rates, stay) {
  if (rates.length === 1 || !stay.checkIn) {
    return rates.map((rate) => ({ ...rate, nights: nightsOf(stay) }));
  }
  const winners = daysOf(stay).map((day) => ratesFor(day, rates)[0]);
  return rates.map((rate) => ({
    ...rate,
    nights: winners.filter((winner) => winner === rate).length,
  }));
}

const periodIn = (stay, nights = nightsOf(stay)) => ({
  nights,
  guests: stay.guests,
  stays: nights < nightsOf(stay) ? NaN : 1,
});

function moneyOfRates(rates, stay, amount) {
  if (!stay.checkIn && rates.length > 1) throw new Unreadable('it has several rates, and no dates');
  checkEachNight(rates, stay);
  return rates
    .filter(({ nights }) => nights !== 0)
    .map(({ node, nights }) => moneyOfRate(node, periodIn(stay, nights), amount));
}

// A stated total is trusted before one that is added up. A RoomStay's may hold more than its rate's.
function moneyOfStay({ roomStay, roomRates }, rates, stay, amount) {
  const isOnlyOffer = all(roomStay, 'RoomRates/RoomRate').length <= roomRates.length;
  const [stated, wider] = all(
    [roomRates.length === 1 && roomRates[0], isOnlyOffer && roomStay],
    'Total',
  )
    .map((node) => moneyOf(node, periodIn(stay), amount))
    .filter(({ after }) => after > 0);
  if (!stated) return moneyOfRates(rates, stay, amount);
  // A RoomRate for only part of the stay has a total too, so each night must fall within it.
  if (roomRates.length === 1)
    checkEachNight([{ node: roomRates[0], ...periodOf(roomRates[0]) }], stay);
  const isMore = wider?.after > stated.after && currencyOf(wider.node) === currencyOf(stated.node);
  return [isMore ? wider : stated];
}

// The nodes that may list fees, each with the nights that a fee there is for.
function feeHolders({ roomRates, roomStay }, rates, parts, stay) {
  const holders = new Map(rates.map(({ node, from, nights }) => [node, from && nights]));
  for (const { node, nights } of parts) holders.set(node, nights);
  for (const node of [...roomRates, roomStay]) holders.set(node, holders.get(node));
  return [...holders].map(([node, nights]) => ({ node, nights: nights || nightsOf(stay) }));
}

/**
 * @param {import('./listings.js').Listing} listing
 * @param {ReturnType<import('./stay.js').stayOf>} stay
 * @param {ReturnType<typeof amountReader>} amount
 * @returns {{ currency?: string, afterTax: number, tax: number, feesOnTop: number,
 *   itemised: import('./xml.js').Node[] }} `tax` is NaN where it is not stated.
 */
export function priceOf(listing, stay, amount) {
  const rates = withNights(listing.rates, stay);
  const parts = moneyOfStay(listing, rates, stay, amount);
  const afterTax = sum(parts, ({ after }) => after);
  if (Number.isNaN(afterTax)) throw new Unreadable('its total after tax is not stated');

  const fees = feesIn(feeHolders(listing, rates, parts, stay), amount);
  const feeNodes = fees.map(({ fee }) => fee);
  const summed = [...parts.flatMap((part) => part.summed), ...feeNodes];
  const currencies = new Set(summed.map(currencyOf).filter(Boolean));
  if (currencies.size > 1) throw new Unreadable('its amounts are in several currencies');

  return {
    currency: [...currencies][0] ?? currencyOf(first(rates[0].node, 'Base')),
    afterTax,
    tax: afterTax - sum(parts, ({ before }) => before || NaN),
    feesOnTop: feesOutside(fees, parts, periodIn(stay), amount),
    itemised: [...feeNodes, ...parts.flatMap(taxesWithin)].filter(isItem),
  };
}
