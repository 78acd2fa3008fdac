import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { forAll } from '../../../../tests/support/property.js';
import { allInPrice, PRICE_UNITS, unitsOf } from './price.js';
import { shiftDay } from './stay.js';

const unitsFor = ({ nights = 2, rooms = 1, guests = 2 } = {}) =>
  unitsOf({ checkIn: '2027-03-27', checkOut: shiftDay('2027-03-27', nights), rooms, guests });
const charge = (kind, amount, paid, per) => ({ kind, amount, paid, per });

test('200 now and 30 a night at the hotel is 260 for two nights, and dearer than 240 in all', () => {
  const a = allInPrice(
    { amount: 20000, charges: [charge('fee', 3000, 'at_hotel', 'night')] },
    unitsFor(),
  );
  assert.deepEqual(a, { total: 26000, dueAtHotel: 6000, taxes: null, fees: null });
  assert.equal(allInPrice({ amount: 24000 }, unitsFor()).total, 24000);
});

test('300 for each of two rooms is 600, and dearer than 550 for both', () => {
  assert.equal(allInPrice({ amount: 30000, per: 'room' }, unitsFor({ rooms: 2 })).total, 60000);
  assert.equal(allInPrice({ amount: 55000 }, unitsFor({ rooms: 2 })).total, 55000);
});

test('prepaid taxes and fees are broken out, and only those on top add to the total', () => {
  const charges = [
    charge('tax', 900, 'included'),
    charge('tax', 200, 'on_top', 'guest_night'),
    charge('fee', 500, 'on_top', 'room'),
    charge('fee', null, 'included'),
  ];
  assert.deepEqual(
    allInPrice({ amount: 10000, per: 'room_night', charges }, unitsFor({ nights: 3, rooms: 2 })),
    { total: 63400, dueAtHotel: 0, taxes: 3300, fees: 1000 },
  );
});

for (const [name, price] of Object.entries({
  'is unknown': { amount: null },
  'is zero': { amount: 0 },
  'is negative': { amount: -100 },
  'is absurd': { amount: 1e13, per: 'night' },
  'is only a fee': { amount: 0, charges: [charge('fee', 3000, 'at_hotel')] },
  'has an unknown tax on top': { amount: 100, charges: [charge('tax', null, 'on_top')] },
  'has an unknown fee at the hotel': { amount: 100, charges: [charge('fee', null, 'at_hotel')] },
  'has a negative charge': { amount: 100, charges: [charge('fee', -99, 'at_hotel')] },
  'is less than the tax within it': { amount: 100, charges: [charge('tax', 101, 'included')] },
})) {
  test(`a price that ${name} is never shown`, () =>
    assert.equal(allInPrice(price, unitsFor()), null));
}

test('the total equals a bill written out for each guest, room and night', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  const line = { amount: upTo(1e7), per: fc.constantFrom(...PRICE_UNITS) };
  const extra = {
    ...line,
    kind: fc.constantFrom('tax', 'fee'),
    paid: fc.constantFrom('on_top', 'at_hotel'),
  };
  const stays = fc.record({ nights: upTo(30), rooms: upTo(5), guests: upTo(8) });

  forAll(
    stays,
    fc.record({ ...line, charges: fc.array(fc.record(extra), { maxLength: 3 }) }),
    (stay, price) => {
      function billed({ amount, per }) {
        const items = new Set();
        for (let guest = 0; guest < stay.rooms * stay.guests; guest += 1) {
          for (let night = 0; night < stay.nights; night += 1) {
            const place = { stay: 0, night, guest, room: guest % stay.rooms };
            items.add(
              per
                .split('_')
                .map((unit) => place[unit])
                .join(),
            );
          }
        }
        return amount * items.size;
      }
      const sum = (lines) => lines.reduce((total, each) => total + billed(each), 0);
      const { total, dueAtHotel } = allInPrice(price, unitsFor(stay));
      assert.equal(total, sum([price, ...price.charges]));
      assert.equal(dueAtHotel, sum(price.charges.filter(({ paid }) => paid === 'at_hotel')));
    },
  );
});
