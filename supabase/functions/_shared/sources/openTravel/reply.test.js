import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  availability,
  money,
  oneOffer,
  readOffers,
  readOne,
  STAY,
  total,
} from '../../../../../tests/support/openTravel.js';
import { servePartner } from '../../../../../tests/support/partner.js';
import { createRateSource } from '../index.js';
import { attribute, descendants, escapeXml, readXml } from './xml.js';

const inSoap = (body) => `<s:Envelope xmlns:s="urn:soap"><s:Body>${body}</s:Body></s:Envelope>`;
const room = (keys, name) =>
  `<RoomType ${keys}><RoomDescription><Text>${name}</Text></RoomDescription></RoomType>`;
const roomRate = (keys, amount) => `<RoomRate ${keys}>${total(amount)}</RoomRate>`;
const roomStay = (rooms, rates, plans = '') =>
  availability(`<RoomStay><RoomTypes>${rooms}</RoomTypes><RatePlans>${plans}</RatePlans>
    <RoomRates>${rates}</RoomRates></RoomStay>`);
const summary = ({ offers }, ...fields) =>
  offers.map((offer) => fields.map((field) => offer[field]).join(' '));

for (const [name, dress] of Object.entries({
  'in SOAP': inSoap,
  'with prefixes': (xml) => xml.replace(/<(\/?)/g, '<$1ota:'),
  'in another case': (xml) =>
    xml.replaceAll('RoomStay', 'Roomstay').replace('HotelCode', 'hotelCode'),
  'as a string within SOAP': (xml) => inSoap(`<Result>${escapeXml(xml)}</Result>`),
  'after a mark and a blank line': (xml) => `\ufeff\r\n<?xml version="1.0"?>${xml}`,
})) {
  test(`a reply is read ${name}`, () => {
    assert.deepEqual(summary(readOffers(dress(oneOffer())), 'hotelId', 'room', 'amount'), [
      'H1 Double 30000',
    ]);
  });
}

test('rooms and plans are joined by whichever keys the system uses', () => {
  const plans =
    '<RatePlan RatePlanID="1"/><RatePlan RatePlanID="2"><MealsIncluded Breakfast="1"/></RatePlan>';
  for (const [onRoom, onRate] of [
    ['RoomID', 'RoomID'],
    ['RoomTypeCode', 'RoomTypeCode'],
    ['RoomID', 'RoomTypeCode'],
    ['RoomTypeCode="same" InvBlockCode', 'RoomTypeCode="same" InvBlockCode'],
  ]) {
    const rooms = room(`${onRoom}="a"`, 'Caf&#233; & Garden') + room(`${onRoom}="b"`, 'Suite');
    const rates =
      roomRate(`${onRate}="b" RatePlanID="2"`, 500) +
      roomRate(`${onRate}="a" RatePlanCode="1"`, 300);
    assert.deepEqual(summary(readOffers(roomStay(rooms, rates, plans)), 'room', 'meal', 'amount'), [
      'Suite breakfast 50000',
      'Café & Garden none 30000',
    ]);
  }
});

test("a rate never takes another room's name", () => {
  const suite = room('RoomTypeCode="STE"', 'Suite');
  assert.deepEqual(
    summary(readOffers(roomStay(suite, roomRate('RoomTypeCode="SGL"', 90))), 'room'),
    ['SGL'],
  );
  const { skipped } = readOffers(
    roomStay(suite + room('RoomTypeCode="SGL"', 'Single'), roomRate('', 90)),
  );
  assert.match(skipped[0], /several room types/);
});

test('a hotel is found by reference, and a room among the lines that describe its rate', () => {
  const described = (place) => `<RoomStay RPH="${place}"><RoomRates><RoomRate>${total(300)}
    <RoomRateDescription><Text>FLEXIBLE RATE</Text><Text>Studio, 1 King</Text></RoomRateDescription>
    </RoomRate></RoomRates></RoomStay>`;
  const hotel = (code, places) =>
    `<HotelStay RoomStayRPH="${places}"><BasicPropertyInfo HotelCode="${code}"/></HotelStay>`;
  const reply = availability(
    described(1) + described(10),
    `<HotelStays>${hotel('007', '0 10')}${hotel('B', '1')}</HotelStays>`,
  );
  assert.deepEqual(summary(readOffers(reply), 'hotelId', 'room'), [
    'B Studio, 1 King',
    '007 Studio, 1 King',
  ]);
});

test('a reply that names no hotel is about the one that was asked, if only one was', () => {
  const hotelOf = (hotelIds) =>
    readOffers(roomStay('', roomRate('', 90)), { ...STAY, hotelIds }).offers[0].hotelId;
  assert.deepEqual([hotelOf(['A']), hotelOf(['A', 'B'])], ['A', '']);
});

