import { TZDate } from '@date-fns/tz';
import { convert } from '@roomwren/rules/money';
import { unitsOf } from '@roomwren/rules/price';
import { memoised } from '../../supabase/functions/_shared/sources/memoised.js';
import { chance } from './chance.js';
import { sellersHotelId } from './sellers.js';

const DAY_MS = 86_400_000;
const SALES_TAX = 0.1;
const DEADLINE_HOUR = 18;
const MILLION_EUROS = 1e6;

const MEALS = {
  none: { breakfasts: 0, words: 'ROOM ONLY' },
  breakfast: { breakfasts: 1, words: 'BED AND BREAKFAST' },
  half_board: { breakfasts: 2.8, words: 'HALF BOARD' },
};

// The stay's nights, each weighed by its demand: dearer in summer, and on Fridays and Saturdays.
function weighedNights(firstDay, nights, southern) {
  let sum = 0;
  for (let day = firstDay; day < firstDay + nights; day += 1) {
    const northernSummer = Math.cos((2 * Math.PI * (day - 196)) / 365.25);
    const isWeekend = new Date(day * DAY_MS).getUTCDay() >= 5;
    sum += (1 + (southern ? -0.14 : 0.14) * northernSummer) * (isWeekend ? 1.1 : 1);
  }
  return sum;
}

function deadlinesIn(timeZone, { checkIn }, plans) {
  const [year, month, day] = checkIn.split('-').map(Number);
  return plans.map(
    ({ freeUntilDays: days }) =>
      days && new TZDate(year, month - 1, day - days, DEADLINE_HOUR, timeZone).toISOString(),
  );
}

// With no exchange rate for the currency that it would use, a seller answers in euros.
function tillFor(wanted, rates) {
  const million = convert(MILLION_EUROS * 100, 'EUR', wanted, rates);
  if (!million) return tillFor('EUR', rates);
  return { currency: wanted, minor: (euros) => Math.round((euros * million) / MILLION_EUROS) };
}

/**
 * One seller's prices for one query. The same question always gets the same answer.
 * @param {import('./sellers.js').Seller} seller
 * @param {object} query A search request.
 * @param {import('@roomwren/rules/money').ExchangeRates} rates
 * @returns {(hotel: object) => object[]} A hotel's offers, in the protocol's form.
 */
export function createPricer(seller, query, rates) {
  const { plans, per, taxOnTop, feesAtHotel } = seller;
  const units = unitsOf(query);
  const firstDay = Date.parse(query.checkIn) / DAY_MS;
  const north = weighedNights(firstDay, units.night, false);
  const south = weighedNights(firstDay, units.night, true);
  const full = query.depth === 'full';
  const deadlines = memoised((timeZone) => deadlinesIn(timeZone, query, plans));
  const tills = memoised((currency) => tillFor(currency, rates));
  const luck = (hotel, topic) => chance(hotel.number, 100 * seller.number + topic, firstDay);

  // A list leaves out the charges that are within the price, since they do not change the total.
  function statePrice(offer, euros, local, minor) {
    const tax = (euros * SALES_TAX) / (1 + SALES_TAX);
    const prepaidLocal = local && !feesAtHotel ? local.euros * units[local.per] : 0;
    offer.amount = minor((euros + prepaidLocal - (taxOnTop ? tax : 0)) / units[per ?? 'stay']);
    if (taxOnTop || full) {
      offer.charges = [{ kind: 'tax', amount: minor(tax), paid: taxOnTop ? 'on_top' : 'included' }];
    }
    if (local && (feesAtHotel || full)) {
      const paid = feesAtHotel ? 'at_hotel' : 'included';
      offer.charges ??= [];
      offer.charges.push({ kind: local.kind, amount: minor(local.euros), per: local.per, paid });
    }
    return offer;
  }

  function offersFor(hotel, room) {
    const wanted = seller.currency === 'local' ? hotel.currency : seller.currency;
    const { currency, minor } = tills(wanted ?? query.currency);
    const markup = 0.93 + 0.16 * luck(hotel, 1);
    const roomNights = query.rooms * (hotel.southern ? south : north);
    const name = room.names[seller.wording];

    return plans.map((plan, index) => {
      const meal = MEALS[plan.meal ?? 'none'];
      const euros =
        hotel.nightEuros * room.factor * plan.factor * markup * roomNights +
        hotel.breakfastEuros * meal.breakfasts * units.guest_night;
      // What is undefined stays off the wire.
      const offer = {
        hotelId: sellersHotelId(seller, hotel.id),
        room: seller.wording === 'wholesale' ? `${name} - ${meal.words}` : name,
        currency,
        per,
        cancelUntil: deadlines(hotel.timeZone)[index],
        meal: plan.meal,
        earnsPoints: (seller.direct && hotel.inChain) || undefined,
        bookableInApp: (seller.books && !plan.onSite) || undefined,
      };
      return statePrice(offer, euros, hotel.localCharge, minor);
    });
  }

  return (hotel) => {
    if (luck(hotel, 0) >= seller.coverage) return [];
    // A seller lacks some of a hotel's rooms, but never the second cheapest.
    const hasRoom = (_, index) => index === 1 || luck(hotel, 10 + index) < 0.75;
    if (!full) return offersFor(hotel, hotel.rooms.find(hasRoom));
    return hotel.rooms.filter(hasRoom).flatMap((room) => offersFor(hotel, room));
  };
}
