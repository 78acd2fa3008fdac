import assert from 'node:assert/strict';
import { test } from 'node:test';
import { oneOffer, readOffers, readOne, STAY } from '../../../../../tests/support/openTravel.js';

const penalty = (inner, attributes = '') =>
  `<CancelPenalties><CancelPenalty ${attributes}>${inner}</CancelPenalty></CancelPenalties>`;
const at = (time) => `<Deadline AbsoluteDeadline="${time}"/>`;
const offset = (count, unit, from = 'BeforeArrival') =>
  `<Deadline OffsetUnitMultiplier="${count}" OffsetTimeUnit="${unit}" OffsetDropTime="${from}"/>`;
const inTokyo = (ratePlan) => readOne({ ratePlan }, { ...STAY, timeZone: 'Asia/Tokyo' });
const DEADLINE = at('2030-04-29T18:00:00');

for (const [name, ratePlan, deadline] of [
  ['a time with an offset', penalty(at('2030-04-29T18:00:00+05:30')), '2030-04-29T12:30'],
  ["the hotel's time", penalty(DEADLINE), '2030-04-29T09:00'],
  ['the start of a bare day', penalty(at('2030-04-29')), '2030-04-28T15:00'],
  ['days before arrival', penalty(offset(2, 'Day')), '2030-04-28T15:00'],
  [
    'an offset beside a time of day',
    penalty(
      '<Deadline AbsoluteDeadline="18:00:00" OffsetUnitMultiplier="2" OffsetTimeUnit="Day"/>',
    ),
    '2030-04-28T15:00',
  ],
  [
    'the first of several',
    penalty(offset(24, 'Hour')) + penalty(offset(72, 'Hour')),
    '2030-04-27T15:00',
  ],
  [
    'a deadline beside a no-show charge',
    penalty(DEADLINE) + penalty('<AmountPercent Percent="100"/>', 'PolicyCode="NoShow"'),
    '2030-04-29T09:00',
  ],
]) {
  test(`free cancellation ends at ${name}`, () =>
    assert.equal(inTokyo(ratePlan).cancelUntil, `${deadline}:00.000Z`));
}

for (const [name, ratePlan] of [
  ['no policy', ''],
  ['a deadline and the NonRefundable flag', penalty(DEADLINE, 'NonRefundable="1"')],
  [
    'a deadline and words that deny it',
    `${penalty(DEADLINE)}<RatePlanDescription Name="Non-refundable"/>`,
  ],
  ['a penalty with no start', penalty(DEADLINE) + penalty('<AmountPercent Percent="20"/>')],
  ['a deadline counted from booking', penalty(offset(1, 'Day', 'AfterBooking'))],
  ['a deadline after arrival', penalty(at('2099-12-31'))],
  [
    'a name that denies it in Spanish',
    `${penalty(DEADLINE)}<RatePlanDescription Name="No reembolsable"/>`,
  ],
  ['a policy code that denies it', penalty(DEADLINE, 'PolicyCode="NONREF"')],
  ['a deadline that is no date', penalty(at('soon'))],
]) {
  test(`an offer with ${name} is non-refundable`, () =>
    assert.equal(inTokyo(ratePlan).cancelUntil, null));
}

test("without the hotel's zone, a deadline is the earliest that it can be, with a note", () => {
  const { cancelUntil, notes } = readOne({ ratePlan: penalty(DEADLINE) });
  assert.equal(cancelUntil, '2030-04-29T04:00:00.000Z');
  assert.match(notes[0], /no time zone/);
});

test('meals are read from flags and from codes', () => {
  for (const [attributes, meal] of [
    ['Breakfast="true"', 'breakfast'],
    ['Breakfast="1" Dinner="1"', 'half_board'],
    ['Breakfast="1" Lunch="1" Dinner="1"', 'full_board'],
    ['Breakfast="false" Dinner="true"', 'none'],
    ['MealPlanCodes="19"', 'breakfast'],
    ['MealPlanCodes="3 1"', 'all_inclusive'],
    ['MealPlanCodes="14" MealPlanIndicator="1"', 'none'],
    ['MealPlanCodes="3" MealPlanIndicator="false"', 'none'],
  ]) {
    assert.equal(inTokyo(`<MealsIncluded ${attributes}/>`).meal, meal, attributes);
  }
});

test('an offer that is closed or on request is skipped', () => {
  assert.match(inTokyo('<RestrictionStatus Status="OnRequest"/>'), /on request/);
  for (const status of [
    'RateIndicator="OnRequest"',
    'AvailabilityStatus="RoomTypeClosed"',
    'AvailabilityStatus="LOS_Restricted"',
  ]) {
    const { skipped } = readOffers(oneOffer().replace('<RatePlan ', `<RatePlan ${status} `));
    assert.match(skipped[0], /closed or on request/);
  }
});
