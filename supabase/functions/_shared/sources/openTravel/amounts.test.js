import assert from 'node:assert/strict';
import { test } from 'node:test';
import { money, readOne, total } from '../../../../../tests/support/openTravel.js';

const base = (amount) => money('Base', `AmountAfterTax="${amount}"`);
const rate = (inner, attributes = '') => `<Rates><Rate ${attributes}>${inner}</Rate></Rates>`;
const days = (from, to) => `EffectiveDate="2030-05-0${from}" ExpireDate="2030-05-0${to}"`;
const taxed = (attributes, tax) => money('Total', attributes, `<Taxes><Tax ${tax}/></Taxes>`);
const fee = (attributes) => rate(`<Fees><Fee ${attributes}/></Fees>`);
const feeOnEachRate = (unit) =>
  [days(1, 3), days(3, 4)]
    .map((period) =>
      rate(`${base(100)}<Fees><Fee Amount="20" ChargeUnit="${unit}"/></Fees>`, period),
    )
    .join('');

for (const [name, roomRate, amount] of [
  ['a stated total, before nightly rates', rate(base(90)) + total(300), 30000],
  ["a lone rate's total", rate(base(90) + total(300)), 30000],
  ['an amount for each night', rate(base('100.10')), 30030],
  ['a total that is marked as daily', rate(total(100), 'RateTimeUnit="Day"'), 30000],
  ['a daily rate with its total', rate(base(100) + total(290), 'RateTimeUnit="Day"'), 29000],
  ['an amount for the full duration', rate(base(300), 'RateTimeUnit="FullDuration"'), 30000],
  [
    'rates that end on the next morning',
    rate(base(100), days(1, 3)) + rate(base(150), days(3, 4)),
    35000,
  ],
  [
    'rates that end on their last night',
    rate(base(100), days(1, 2)) + rate(base(150), days(3, 3)),
    35000,
  ],
  ['a total for each period', rate(total(200), days(1, 3)) + rate(total(150), days(3, 4)), 35000],
  ['a free night', rate(base(100), days(1, 3)) + rate(base(0), days(3, 4)), 20000],
  ["a season's rate", rate(base(100), 'EffectiveDate="2030-01-01" ExpireDate="2030-12-31"'), 30000],
  ['implied decimals', money('Total', 'AmountAfterTax="30050" DecimalPlaces="2"'), 30050],
  [
    'a point beside DecimalPlaces',
    money('Total', 'AmountAfterTax="300.5" DecimalPlaces="2"'),
    30050,
  ],
  [
    'a round sum from a system that writes points',
    money('Total', 'AmountBeforeTax="272.73" AmountAfterTax="300" DecimalPlaces="2"'),
    30000,
  ],
  [
    'a tax for each guest and night',
    taxed('AmountBeforeTax="300"', 'Amount="2" ChargeUnit="21"'),
    31200,
  ],
  [
    'a total whose nightly tax is already multiplied',
    taxed(
      'AmountBeforeTax="300" AmountAfterTax="330"',
      'Type="Exclusive" Amount="30" ChargeUnit="19"',
    ),
    33000,
  ],
  [
    'a nightly amount with a tax for the stay',
    rate(
      money('Base', 'AmountBeforeTax="100"', '<Taxes><Tax Amount="9" ChargeUnit="18"/></Taxes>'),
    ),
    30900,
  ],
  ['a marked-up total', money('Total', 'AmountAfterTax="300" AmountIncludingMarkup="330"'), 33000],
  ['a tax amount on top', taxed('AmountBeforeTax="300"', 'Amount="21"'), 32100],
  [
    'a tax percentage on top',
    taxed('AmountBeforeTax="300" AmountAfterTax="0"', 'Percent="10"'),
    33000,
  ],
]) {
  test(`three nights are priced from ${name}`, () =>
    assert.equal(readOne({ roomRate }).amount, amount));
}

test("a lone offer costs its RoomStay's total, where that is more than its own", () =>
  assert.equal(readOne({ roomRate: total(300), roomStay: total(345) }).amount, 34500));

