import { getCancelDeadline } from './booking.js';
import { compareOffers, meetsTerms } from './offers.js';
import { groupRooms } from './rooms.js';

/** @typedef {import('./offers.js').Offer} Offer */

/**
 * One offer's line in a hotel's rate table.
 * @typedef {object} Rate
 * @property {string} key Stays the same when the seller gives the offer again, at any price.
 * @property {Offer} offer
 * @property {string} roomLabel
 * @property {{ amount: number, seller: string } | null} saving
 * @property {boolean} [gone] No longer offered, and shown only so that nothing moves.
 */

/**
 * @typedef {object} RoomRates
 * @property {string} key
 * @property {string} label
 * @property {Rate[]} rates
 * @property {number} [heldCount] How many rates it had when the table began to hold still.
 */

function keyed(offers) {
  const counts = new Map();
  return offers.map((offer) => {
    const { source, room, meal, cancelUntil, bookableInApp, currency } = offer;
    const deal = [source.id, room, meal, cancelUntil, bookableInApp, currency].join('|');
    counts.set(deal, (counts.get(deal) ?? 0) + 1);
    return { key: `${deal}|${counts.get(deal)}`, offer };
  });
}

const isExact = (offer) => offer.shown?.approximate === false;

/**
 * What an offer saves on the best of the other sellers, for the same room on the same terms. An
 * estimate is no ground for a claim, and neither is a deadline earlier than the rival's.
 */
function savingOf(offer, cheapestFirst) {
  const rival = cheapestFirst.find(
    ({ source, meal, refundable }) =>
      source.id !== offer.source.id && meal === offer.meal && refundable === offer.refundable,
  );
  if (!rival || !isExact(offer) || !isExact(rival)) return null;
  const amount = rival.shown.total - offer.shown.total;
  const isFair = amount > 0 && getCancelDeadline(offer) >= getCancelDeadline(rival);
  return isFair ? { amount, seller: rival.source.name } : null;
}

/**
 * A hotel's offers on the given terms, by room category. Rooms and their rates both run cheapest
 * first, so the very first rate is the one on the hotel's card.
 * @param {Offer[]} offers
 * @param {import('./offers.js').Terms} terms
 * @returns {RoomRates[]}
 */
export function rateTable(offers, terms) {
  // Every name counts here, so that changing the terms never regroups the rooms.
  const groups = groupRooms(offers.map(({ room }) => room));
  const onTerms = keyed(offers.filter((offer) => meetsTerms(offer, terms)).sort(compareOffers));
  return groups
    .map(({ label, names }) => {
      const own = onTerms.filter(({ offer }) => names.includes(offer.room));
      const rivals = own.map(({ offer }) => offer);
      const rates = own.map((rate) => ({
        ...rate,
        roomLabel: label,
        saving: savingOf(rate.offer, rivals),
      }));
      return { key: names[0], label, rates };
    })
    .filter(({ rates }) => rates.length > 0)
    .sort((a, b) => compareOffers(a.rates[0].offer, b.rates[0].offer));
}

/** @param {RoomRates[]} table */
export const ratesIn = (table) => table.flatMap(({ rates }) => rates);

/**
 * The `live` table's prices in the order of one shown earlier. Every rate keeps its place; new
 * ones follow the old in their room, and new rooms follow the old.
 * @param {RoomRates[]} live
 * @param {RoomRates[]} shown
 * @returns {RoomRates[]}
 */
export function inOrderOf(live, shown) {
  const latest = new Map(ratesIn(live).map((rate) => [rate.key, rate]));
  const placed = new Set(ratesIn(shown).map(({ key }) => key));
  const table = shown.map((room) => ({
    ...room,
    heldCount: room.heldCount ?? room.rates.length,
    rates: room.rates.map((rate) => latest.get(rate.key) ?? { ...rate, saving: null, gone: true }),
  }));
  for (const room of live) {
    const added = room.rates.filter(({ key }) => !placed.has(key));
    const home = table.find(
      ({ key, rates }) => key === room.key || rates.some((rate) => room.rates.includes(rate)),
    );
    if (home) home.rates.push(...added);
    else if (added.length > 0) table.push({ ...room, rates: added });
  }
  return table;
}

const PERKS = {
  refundable: (offer) => offer.refundable,
  direct: (offer) => offer.source.direct,
  points: (offer) => offer.earnsPoints,
};

/**
 * The cheapest rate with a perk, and what it costs over the lowest of all.
 * @param {RoomRates[]} table As {@link rateTable} orders it.
 * @param {keyof typeof PERKS} perk
 * @returns {{ rate: Rate, extra: number, approximate: boolean, sameRoom: boolean } | null}
 */
export function costOfPerk(table, perk) {
  const [rate] = ratesIn(table)
    .filter(({ offer }) => offer.shown && PERKS[perk](offer))
    .sort((a, b) => compareOffers(a.offer, b.offer));
  if (!rate) return null;
  const { rates } = table[0];
  return {
    rate,
    extra: rate.offer.shown.total - rates[0].offer.shown.total,
    approximate: !isExact(rate.offer) || !isExact(rates[0].offer),
    sameRoom: rates.includes(rate),
  };
}
