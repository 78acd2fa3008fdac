import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { sql } from '../support/stack.js';
import { stayIn } from '../support/stays.js';
import { button, heading } from './support/booking.js';
import {
  bookIn,
  findHotel,
  hotelFooter,
  hotelPath,
  openRate,
  priceStatus,
  rateWith,
  stock,
} from './support/hotel.js';
import { chooseDates } from './support/searchForm.js';
import { expect, expectAccessible, startWithProfile, test } from './support/test.js';

const STAYS = { tour: stayIn(320), money: stayIn(321), link: stayIn(322) };

test("a member compares a hotel's rooms, reads its tips and sees why it matches", async ({
  page,
}) => {
  const hotel = await findHotel(
    `city_id = 'city-1850147' and has_tips and chain_code = 'marriott' and cardinality(photo_urls) > 2`,
  );
  const cancelUntil = `${STAYS.tour.checkIn}T12:00:00+09:00`;
  const day = format(parseISO(STAYS.tour.checkIn), 'd MMM');
  await stock(STAYS.tour, {
    wayfarely: [
      { room: 'Superior Room, 1 Queen Bed', total: 260_00, dueAtHotel: 60_00 },
      { room: 'Suite', total: 600_00 },
    ],
    pillowpath: [{ room: 'SUPERIOR QUEEN - Room Only', total: 240_00 }],
    'hotel-direct': [
      { room: 'Superior Queen', total: 275_00, cancelUntil, meal: 'breakfast', earnsPoints: true },
    ],
  });
  await startWithProfile(page, { budgetMax: 100_00, loyaltyProgramIds: ['marriott-bonvoy'] });
  await page.goto(hotelPath(hotel, STAYS.tour));

  await expect(priceStatus(page)).toContainText('4 offers from 3 sources');
  await expect(heading(page, hotel.name)).toBeVisible();
  await expect(hotelFooter(page)).toContainText('€240total · Pillowpath');
  await expect(page.getByTestId('match-part').first()).toContainText('€20 a night over24 / 40');

  await button(page, 'Next photo').click();
  await expect(page.getByText(`2 / ${hotel.photo_urls.length}`, { exact: true })).toBeVisible();
  await page.getByRole('group', { name: 'Photos' }).press('ArrowRight');
  await expect(page.getByText(`3 / ${hotel.photo_urls.length}`, { exact: true })).toBeVisible();

  await expect(page.getByTestId('hotel-bar-title')).toHaveCSS('opacity', '0');
  await button(page, 'See rooms').press('Enter');
  await expect(page.getByTestId('hotel-bar-title')).toHaveCSS('opacity', '1');
  await page.keyboard.press('Tab');
  await expect(button(page, /^Change your stay/)).toBeFocused();
  await expect(page.getByTestId('room').getByRole('heading')).toHaveText([
    'Superior Queen',
    'Suite',
  ]);

  const lowest = page.getByTestId('rate').first();
  await expect(bookIn(lowest)).toHaveAccessibleName(
    "Book Superior Queen with Pillowpath, €240 in total, on the seller's site",
  );
  await expect(rateWith(page, '€260')).toContainText('€60 of it due at the hotel');
  await openRate(lowest);
  await expect(lowest).toContainText('“SUPERIOR QUEEN - Room Only”');
  await expect(lowest).toContainText('€20.00 less than Wayfarely for the same room and terms');

  const points = page.getByTestId('perk-points');
  await button(points, /Marriott Bonvoy points.*€35 more/).click();
  await expect(points).toContainText(`Free cancellation to ${day}, 12:00`);
  await expect(points).toContainText('Breakfast included · Earns points');

  const tips = await sql('select * from room_tips where hotel_id = $1', [hotel.id]);
  for (const { kind, room_label: rooms, reason } of tips) {
    const tip = page.getByTestId('insider-tip').filter({ hasText: `${kind} ${rooms}` });
    await expect(tip).toContainText(reason);
    await tip.getByRole('checkbox').check();
  }
  await expect(page.getByLabel(`Map of ${hotel.name}`)).toBeVisible();
  await expectAccessible(page);
});

test('a converted price is marked, and one with no exchange rate is never the lowest', async ({
  page,
}) => {
  const hotel = await findHotel(`city_id = 'city-1850147' and not has_tips`);
  await stock(STAYS.money, {
    wayfarely: [{ room: 'Twin', total: 10_000, currency: 'JPY' }],
    pillowpath: [{ room: 'Single', total: 100, currency: 'MNT' }],
  });
  await startWithProfile(page, { currency: 'HKD' });
  await page.goto(hotelPath(hotel, STAYS.money));

  await expect(page.getByTestId('room')).toHaveText([
    /Lowest here.*Wayfarely.*≈HK\$\d/,
    /^Single Room1 offerPillowpath.*MNT/,
  ]);
  const [yen, tugriks] = ['Wayfarely', 'Pillowpath'].map((seller) => rateWith(page, seller));
  await openRate(yen);
  await expect(yen).toContainText(/¥10,000.*You are charged in JPY/);
  await openRate(tugriks);
  await expect(tugriks).toContainText('We have no exchange rate');
  await expect(page.getByText('Insider tips')).toHaveCount(0);
});

test('an old or broken link lands somewhere useful, and a shared one reopens the stay', async ({
  page,
  context,
}) => {
  const hotel = await findHotel(`city_id = 'city-2988507'`);
  await stock(STAYS.link, { wayfarely: [{ total: 180_00 }] });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(hotelPath(hotel, stayIn(-30)));
  await expect(page.getByText('Check-in has already passed')).toBeVisible();

  await button(hotelFooter(page), 'Choose dates').click();
  await chooseDates(page, STAYS.link);
  await expect(hotelFooter(page)).toContainText('€180');
  await button(page, 'Share').click();
  await expect(page.getByTestId('announcer')).toContainText('Link copied');
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(hotelFooter(page)).toContainText('€180');

  await page.goto(`/hotel/${hotel.id}?checkIn=soon&rooms=99`);
  await expect(hotelFooter(page)).toContainText('When would you stay?');
  await page.goto('/hotel/no-such-hotel');
  await expect(heading(page, "We can't find that hotel")).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go to Search').click();
  await expect(page).not.toHaveURL(/hotel/);
});
