/**
 * An invented seller.
 * @typedef {object} Seller
 * @property {string} id
 * @property {string} name
 * @property {number} number Its place in the list, which seeds its prices.
 * @property {string} colour Of its own site.
 * @property {number} delayMs From a search's arrival to its answer.
 * @property {number} batchSize
 * @property {number} coverage The share of the hotels asked about at which it has rooms.
 * @property {'agency' | 'portal' | 'hotel' | 'wholesale' | 'terse'} wording
 * @property {Plan[]} plans
 * @property {boolean} books Takes bookings made inside the app.
 * @property {string} [currency] A fixed one, or `local` for the hotel's; else the one asked for.
 * @property {'room' | 'room_night'} [per] What its amounts are for; else the whole stay.
 * @property {boolean} [taxOnTop] Quotes before tax.
 * @property {boolean} [feesAtHotel] Leaves city tax and resort fees to be paid at the desk.
 * @property {boolean} [direct]
 * @property {boolean} [chainsOnly]
 * @property {{ prefix: string, hotels: string }} [ownIds] With a SQL test for the hotels it maps.
 * @property {'json' | 'opentravel-soap'} protocol
 */

/**
 * `freeUntilDays` is how long before check-in free cancellation ends; without it there is none.
 * @typedef {{ factor: number, freeUntilDays?: number, meal?: string, onSite?: boolean }} Plan
 */

const saver = { factor: 1 };
const flexible = (freeUntilDays) => ({ factor: 1.13 - 0.01 * freeUntilDays, freeUntilDays });
const withMeal = (plan, meal = 'breakfast') => ({ ...plan, meal });

/** @type {Seller[]} Fastest first. The first two have rooms at every hotel. */
export const SELLERS = [
  {
    name: 'Wayfarely',
    colour: '#0b5cad',
    delayMs: 150,
    batchSize: 1000,
    coverage: 1,
    wording: 'agency',
    plans: [saver, flexible(2)],
  },
  {
    name: 'Pillowpath',
    colour: '#7a2e8e',
    delayMs: 310,
    batchSize: 2000,
    coverage: 1,
    wording: 'portal',
    plans: [saver, withMeal(flexible(1))],
    books: false,
    feesAtHotel: true,
  },
  {
    name: 'Hotel direct',
    colour: '#1f2f46',
    delayMs: 420,
    batchSize: 500,
    coverage: 1,
    wording: 'hotel',
    plans: [saver, flexible(1), withMeal(flexible(1))],
    direct: true,
    chainsOnly: true,
    feesAtHotel: true,
  },
  {
    name: 'Nestquill',
    colour: '#0a6b5c',
    delayMs: 540,
    batchSize: 1000,
    coverage: 0.7,
    wording: 'portal',
    plans: [flexible(3), withMeal(flexible(3))],
    per: 'room',
  },
  {
    name: 'Bedlark',
    colour: '#b3401a',
    delayMs: 700,
    batchSize: 500,
    coverage: 0.9,
    wording: 'wholesale',
    plans: [saver, withMeal(saver)],
    ownIds: { prefix: 'BL', hotels: 'id % 5 < 3' },
  },
  {
    name: 'Dozeway',
    colour: '#3d3fb0',
    delayMs: 880,
    batchSize: 1000,
    coverage: 0.6,
    wording: 'agency',
    plans: [{ ...saver, onSite: true }, flexible(2)],
    per: 'room_night',
  },
  {
    name: 'Lodgelume',
    colour: '#a3195b',
    delayMs: 1100,
    batchSize: 2000,
    coverage: 0.4,
    wording: 'hotel',
    plans: [flexible(5)],
    currency: 'USD',
    taxOnTop: true,
    feesAtHotel: true,
  },
  {
    name: 'Innlatch Direct',
    colour: '#5b4420',
    delayMs: 1350,
    batchSize: 50,
    coverage: 1,
    wording: 'hotel',
    plans: [saver, withMeal(flexible(2))],
    books: false,
    protocol: 'opentravel-soap',
    currency: 'local',
    per: 'room',
    direct: true,
    ownIds: { prefix: '00', hotels: 'chain_code is null and id % 60 = 0' },
  },
  {
    name: 'Tuckabed',
    colour: '#256b24',
    delayMs: 1650,
    batchSize: 500,
    coverage: 0.4,
    wording: 'portal',
    plans: [withMeal(saver), withMeal(flexible(7), 'half_board')],
    currency: 'local',
  },
  {
    name: 'Harbourmoth',
    colour: '#11607a',
    delayMs: 2000,
    batchSize: 250,
    coverage: 0.45,
    wording: 'terse',
    plans: [saver],
  },
  {
    name: 'Slumberkite',
    colour: '#b02331',
    delayMs: 2500,
    batchSize: 1000,
    coverage: 0.35,
    wording: 'agency',
    plans: [saver, flexible(4)],
    books: false,
  },
  {
    name: 'Quiltrove',
    colour: '#7a5200',
    delayMs: 3000,
    batchSize: 2000,
    coverage: 0.5,
    wording: 'wholesale',
    plans: [saver, withMeal(flexible(7))],
  },
].map((seller, number) => ({
  id: seller.name.toLowerCase().replace(' ', '-'),
  number,
  books: true,
  protocol: 'json',
  ...seller,
}));

/** The id by which a seller knows one of our hotels. */
export const sellersHotelId = (seller, hotelId) => (seller.ownIds?.prefix ?? '') + hotelId;

/** Our id for a hotel that a seller is asked about. */
export const ourHotelId = (seller, id) => id.slice(seller.ownIds?.prefix.length);

export const sellerKey = (seller) => `dev-key-of-${seller.id}`;
