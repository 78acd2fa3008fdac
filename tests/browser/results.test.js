import { distanceKm } from '@roomwren/rules/geo';
import { sellerCalls, steer } from '../support/sellers.js';
import { sql } from '../support/stack.js';
import {
  cardOf,
  expectCards,
  openResults,
  PARIS,
  progressLine,
  quickStay,
  readCards,
  searchComplete,
  ZERMATT,
} from './support/results.js';
import { chooseAreas, searchFor } from './support/searchForm.js';
import { expect, expectAccessible, startWithProfile, test } from './support/test.js';

const press = (page, name, role = 'button') => page.getByRole(role, { name }).click();
const amountOf = (text) => Number(text.replace(/\D/g, ''));
const totalsOf = (cards) => cards.map(({ total }) => amountOf(total));
const ascending = (numbers) => numbers.toSorted((a, b) => a - b);

test('acceptance check 3: an exact place sorts by Best match, with distances to it', async ({
  page,
}) => {
  await startWithProfile(page);
  await page.goto('/');
  await searchFor(page, { to: 'Eiffel Tower', stay: await quickStay(260) });
  await searchComplete(page);
  await expect(page.getByRole('button', { name: 'Sort by: Best match' })).toBeVisible();

  const placeId = new URL(page.url()).searchParams.get('to');
  const [tower] = await sql('select lat, lon from destinations where id = $1', [placeId]);
  const cards = await readCards(page);
  expect(cards.length).toBeGreaterThan(1);
  let least = 0;
  for (const { id, total, whereabouts } of cards) {
    const [hotel] = await sql('select lat, lon from hotels where id = $1', [id]);
    const km = distanceKm(tower, hotel);
    expect(whereabouts).toContain(`${km.toFixed(1)} km from Eiffel Tower`);
    // Totals are shown rounded up, so the true one lies within a euro below.
    expect(amountOf(total) * Math.max(km, 0.25)).toBeGreaterThan(least);
    least = (amountOf(total) - 1) * Math.max(km, 0.25);
  }
  await expect(page.getByRole('img', { name: /Match score/ })).toHaveCount(0);
  await expect(page.getByTestId('quiz-invitation')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 4: one source times out, and the results still appear', async ({ page }) => {
  const stay = await quickStay(261);
  await steer('pillowpath', { checkIn: stay.checkIn, mode: 'hang', times: 1 });
  await openResults(page, ZERMATT, stay);
  await expect(progressLine(page)).toContainText('1 source unavailable');
  await expect(page.getByTestId('announcer')).toHaveText(
    /^Search complete\. \d+ hotels\. 1 source unavailable/,
  );
  await expect(page.getByTestId('card-total').first()).toContainText('€');

  await progressLine(page).click();
  await expect(page.getByTestId('source-pillowpath')).toContainText('it took too long');
  await expect(page.getByTestId('source-wayfarely')).toContainText(/Prices for \d+ hotels/);
  await expectAccessible(page);

  const asked = (await sellerCalls({ checkIn: stay.checkIn })).length;
  const list = await page.getByTestId('hotel-list').elementHandle();
  await press(page, 'Retry 1 source');
  await expect(progressLine(page)).toContainText('12 of 12 sources');
  expect(await list.evaluate((element) => element.isConnected)).toBe(true);
  const retried = (await sellerCalls({ checkIn: stay.checkIn })).slice(asked);
  expect(retried.map(({ sellerId }) => sellerId)).toEqual(['pillowpath']);
});

test('acceptance check 5: all sources fail, and Retry runs the search again', async ({ page }) => {
  await openResults(page, ZERMATT, await quickStay(262, { mode: 'fail' }));
  await expect(page.getByRole('heading', { name: "We couldn't get any prices" })).toBeVisible();
  await expectAccessible(page);

  await quickStay(262);
  await press(page, 'Retry');
  await expect(progressLine(page)).toContainText('12 of 12 sources');
  await expect(page.getByTestId('card-total').first()).toContainText('€');
});

test('acceptance check 6: a member hotel in budget matches, above an equal non-member', async ({
  page,
}) => {
  const [programme] = await sql("select * from loyalty_programs where id = 'marriott-bonvoy'");
  // Twins in the Southern Ocean, far from any other hotel. The non-member would win a tie.
  const near = { lat: -58, lon: -120 };
  const [other, member] = await sql(
    `insert into hotels (name, chain_code, lat, lon, country, time_zone)
     values ('Twin One', null, $2, $3, 'AQ', 'UTC'), ('Twin Two', $1, $2, $3, 'AQ', 'UTC')
     returning id::text`,
    [programme.chain_codes[0], near.lat, near.lon],
  );

  try {
    await startWithProfile(page, {
      budgetMin: 10_000,
      budgetMax: 20_000,
      amenities: ['gym'],
      loyaltyProgramIds: [programme.id],
    });
    const offers = [{ total: 30_000, currency: 'EUR' }];
    await openResults(page, { near }, await quickStay(263, { offers }));
    await expect(cardOf(page, member.id)).toContainText(/Matches you.*75.*Marriott Bonvoy.*No gym/);
    await expect(cardOf(page, other.id)).toHaveAccessibleName(/match score 55, €300/);
    await expect(cardOf(page, other.id)).not.toContainText(/Matches you|Marriott/);
    await expectCards(page, [{ id: member.id }, { id: other.id }]);
    await expect(page.getByText(/widened to 50 km/)).toBeVisible();

    for (const filter of ['Matches you', 'My programmes']) {
      await press(page, filter, 'checkbox');
      await expect(progressLine(page)).toContainText('1 of 2 hotels');
      await press(page, filter, 'checkbox');
    }

    await searchComplete(page);
    let searches = 0;
    page.on('request', (request) => (searches += Number(request.url().includes('/search'))));
    await expect(page.getByText(/adds 1 match/)).toBeVisible();
    await press(page, 'Tune your matches');
    await press(page, 'Gym', 'checkbox');
    await press(page, 'Done');
    await expect(cardOf(page, other.id)).toContainText(/Matches you.*80/);
    expect(searches).toBe(0);
  } finally {
    await sql('delete from hotels where id = any($1)', [[other.id, member.id]]);
  }
});

test('a card shows the lowest all-in total on the terms asked for', async ({ page }) => {
  const stay = { ...(await quickStay(264, { offers: [] })), rooms: 2 };
  const offer = (sellerId, ...offers) => steer(sellerId, { checkIn: stay.checkIn, offers });
  await offer(
    'pillowpath',
    { total: 55_000 },
    { total: 900_000, currency: 'JPY', meal: 'breakfast' },
  );
  await offer('wayfarely', { total: 60_000, dueAtHotel: 6000 });
  await openResults(page, ZERMATT, stay);
  const card = page.getByTestId(/^hotel-card-/).first();
  await expect(card).toContainText(/Pillowpath€550Lowest of 2 sourcestotal · €138 a night/);

  await press(page, 'Bookable in app', 'checkbox');
  await expect(card).toContainText(/Wayfarely€600.*€60 at the hotel/);
  await press(page, 'Breakfast included', 'checkbox');
  await expect(page.getByText(/brings back \d+ hotels/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Bookable in app', 'checkbox');
  await expect(card).toContainText(/Pillowpath≈€.*Breakfast included/);
});

test('a great city is sorted and filtered, and its areas start afresh', async ({ page }) => {
  await openResults(page, PARIS, await quickStay(265));
  await searchComplete(page);
  await expect(page.getByText(/^Nearest 2,000 of 2,\d+ hotels/)).toBeVisible();

  await press(page, 'Sort by');
  await expectAccessible(page);
  await press(page, /^Price/, 'radio');
  await press(page, 'Filters');
  const show = page.getByRole('button', { name: /^Show/ });
  await expect(show).toHaveText('Show 2,000 hotels');
  await expectAccessible(page);

  const [lowest, highest] = await page.getByRole('slider').all();
  for (let step = 0; step < 3; step += 1) await lowest.press('ArrowRight');
  await highest.hover();
  await page.mouse.down();
  await page.mouse.move(200, (await highest.boundingBox()).y + 22, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByTestId('price-range')).toHaveText(/€\d+ – €\d+/);
  const floor = amountOf(await lowest.getAttribute('aria-valuetext'));
  await press(page, '3 stars', 'checkbox');
  const left = (await show.innerText()).replace('Show ', '');
  expect(amountOf(left)).toBeLessThan(2000);

  await page.getByRole('textbox', { name: 'Hotel name' }).fill('no such inn');
  await press(page, 'No hotel fits');
  await expect(page.getByText(`Dropping “Hotel name” brings back ${left}.`)).toBeVisible();
  await press(page, 'Drop “Hotel name”');
  await expect(page.getByTestId(/^hotel-card-/).first()).toHaveAccessibleName(/3(\.5)?-star/);
  const totals = [floor, ...totalsOf(await readCards(page))];
  expect(totals).toEqual(ascending(totals));

  await press(page, 'Choose areas');
  await chooseAreas(page, ['Le Marais']);
  await expect(page.getByRole('heading', { name: 'Paris · Le Marais' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Filters', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sort by: Best match' })).toBeVisible();
});
