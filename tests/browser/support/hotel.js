import { stayParams } from '@roomwren/rules/searchLink';
import { clearSteering, steer } from '../../support/sellers.js';
import { sql } from '../../support/stack.js';

/** The first hotel that passes a SQL test. */
export const findHotel = async (condition) =>
  (await sql(`select * from hotels where ${condition} order by id limit 1`))[0];

/** The address of a hotel's page for a stay. */
export const hotelPath = ({ id }, stay) => `/hotel/${id}?${new URLSearchParams(stayParams(stay))}`;

/** Has the sellers answer at once, with these offers by seller id and no others. */
export async function stock({ checkIn }, offersBySeller) {
  await clearSteering({ checkIn });
  await steer('*', { checkIn, delayMs: 0, offers: [] });
  for (const [id, offers] of Object.entries(offersBySeller)) await steer(id, { checkIn, offers });
}

export const hotelFooter = (page) => page.getByTestId('hotel-footer');

/** The line above the rates. It appears once every source has answered or been given up on. */
export const priceStatus = (page) => page.getByTestId('price-status');

/** The row of the rate table that holds `text`. */
export const rateWith = (page, text) => page.getByTestId('rate').filter({ hasText: text });

export const bookIn = (rate) => rate.getByRole('button', { name: /^Book / });

export const openRate = (rate) => rate.getByRole('button', { expanded: false }).first().click();
