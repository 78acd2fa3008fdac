import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { forAll } from '../../../../tests/support/property.js';
import { MUST_HAVES } from './amenities.js';
import { emptyProfile } from './profile.js';
import { matchHotel } from './results.js';
import { bestChange, countMatches } from './tuning.js';

const PROGRAMMES = [{ id: 'all-accor', name: 'ALL Accor', chains: [{ code: 'accor' }] }];
const PROFILE = {
  ...emptyProfile('EUR'),
  budgetMin: 100_00,
  budgetMax: 200_00,
  amenities: ['wifi', 'gym'],
};
const HOTEL = { nightly: 150_00, amenities: ['wifi', 'gym'], chainCode: null, distanceKm: 1 };

const rowsOf = (hotels, profile = PROFILE) =>
  hotels
    .map((changes) => ({ ...HOTEL, ...changes }))
    .map((hotel) => ({
      hotel,
      nightly: hotel.nightly,
      ...matchHotel(hotel, hotel.nightly, profile, PROGRAMMES),
    }));

function advice(...hotels) {
  const change = bestChange(rowsOf(hotels), PROFILE, PROGRAMMES);
  return change && [change.kind, change.subject, change.gain];
}

test('the advice is the change that adds most, with the smallest stretch that does it', () => {
  const [dear, noGym] = [{ nightly: 255_00 }, { amenities: ['wifi'] }];
  assert.deepEqual(advice(dear, dear, noGym), ['raise', 230_00, 2]);
  assert.deepEqual(advice(dear, noGym, noGym), ['drop', 'gym', 2]);
  assert.deepEqual(advice({ nightly: 80_00 }), ['lower', 91_00, 1]);
  assert.deepEqual(advice({ nightly: 420_00 }), ['raise', 400_00, 1]);
  assert.deepEqual(advice({ chainCode: 'accor', distanceKm: 10 }), ['join', 'ALL Accor', 1]);
});

test('there is no advice when plenty match, or when nothing would help', () => {
  assert.equal(advice(...Array(10).fill({}), { nightly: 255_00 }), null);
  assert.equal(advice({ nightly: 9000_00 }), null);
});

test('taking the advice adds exactly the matches that it promised', () => {
  const hotel = fc.record({
    nightly: fc.integer({ min: 40_00, max: 320_00 }),
    amenities: fc.subarray(MUST_HAVES),
    chainCode: fc.constantFrom(null, 'accor'),
    distanceKm: fc.nat(12),
  });
  forAll(fc.array(hotel, { minLength: 8, maxLength: 16 }), (hotels) => {
    const change = bestChange(rowsOf(hotels), PROFILE, PROGRAMMES);
    fc.pre(change !== null);
    const after = rowsOf(hotels, { ...PROFILE, ...change.answers });
    assert.equal(countMatches(after) - countMatches(rowsOf(hotels)), change.gain);
  });
});
