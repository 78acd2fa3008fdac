// The fake sellers' side of OpenTravel: reads an OTA_HotelAvailRQ, and answers in SOAP.
import { minorDigits, toMajor } from '@roomwren/rules/money';
import { allInPrice, unitsOf } from '@roomwren/rules/price';
import { html as xml } from 'hono/html';
import {
  all,
  attribute,
  first,
  readXml,
} from '../../supabase/functions/_shared/sources/openTravel/xml.js';

const MEAL_CODES = { none: 14, breakfast: 3, half_board: 12, full_board: 10, all_inclusive: 1 };

/** The path of an offer's page under the seller's address. A rate plan's code is its token. */
export const LINK_TEMPLATE =
  '/hotels/{hotel}?checkIn={checkIn}&checkOut={checkOut}&rooms={rooms}&guests={guests}&token={plan}';

/** The request as the JSON protocol would put it. */
export function readAvailabilityRequest(text) {
  const request = first(readXml(text), 'Body/OTA_HotelAvailRQ');
  const segment = first(request, 'AvailRequestSegments/AvailRequestSegment');
  const hotels = all(segment, 'HotelSearchCriteria/Criterion/HotelRef');
  const dates = first(segment, 'StayDateRange');
  const room = first(segment, 'RoomStayCandidates/RoomStayCandidate');
  return {
    hotelIds: hotels.map((hotel) => attribute(hotel, 'HotelCode')),
    // OpenTravel has no depths. Like many engines, this one gives every rate only for one hotel.
    depth: hotels.length === 1 ? 'full' : 'list',
    checkIn: attribute(dates, 'Start'),
    checkOut: attribute(dates, 'End'),
    rooms: Number(attribute(room, 'Quantity')),
    guests: Number(attribute(first(room, 'GuestCounts/GuestCount'), 'Count')),
    currency: attribute(request, 'RequestedCurrency'),
  };
}

const penalty = ({ cancelUntil }) =>
  cancelUntil
    ? xml`<CancelPenalty><Deadline AbsoluteDeadline="${cancelUntil}"/></CancelPenalty>`
    : xml`<CancelPenalty NonRefundable="true"/>`;

function roomRate({ currency }, { total, dueAtHotel, taxes }) {
  const amount = (minor) => toMajor(minor, currency).toFixed(minorDigits(currency));
  const fee = xml`<Fees><Fee Type="Exclusive" ChargeUnit="18" Amount="${amount(dueAtHotel)}"/></Fees>`;
  return xml`<RoomRate><Rates><Rate>${dueAtHotel > 0 && fee}
<Total AmountBeforeTax="${amount(total - dueAtHotel - taxes)}" AmountAfterTax="${amount(total - dueAtHotel)}"
 CurrencyCode="${currency}" AdditionalFeesExcludedIndicator="${String(dueAtHotel > 0)}"/>
</Rate></Rates></RoomRate>`;
}

function roomStay(offer, query) {
  const price = allInPrice(offer, unitsOf(query));
  return xml`<RoomStay>
<RoomTypes><RoomType><RoomDescription Name="${offer.room}"/></RoomType></RoomTypes>
<RatePlans><RatePlan RatePlanCode="${offer.token}"><CancelPenalties>${penalty(offer)}</CancelPenalties>
<MealsIncluded MealPlanCodes="${MEAL_CODES[offer.meal ?? 'none']}"/></RatePlan></RatePlans>
<RoomRates>${price && roomRate(offer, price)}</RoomRates>
<TimeSpan Start="${query.checkIn}" End="${query.checkOut}"/><BasicPropertyInfo HotelCode="${offer.hotelId}"/>
</RoomStay>`;
}

export const writeAvailability = ({ offers }, query) =>
  String(xml`<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>
<OTA_HotelAvailRS xmlns="http://www.opentravel.org/OTA/2003/05" Version="1.0"><Success/>
<RoomStays>${offers.map((offer) => roomStay(offer, query))}</RoomStays>
</OTA_HotelAvailRS></s:Body></s:Envelope>`);
