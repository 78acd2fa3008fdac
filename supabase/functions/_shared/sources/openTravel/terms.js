import { tzOffset } from '@date-fns/tz';
import { all, attribute, first, isFalse, isTrue, wordsOf } from './xml.js';

const MINUTE_MS = 60_000;
const HOURS = new Map([
  ['hour', 1],
  ['day', 24],
  ['week', 7 * 24],
  ['month', 31 * 24],
]);
const EARLIEST_ZONE = 'Pacific/Kiritimati';

const DATE_TIME = /^(2\d{3}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d)?)(?:\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;
const NO_REFUND =
  /\b(non|not|no|n[aã]o|nicht)[- _]?(refund|ref\b|cancell?able|re[ei]?mbo[lu]|rimbors|erstatt|stornier)/i;
const NOT_FOR_SALE =
  /^close|closed|^(no|not|un)avail|onrequest|soldout|waitlist|^(los_)?restricted|^unable|notexist/i;
// The day of arrival has ended in every zone this long after it began in UTC.
const ARRIVAL_DAY_MS = 36 * 60 * MINUTE_MS;

// OpenTravel's Meal Plan Type codes, the fullest board first.
const MEAL_CODES = {
  all_inclusive: ['1'],
  full_board: ['2', '10'],
  half_board: ['12', '17'],
  breakfast: ['3', '4', '5', '6', '7', '11', '16', '19'],
};

/** Whether a listing can be booked now, as against closed or on request. */
export function isForSale({ roomStay, plans, roomRates }) {
  const nodes = [roomStay, ...plans, ...roomRates];
  const statuses = [
    ...nodes.flatMap((node) => [
      attribute(node, 'AvailabilityStatus'),
      attribute(node, 'RateIndicator'),
    ]),
    ...all(plans, 'RestrictionStatus').map((node) => attribute(node, 'Status')),
  ];
  return (
    !statuses.some((status) => NOT_FOR_SALE.test(status)) &&
    !nodes.some((node) => isFalse(node, 'AvailableIndicator'))
  );
}

/** A listing's meal plan. Where its keys fit several rate plans, no meal is promised. */
export function mealOf({ plans, rates }) {
  const meals = first([plans.length === 1 && plans[0], rates[0].node], 'MealsIncluded');
  const [breakfast, lunch, dinner] = ['Breakfast', 'Lunch', 'Dinner'].map((name) =>
    isTrue(meals, name),
  );
  const codes = isFalse(meals, 'MealPlanIndicator')
    ? []
    : attribute(meals, 'MealPlanCodes')?.split(' ');
  const coded = Object.keys(MEAL_CODES).find((meal) =>
    MEAL_CODES[meal].some((code) => codes?.includes(code)),
  );
  if (coded || !breakfast) return coded ?? 'none';
  if (!dinner) return 'breakfast';
  return lunch ? 'full_board' : 'half_board';
}

// A time with no offset is the hotel's own.
function instantOf(text, zoneOf) {
  const [, day, time = '00:00', offset] = DATE_TIME.exec(text) ?? [];
  const instant = Date.parse(`${day}T${time}${offset ?? 'Z'}`);
  if (offset || Number.isNaN(instant)) return instant;
  const zone = zoneOf();
  const shifted = (near) => instant - tzOffset(zone, new Date(near)) * MINUTE_MS;
  return shifted(shifted(instant));
}

// When a penalty starts to apply; NaN where that is at once, or unknown.
function startOf(penalty, { checkIn }, zoneOf) {
  const deadline = first(penalty, 'Deadline');
  const absolute = attribute(deadline, 'AbsoluteDeadline');
  // A bare time of day goes with an offset.
  if (absolute && !/^\d\d:/.test(absolute)) return instantOf(absolute, zoneOf);
  if (/^after/i.test(attribute(deadline, 'OffsetDropTime'))) return NaN;
  const unit = HOURS.get(attribute(deadline, 'OffsetTimeUnit')?.toLowerCase());
  const hours = unit * attribute(deadline, 'OffsetUnitMultiplier');
  // The hour of arrival is not stated, so the count runs from the start of that day.
  return hours >= 0 ? instantOf(checkIn, zoneOf) - hours * 60 * MINUTE_MS : NaN;
}

function saysNoRefund({ rooms, plans, roomRates, rates }, penalties) {
  const descriptions = [
    ...all(rooms, 'RoomDescription'),
    ...all(plans, 'RatePlanDescription'),
    ...all(roomRates, 'RoomRateDescription'),
    ...all(rates[0].node, 'RateDescription'),
  ];
  const words = [
    ...plans.flatMap((plan) => wordsOf(plan, () => true)),
    ...[...descriptions, ...penalties].flatMap((node) => wordsOf(node)),
  ];
  const deposits = all(rates[0].node, 'PaymentPolicies/GuaranteePayment');
  return (
    penalties.some((penalty) => isTrue(penalty, 'NonRefundable')) ||
    deposits.some((deposit) => isTrue(deposit, 'NonRefundableIndicator')) ||
    NO_REFUND.test(words.join(' '))
  );
}

// The others only describe the policy, or are about guests who never arrive.
const setsTerms = (penalty) =>
  (first(penalty, 'Deadline') || first(penalty, 'AmountPercent')) &&
  !/no.?show/i.test(attribute(penalty, 'PolicyCode'));

/**
 * When free cancellation ends: as the first penalty begins. Any doubt makes it non-refundable.
 * @param {import('./listings.js').Listing} listing
 * @param {{ checkIn?: string, timeZone?: string }} stay
 * @param {(note: string) => void} note
 * @returns {string | null}
 */
export function cancelUntilOf(listing, stay, note) {
  const penalties = [
    ...all(
      [listing.roomStay, ...listing.plans, ...listing.roomRates],
      'CancelPenalties/CancelPenalty',
    ),
    ...all(
      listing.rates.map(({ node }) => node),
      'CancelPolicies/CancelPenalty',
    ),
  ];
  if (saysNoRefund(listing, penalties)) return null;

  function zoneOf() {
    if (!stay.timeZone) note('its deadline has no time zone, so the earliest is assumed');
    return stay.timeZone ?? EARLIEST_ZONE;
  }
  const starts = penalties.filter(setsTerms).map((penalty) => startOf(penalty, stay, zoneOf));
  const deadline = new Date(starts.reduce((a, b) => Math.min(a, b), Infinity));
  const isCredible = deadline > 0 && !(deadline > Date.parse(stay.checkIn) + ARRIVAL_DAY_MS);
  if (listing.plans.length <= 1 && isCredible) return deadline.toISOString();
  note('it gives no certain deadline, so it counts as non-refundable');
  return null;
}
