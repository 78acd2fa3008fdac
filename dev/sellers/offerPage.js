// The page on a seller's own site at which a hand-off lands.
import { toMajor } from '@roomwren/rules/money';
import { allInPrice, unitsOf } from '@roomwren/rules/price';
import { nightsOf } from '@roomwren/rules/stay';
import { html } from 'hono/html';
import * as v from 'valibot';
import { PARTNER_CALLS } from '../../supabase/functions/_shared/sources/protocol.js';
import { page } from './page.js';
import { ourHotelId } from './sellers.js';

const count = (number, noun) => `${number} ${noun}${number === 1 ? '' : 's'}`;
const dateWords = (text, options) =>
  new Date(text).toLocaleString('en-GB', { dateStyle: 'medium', timeZone: 'UTC', ...options });
const line = (name, value, style) =>
  html`<div class="${style}">
    <dt>${name}</dt>
    <dd>${value}</dd>
  </div>`;

const hotelCard = ({ name, stars, address, amenities, photo_urls: [photo], review_score: score }) =>
  html`<section class="card">
    ${photo && html`<img src="${photo}" alt="" />`}
    <div class="padded">
      <div class="row">
        <h1>${name}</h1>
        ${score && html`<span class="score" title="Guests' score">${score.toFixed(1)}</span>`}
      </div>
      <p>
        ${stars && html`<span class="stars" role="img" aria-label="${stars} stars">${'★'.repeat(stars)}</span>`}
        ${address}
      </p>
      <small>${amenities.join(' · ').replaceAll('_', ' ')}</small>
    </div>
  </section>`;

function terms({ cancelUntil, meal = 'none' }, timeZone) {
  const deadline = cancelUntil && dateWords(cancelUntil, { timeStyle: 'short', timeZone });
  return [
    deadline
      ? html`<p class="perk">✓ Free cancellation until ${deadline}</p>`
      : html`<p>Non-refundable</p>`,
    meal !== 'none' && html`<p class="perk">✓ Includes ${meal.replace('_', ' ')}</p>`,
  ];
}

function offerCard(seller, { offer, price, stay, hotel }) {
  const { currency } = offer;
  const money = (minor) =>
    toMajor(minor, currency).toLocaleString('en-GB', { style: 'currency', currency });
  const extras = price.taxes + price.fees;
  return html`<section class="card padded">
    <h2>${offer.room}</h2>
    <div>${terms(offer, hotel.time_zone)}</div>
    <dl>
      ${[
        line('Check-in', dateWords(stay.checkIn)),
        line('Check-out', dateWords(stay.checkOut)),
        line('Guests', stay.rooms * stay.guests),
        line(
          `${count(stay.rooms, 'room')}, ${count(nightsOf(stay), 'night')}`,
          money(price.total - price.dueAtHotel - extras),
        ),
        extras > 0 && line('Taxes and fees', money(extras)),
        price.dueAtHotel > 0 && line('To pay at the hotel', money(price.dueAtHotel)),
        line('Total', money(price.total), 'total'),
      ]}
    </dl>
    <button popovertarget="invented">Reserve this room</button>
    <p id="invented" popover>
      ${seller.name} is an invented seller, so nothing is reserved or charged.
    </p>
  </section>`;
}

const GONE = html`<section class="card padded">
  <h1>This room has gone</h1>
  <p>Go back and choose another offer.</p>
</section>`;

/** The handler for a seller's deep links. */
export const offerPage =
  (seller, { market, desk, steering }) =>
  async (context) => {
    const { rooms, guests, ...rest } = { ...context.req.query(), ...context.req.param() };
    const stay = { ...rest, rooms: Number(rooms), guests: Number(guests) };
    const steered = steering.take({ sellerId: seller.id, checkIn: stay.checkIn, call: 'page' });
    const { offer } = v.is(PARTNER_CALLS.recheck.request, stay)
      ? await desk.recheck(seller, stay, steered)
      : {};
    const price = offer && allInPrice(offer, unitsOf(stay));
    const frame = {
      title: seller.name,
      brand: seller.name,
      colour: seller.colour,
      aside: offer?.currency,
    };
    if (!price) return context.html(page(frame, GONE), 404);

    const hotel = await market.brochure(ourHotelId(seller, stay.hotelId));
    const cards = [hotelCard(hotel), offerCard(seller, { offer, price, stay, hotel })];
    return context.html(page({ ...frame, title: `${hotel.name} | ${seller.name}` }, cards));
  };