test('a RoomRate for each night makes one offer, and one for part of the stay makes none', () => {
  const night = (day) =>
    roomRate(`EffectiveDate="2030-05-0${day}" ExpireDate="2030-05-0${day}"`, 100 + day);
  assert.deepEqual(summary(readOffers(roomStay('', night(1) + night(2) + night(3))), 'amount'), [
    '30600',
  ]);
  assert.match(readOffers(roomStay('', night(1))).skipped[0], /no rate for the night/);
});

test('an offer for other dates or fewer guests is skipped', () => {
  assert.match(
    readOne({ roomStay: '<TimeSpan Start="2030-05-01" End="2030-05-02"/>' }),
    /other dates/,
  );
  assert.match(
    readOne({ roomStay: '<GuestCounts><GuestCount Count="1"/></GuestCounts>' }),
    /fewer guests/,
  );
});

test("a saved reply's nights come from its own dates, and are never guessed", () => {
  const nightly = `<Rates><Rate>${money('Base', 'AmountAfterTax="100"')}</Rate></Rates>`;
  const saved = (span) => readOne({ roomRate: nightly, roomStay: `<TimeSpan ${span}/>` }, {});
  assert.equal(saved('Start="2030-05-01T15:00:00" End="2030-05-03T11:00:00"').amount, 20000);
  assert.equal(saved('Start="2030-05-01" Duration="P4N"').amount, 40000);
  assert.match(saved(''), /no dates/);
});

test('errors and faults fail the source, but "no availability" is an answer', () => {
  const error = (code) =>
    `<OTA_HotelAvailRS><Errors><Error Code="${code}">Sorry</Error></Errors></OTA_HotelAvailRS>`;
  assert.deepEqual(readOffers(error(322)).offers, []);
  assert.throws(() => readOffers(error(175)), { code: 'refused', message: /175 Sorry/ });
  assert.throws(() => readOffers(inSoap('<s:Fault><faultstring>Busy</faultstring></s:Fault>')), {
    code: 'refused',
    message: /Busy/,
  });
});

test('a reply in another dialect is refused by name, and one that lists only hotels is empty', () => {
  const holding = (part) => `<OTA_HotelAvailRS><Success/><${part}/></OTA_HotelAvailRS>`;
  assert.throws(() => readOffers(holding('SummaryResponse')), {
    code: 'malformed',
    message: /<summaryresponse> in place of RoomStays.*2003/,
  });
  assert.deepEqual(readOffers(holding('HotelStays')), { offers: [], skipped: [] });
});

test('broken, foreign and outsize documents are refused', () => {
  for (const xml of ['', oneOffer().slice(0, -30), '<html></html>', '<OTA_HotelAvailRS/>']) {
    assert.throws(() => readOffers(xml), { code: 'malformed' });
  }
  const deep = '<LongEnoughName>'.repeat(50_000) + '</LongEnoughName>'.repeat(50_000);
  assert.throws(() => readOffers(deep), { code: 'malformed' });
  assert.throws(() => readOffers(availability('<a/>'.repeat(10_000))), { code: 'too_large' });
});

test("a document's own entities are never expanded or fetched", () => {
  const doctype = `<!DOCTYPE x [<!ENTITY a "ha"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "${import.meta.url}">]>`;
  const reply = doctype + roomStay(room('', '&b; &c;'), roomRate('', 90));
  assert.deepEqual(summary(readOffers(reply), 'room'), ['&b; &c;']);
});

for (const protocol of ['opentravel', 'opentravel-soap']) {
  test(`an ${protocol} source is asked for one room, and gives hand-offs for all`, async (t) => {
    process.env.SOURCE_KEY_OWN_PARTNER = 'wren:p<"&:x';
    const answer = t.mock.fn(() => oneOffer());
    const source = await servePartner(t, answer, {
      protocol,
      link_template: 'https://book.example.com/{hotel}?in={checkIn}&n={rooms}&r={room}&p={plan}',
    });
    const query = { ...STAY, rooms: 2, depth: 'full', currency: 'EUR' };
    const [offer] = await createRateSource(source).search({
      ...query,
      hotelIds: ['6', '7'],
      partnerIds: ['"/><&', 'H1'],
    });

    assert.deepEqual([offer.hotelId, offer.total, offer.bookableInApp], ['7', 60000, false]);
    assert.equal(offer.deepLink, 'https://book.example.com/H1?in=2030-05-01&n=2&r=DBL&p=B%2FB');

    const [{ body, headers }] = answer.mock.calls[0].arguments;
    const sent = (name) => descendants(readXml(body)).find((node) => node.name === name);
    assert.equal(headers.authorization, `Basic ${btoa('wren:p<"&:x')}`);
    assert.equal(attribute(sent('requestorid'), 'MessagePassword'), 'p<"&:x');
    assert.equal(attribute(sent('hotelref'), 'HotelCode'), '"/><&');
    assert.equal(attribute(sent('roomstaycandidate'), 'Quantity'), '1');
    assert.equal(sent('username')?.text, protocol === 'opentravel' ? undefined : 'wren');
  });
}
