// Builds small OTA_HotelAvailRS documents, and reads them as a search would.
import { readAvailability } from '../../supabase/functions/_shared/sources/openTravel/reply.js';

/** Three nights for two guests. */
export const STAY = { checkIn: '2030-05-01', checkOut: '2030-05-04', rooms: 1, guests: 2 };

/** An element, such as Total or Base, in euros. */
export const money = (name, attributes, inner = '') =>
  `<${name} CurrencyCode="EUR" ${attributes}>${inner}</${name}>`;

export const total = (amount) => money('Total', `AmountAfterTax="${amount}"`);

export const availability = (roomStays, beside = '') =>
  `<OTA_HotelAvailRS><Success/><RoomStays>${roomStays}</RoomStays>${beside}</OTA_HotelAvailRS>`;

/** A reply with one offer at hotel H1. Each part is XML for within the element of that name. */
export const oneOffer = ({ ratePlan = '', roomRate = total(300), roomStay = '' } = {}) =>
  availability(`<RoomStay>
    <RoomTypes><RoomType RoomTypeCode="DBL"><RoomDescription Name="Double"/></RoomType></RoomTypes>
    <RatePlans><RatePlan RatePlanCode="B/B">${ratePlan}</RatePlan></RatePlans>
    <RoomRates><RoomRate>${roomRate}</RoomRate></RoomRates>
    <BasicPropertyInfo HotelCode="H1"/>${roomStay}
  </RoomStay>`);

/** A reply's offers, and the reasons for those that were skipped. */
export function readOffers(xml, query = STAY) {
  const skipped = [];
  const offers = readAvailability(xml, { source: {}, query, onSkip: (why) => skipped.push(why) });
  return { offers, skipped };
}

/** What becomes of {@link oneOffer}: the offer, or the reason why it was skipped. */
export function readOne(parts, query) {
  const { offers, skipped } = readOffers(oneOffer(parts), query);
  return offers[0] ?? skipped[0];
}
