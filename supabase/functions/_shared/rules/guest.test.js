import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { forAll } from '../../../../tests/support/property.js';
import { guestFormSchema, readPhone } from './guest.js';

const GUEST = {
  firstName: 'Ana',
  lastName: 'Silva',
  email: 'ana@example.com',
  phone: '+33612345678',
};
const read = (changes, country) =>
  v.safeParse(guestFormSchema(country), { guest: { ...GUEST, ...changes } });

test('names in any script are kept as they are', () => {
  const names =
    "李,O’Brien-Smith,Nguyễn Thị,محمد,علی‌رضا,प्रिया,สมชาย,Ævar Jr.,ジョン・スミス,Kaʻiulani,d'Arc";
  for (const firstName of names.split(',')) {
    const { success, output } = read({ firstName });
    assert.deepEqual([success, output.guest.firstName], [true, firstName]);
  }
  assert.equal(read({ firstName: '  Jose\u0301 \u00a0Luis ' }).output.guest.firstName, 'José Luis');
});

test('what is no name is refused with the reason', () => {
  const fault = (lastName) => read({ lastName }).issues[0].message;
  assert.match(fault('  '), /last name/);
  assert.match(fault('a'.repeat(81)), /at most 80/);
  for (const name of ['<b>Ana</b>', '12345', '...', '=1+1']) assert.match(fault(name), /passport/);
});

for (const [typed, country, expected] of [
  ['06 12 34 56 78', 'FR', '+33612345678'],
  ['+33 (0)6.12.34.56.78', 'US', '+33612345678'],
  ['0033 6 12 34 56 78', 'US', '+33612345678'],
  ['(+33) 612 345 678', null, '+33612345678'],
  ['(212) 555–0123', 'US', '+12125550123'],
  ['\u202a+44 20 7946 0123\u202c', 'JP', '+442079460123'],
  ['０９０－１２３４－５６７８', 'JP', '+819012345678'],
  ['٠٥٠١٢٣٤٥٦٧', 'SA', '+966501234567'],
  ['06 12 34 56 78', 'US', null],
  ['06 12 34 56 78', null, null],
  ['+33 6 12', 'FR', null],
  ['call me', 'FR', null],
]) {
  test(`${typed} on a phone from ${country} is ${expected}`, () => {
    assert.equal(readPhone(typed, country), expected);
  });
}

test('whatever the form accepts, the server accepts unchanged', () => {
  const phone = fc.stringMatching(/^(\+|00|0)?[1-9][0-9 ]{8,11}$/);
  const name = fc.string({ unit: fc.constantFrom(...'aé\u0301李 -.\u200f') });
  forAll(phone, name, fc.constantFrom('FR', 'US', 'IT', 'AR'), (typed, firstName, country) => {
    const { success, output } = read({ phone: typed, firstName }, country);
    if (success) assert.deepEqual(v.parse(guestFormSchema(), output), output);
  });
});
