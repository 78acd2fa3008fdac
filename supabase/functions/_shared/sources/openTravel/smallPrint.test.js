import assert from 'node:assert/strict';
import { test } from 'node:test';
import { money, readOne } from '../../../../../tests/support/openTravel.js';

const saying = (text, taxes) =>
  readOne({
    ratePlan: `<RatePlanDescription><Text><![CDATA[${text}]]></Text></RatePlanDescription>`,
    roomRate: money('Total', 'AmountBeforeTax="270" AmountAfterTax="300"', taxes),
  });

test('an offer is skipped where its text names a mandatory charge that its amounts lack', () => {
  for (const text of [
    'Resort fee: USD 17.34 per night We have included all charges known to us.',
    'A DAILY DESTINATION FEE OF 25.00 APPLIES',
    '<ul><li>Resort <b>fee</b> $30</li></ul>',
    'The rate does not include the facility fee.',
    'Includes breakfast, and an amenity fee is payable on arrival.',
    'Resort fee USD 20 a night, wifi included.',
    'Compulsory gala dinner supplement on 31 December.',
    'City tax not included.',
    'Tourist tax of EUR 2.50 per person per night is collected at the desk.',
    'City tax: EUR 2 excluded.',
    'Payable at the hotel: local tax EUR 45',
    'Taxe de séjour non incluse.',
    'Taxe de séjour à régler sur place.',
    'Kurtaxe vor Ort zu zahlen.',
    'Eco-tax of EUR 3 on arrival.',
    'Taxes and Fees Payable at Hotel: EUR 12.65',
    'Rates are subject to a 10% service charge.',
  ]) {
    assert.match(String(saying(text)), /mentions a charge/, text);
  }
});

test('optional, waived and included charges do not count', () => {
  for (const text of [
    'No resort fee is charged.',
    'Resort fee waived. Parking costs extra.',
    'The resort fee of USD 25.00 per night is included.',
    'Includes breakfast and the destination fee.',
    'City tax and VAT included.',
    'Self parking fee: USD 43 per night. Pet fee: USD 50.',
    'A face mask is mandatory indoors. Extra-person charges may apply.',
    'A cancellation fee of one night applies.',
  ]) {
    assert.equal(saying(text).amount, 30000, text);
  }
});

test('a charge that the amounts itemise does not count', () => {
  const text = 'A resort fee of EUR 10 a night applies.';
  assert.equal(saying(text, '<Taxes><Tax Code="12" Amount="30"/></Taxes>').amount, 30000);
  const named = '<Taxes><Tax Amount="30"><TaxDescription Name="Resort Fee"/></Tax></Taxes>';
  assert.equal(saying(text, named).amount, 30000);
});

test('small print is found in attributes, in a tax with no amount, and across wrapped lines', () => {
  const notice = '<Taxes><Tax Code="12"><Text>RESORT FEE 25 DAILY</Text></Tax></Taxes>';
  assert.match(saying('', notice), /mentions a charge/);
  for (const ratePlan of [
    '<Policy Text="A resort fee applies"/>',
    '<Text>FLEXIBLE RATE WITH BREAKFAST AND WIFI FOR TWO - CITY TAX</Text><Text>NOT INCLUDED</Text>',
  ]) {
    assert.match(readOne({ ratePlan }), /mentions a charge/);
  }
});

test('"taxes not included" counts only where the total has no tax in it', () => {
  const roomRate = money('Total', 'AmountBeforeTax="300" AmountAfterTax="300"');
  assert.match(readOne({ roomRate, ratePlan: 'Taxes not included' }), /mentions a charge/);
  assert.equal(saying('Taxes not included').amount, 30000);
});

test('only a small flat tax is taken to be within a line for "taxes and fees", with a note', () => {
  const undivided = '<Taxes><Tax Amount="30"><Text>Taxes and fees</Text></Tax></Taxes>';
  const owing = (charge, taxes) => saying(`You will pay at the property: ${charge}`, taxes);
  assert.match(owing('City tax: EUR 2.0', undivided).notes[0], /small city tax/);
  assert.match(owing('City tax: EUR 2.0'), /mentions a charge/);
  for (const charge of [
    'City tax: EUR 4',
    'City tax: EUR 2 pppn',
    'City tax: KWD 2',
    'Service fee: EUR 2',
  ]) {
    assert.match(owing(charge, undivided), /mentions a charge/, charge);
  }
});
