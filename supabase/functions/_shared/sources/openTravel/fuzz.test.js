import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import * as fc from 'fast-check';
import {
  money,
  oneOffer,
  readOffers,
  STAY,
  total,
} from '../../../../../tests/support/openTravel.js';
import { forAll } from '../../../../../tests/support/property.js';
import { offerGate } from '../admit.js';
import { SourceError } from '../request.js';

const TAXES = '<Taxes><Tax Type="Exclusive" Percent="10"/></Taxes>';
const REPLY = oneOffer({
  ratePlan: `<CancelPenalties><CancelPenalty><Deadline AbsoluteDeadline="2030-04-29T18:00:00"/></CancelPenalty>
    <CancelPenalty><Deadline OffsetTimeUnit="Day" OffsetUnitMultiplier="1"/></CancelPenalty></CancelPenalties>
    <MealsIncluded MealPlanCodes="3"/><RatePlanDescription><Text>PROSE</Text></RatePlanDescription>`,
  roomRate: `<Rates><Rate EffectiveDate="2030-05-01" ExpireDate="2030-05-04" RateTimeUnit="Day">
    ${money('Base', 'AmountBeforeTax="10000" AmountAfterTax="11000" DecimalPlaces="2"', TAXES)}
    <Fees><Fee Amount="5" ChargeUnit="19"/></Fees></Rate></Rates>`,
  roomStay: '<TimeSpan Start="2030-05-01" End="2030-05-04" Duration="P3N"/>',
});

const anyQuery = fc.constantFrom(STAY, {}, { ...STAY, timeZone: 'Asia/Tokyo' });
const oneOf = (choices) => fc.constantFrom(...choices.split('|'));

function assertAnswered(xml, query = STAY) {
  try {
    const { offers, skipped } = readOffers(xml, query);
    const admit = offerGate({}, { ...STAY, hotelIds: ['H1'] });
    for (const { total } of admit(offers)) assert.ok(Number.isSafeInteger(total) && total > 0);
    for (const reason of skipped) assert.match(reason, /^its? \w+/);
    return offers.length + skipped.length;
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    assert.match(error.message, /^The (reply|source) /);
  }
}

test('the reply that is damaged here is sound to begin with', () =>
  assert.equal(readOffers(REPLY).offers[0].amount, 33000));

test('damaged XML gives sound offers, skips or a refusal', () =>
  forAll(
    fc.nat(REPLY.length),
    fc.nat(40),
    oneOf('|<|>|/|"|&|&#0;|<![CDATA[|<!--|\0|<Rate/>|<RoomRate/>|<Total/>'),
    anyQuery,
    (at, cut, added, query) => {
      assertAnswered(REPLY.slice(0, at) + added + REPLY.slice(at + cut), query);
    },
  ));

test('an offer with any values in its attributes is read, or skipped with a reason', () => {
  const values =
    '|0|-1|1.|1e308|99999999999999999999|NaN|true|constructor|P999D|21|2030-02-30|0000-01-01|9999-12-31|2030-05-01T99:99';
  const changes = fc.array(fc.tuple(fc.nat(REPLY.match(/="/g).length), oneOf(values)), {
    maxLength: 5,
  });
  forAll(changes, anyQuery, (pairs, query) => {
    const changed = new Map(pairs);
    let place = 0;
    const xml = REPLY.replace(/="([^"]*)"/g, (_, value) => `="${changed.get(place++) ?? value}"`);
    assert.equal(assertAnswered(xml, query), 1);
  });
});

test('an offer with any small print is read, or skipped with a reason', () => {
  const unit = oneOf(
    'resort fee|city tax|mandatory |no |not |included|includes |pay |EUR|2.5|:|. | |é|%',
  );
  forAll(fc.string({ unit, size: 'medium' }), (prose) =>
    assert.equal(assertAnswered(REPLY.replace('PROSE', prose)), 1),
  );
});

// Anything that backtracks or loops within a loop takes minutes over these.
test('a long run of one thing does not stall the reader', { timeout: 60_000 }, async () => {
  const inProse = [' ', '&', '&lt;', 'includes ', 'no resort fee ', 'mandatory a ', '<![CDATA['];
  const rate = '<Rate EffectiveDate="2030-05-01"><Fees><Fee Amount="1.0000000000"/></Fees></Rate>';
  for (const [place, run] of [
    ...inProse.map((unit) => ['PROSE', unit.repeat(90_000 / unit.length)]),
    ['<Rates>', `<Rates>${rate.repeat(10_000)}`],
  ]) {
    assertAnswered(REPLY.replace(place, run));
    assertAnswered(REPLY.replace(place, run).replace('</Rates>', `</Rates>${total(330)}`));
    await setImmediate();
  }
});
