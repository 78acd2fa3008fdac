import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import {
  emptyProfile,
  hasAnswers,
  inCurrency,
  memberNumberSchema,
  mergeProfiles,
} from './profile.js';

const RATES = { USD: { perEuro: 1.087 } };
const OLDER = {
  ...emptyProfile('EUR'),
  purpose: 'business',
  budgetMin: 100_00,
  budgetMax: 200_00,
  amenities: ['wifi', 'gym'],
  loyaltyProgramIds: ['hilton-honors'],
  memberNumbers: { 'hilton-honors': '123' },
  updatedAt: '2027-01-01T12:00:00+00:00',
};
const NEWER = {
  ...emptyProfile('USD'),
  purpose: 'leisure',
  budgetMax: 90_00,
  amenities: ['wifi', 'pool'],
  loyaltyProgramIds: ['all-accor'],
  updatedAt: '2027-01-02T12:00:00.000Z',
};

test('merging unites the lists and takes the newer purpose, budget and currency, whichever side has them', () => {
  const merged = {
    ...NEWER,
    amenities: ['wifi', 'gym', 'pool'],
    loyaltyProgramIds: ['hilton-honors', 'all-accor'],
    memberNumbers: OLDER.memberNumbers,
  };
  assert.deepEqual(mergeProfiles(NEWER, OLDER, RATES), merged);
  assert.deepEqual(mergeProfiles(OLDER, NEWER, RATES), merged);
});

test("a guest who answered nothing erases none of the account's answers", () => {
  assert.deepEqual(mergeProfiles(emptyProfile('USD'), OLDER, RATES), OLDER);
  const onlyCurrency = { ...emptyProfile('USD'), updatedAt: NEWER.updatedAt };
  assert.equal(hasAnswers(onlyCurrency), false);
  const { purpose, budgetMax, currency } = mergeProfiles(onlyCurrency, OLDER, RATES);
  assert.deepEqual([purpose, budgetMax, currency], ['business', 217_00, 'USD']);
});

test('a new currency converts the budget, or clears it where there is no rate', () => {
  assert.deepEqual(inCurrency(OLDER, 'USD', RATES), {
    ...OLDER,
    currency: 'USD',
    budgetMin: 109_00,
    budgetMax: 217_00,
  });
  assert.deepEqual(inCurrency(OLDER, 'THB', RATES), {
    ...OLDER,
    currency: 'THB',
    budgetMin: null,
    budgetMax: null,
  });
});

test('a member number is read as it is printed on a card', () => {
  assert.equal(v.parse(memberNumberSchema, ' #ab 1234-5678 '), 'AB12345678');
  assert.equal(v.is(memberNumberSchema, '<b>'), false);
});