test("amounts are in each currency's own minor unit", () => {
  const amountIn = (currency, text) =>
    readOne({ roomRate: `<Total CurrencyCode="${currency}" AmountAfterTax="${text}"/>` }).amount;
  assert.deepEqual(
    [amountIn('JPY', '10000'), amountIn('usd', '100.00'), amountIn('KWD', '10.000')],
    [10000, 10000, 10000],
  );
});

for (const [name, roomRate, reason] of [
  ['only a price before tax', money('Total', 'AmountBeforeTax="300"'), /after tax/],
  ['an amount with a comma', total('1,200'), /after tax/],
  [
    'a nightly charge that its total holds only once',
    taxed(
      'AmountBeforeTax="300" AmountAfterTax="342"',
      'Type="Exclusive" Amount="30" ChargeUnit="19"',
    ),
    /tax that its total lacks/,
  ],
  [
    'a percentage outside its total',
    taxed('AmountBeforeTax="300" AmountAfterTax="300"', 'Type="Exclusive" Percent="7"'),
    /tax that its total lacks/,
  ],
  [
    'a tax to add in another currency',
    taxed('AmountBeforeTax="300"', 'Amount="9" CurrencyCode="USD"'),
    /currencies/,
  ],
  ['a rate for fewer guests', rate(base(100), 'MaxGuestApplicable="1"'), /supplements/],
  [
    'charges beside its base',
    rate(`${base(100)}<AdditionalCharges AmountAfterTax="15"/>`),
    /supplements/,
  ],
  [
    'a tax outside its total',
    taxed('AmountBeforeTax="300" AmountAfterTax="300"', 'Type="Exclusive" Amount="9"'),
    /tax that its total lacks/,
  ],
  ['a night with no rate', rate(base(100), days(1, 2)), /night of 2030-05-03/],
  [
    'an end date that excludes the last night',
    rate(base(100), `${days(1, 3)} ExpireDateExclusiveInd="true"`),
    /night of 2030-05-03/,
  ],
  ['two rates for the same nights', rate(base(100)) + rate(base(80)), /several rates/],
  ['a rate for each guest', rate(base(50), 'ChargeType="21"'), /each guest/],
  ['a weekly rate', rate(base(500), 'RateTimeUnit="Week"'), /neither by the night/],
  [
    'unlisted fees',
    money('Total', 'AmountAfterTax="300" AdditionalFeesExcludedIndicator="1"'),
    /unlisted fees/,
  ],
  ['a fee that may be nightly', fee('Amount="20"') + total(300), /fee whose total/],
  ['a fee in another currency', fee('Amount="20" CurrencyCode="USD"') + total(300), /currencies/],
]) {
  test(`an offer with ${name} is skipped`, () => assert.match(readOne({ roomRate }), reason));
}

for (const [name, roomRate, due] of [
  ['for each night', fee('Type="Exclusive" Amount="20" ChargeUnit="19"') + total(300), 6000],
  ['for each guest and night', fee('Amount="2" ChargeUnit="21"') + total(300), 1200],
  ['for the stay', fee('Amount="20" ChargeFrequency="12"') + total(300), 2000],
  ['on each rate, by the night', feeOnEachRate(19), 6000],
  ['on each rate, for the stay', feeOnEachRate(18), 2000],
  [
    'that an extension lists as a tax collected there',
    `${total(300)}<TPA_Extensions><Taxes><Tax Amount="5" ChargeUnit="20" WhenCollected="On property"/>
      <Tax Amount="30" WhenCollected="At time of booking"/></Taxes></TPA_Extensions>`,
    1000,
  ],
  ['that is inclusive', fee('Type="Inclusive" Amount="20"') + total(300), 0],
  ['that is optional', fee('MandatoryInd="false" Amount="20"') + total(300), 0],
  [
    'that the sums show to be within the total',
    fee('Amount="20"') + taxed('AmountBeforeTax="250" AmountAfterTax="300"', 'Amount="30"'),
    0,
  ],
]) {
  test(`a fee ${name} leaves ${due / 100} to pay at the hotel`, () => {
    const { charges } = readOne({ roomRate });
    assert.equal(charges.find(({ paid }) => paid === 'at_hotel')?.amount ?? 0, due);
  });
}
