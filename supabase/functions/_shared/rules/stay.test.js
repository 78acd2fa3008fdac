import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { forAll } from '../../../../tests/support/property.js';
import { checkInRange, nightsOf, shiftDay, stayProblem, todayIn } from './stay.js';

const NOW = new Date('2027-03-10T09:30Z');
const stay = (checkIn, nights) => ({ checkIn, checkOut: shiftDay(checkIn, nights) });

for (const phoneZone of ['America/Bogota', 'Pacific/Kiritimati', 'Europe/Paris']) {
  test(`days do not depend on a phone in ${phoneZone}`, () => {
    process.env.TZ = phoneZone;
    assert.equal(stayProblem(stay('2027-03-09', 1), 'Pacific/Honolulu', NOW), null);
    assert.equal(stayProblem(stay('2027-03-09', 1), 'Pacific/Auckland', NOW), 'check_in_past');
    assert.equal(shiftDay('2027-06-13', 1), '2027-06-14');
    assert.equal(nightsOf({ checkIn: '2027-03-27', checkOut: '2027-03-29' }), 2);
  });
}

test('a stay has 1 to 30 nights and begins at most 500 days ahead', () => {
  const problem = (daysAhead, nights) =>
    stayProblem(stay(shiftDay('2027-03-10', daysAhead), nights), 'Europe/Paris', NOW);
  assert.equal(problem(0, 30), null);
  assert.equal(problem(0, 31), 'stay_too_long');
  assert.equal(problem(0, 0), 'check_out_not_after_check_in');
  assert.equal(problem(500, 30), null);
  assert.equal(problem(501, 1), 'too_far_ahead');
});

test('anything but a real calendar day is refused', () => {
  for (const checkOut of [
    '2027-04-31',
    '2027-4-2',
    '02/04/2027',
    '2027-04-02T00:00Z',
    '',
    null,
    20270402,
  ]) {
    assert.equal(stayProblem({ checkIn: '2027-04-01', checkOut }, 'UTC', NOW), 'invalid_date');
  }
});

test("today is the zone's own day, and the picker's first day is the first one accepted", () => {
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2031-01-01'),
    noInvalidDate: true,
  });
  forAll(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), instants, (timeZone, now) => {
    assert.equal(todayIn(timeZone, now), now.toLocaleDateString('sv', { timeZone }));
    const { first } = checkInRange(timeZone, now);
    assert.equal(stayProblem(stay(first, 1), timeZone, now), null);
    assert.equal(stayProblem(stay(shiftDay(first, -1), 1), timeZone, now), 'check_in_past');
  });
});
