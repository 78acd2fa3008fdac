import { release, steer } from '../support/sellers.js';
import {
  cardOf,
  expectCards,
  hotelsIn,
  openResults,
  progressLine,
  quickStay,
  readCards,
  searchComplete,
  ZERMATT,
} from './support/results.js';
import { chooseDates } from './support/searchForm.js';
import { expect, startWithProfile, test } from './support/test.js';

const placesOf = (cards) => cards.map(({ id, top, height }) => ({ id, top, height }));
const isPoll = (request) => request.url().endsWith('/search/poll') && request.method() === 'POST';

/** A stay on which Wayfarely asks `total` everywhere, and Pillowpath waits to send `lateOffers`. */
async function stayWithLateSource(day, total, lateOffers) {
  const stay = await quickStay(day, { offers: [] });
  await steer('wayfarely', { checkIn: stay.checkIn, offers: [{ total }] });
  await steer('pillowpath', { checkIn: stay.checkIn, mode: 'hold', offers: lateOffers });
  return { stay, letAnswer: () => release('pillowpath', { checkIn: stay.checkIn }) };
}

const HOLDS = {
  'under a finger': {
    day: 270,
    async begin(page, card) {
      const { x, y } = await card.boundingBox();
      const screen = await page.context().newCDPSession(page);
      const touch = (type, touchPoints) =>
        screen.send('Input.dispatchTouchEvent', { type, touchPoints });
      await touch('touchStart', [{ x: x + 150, y: y + 60 }]);
      // A browser makes no click of a touch that lasted this long, so one is made at the same spot.
      return () => touch('touchCancel', []).then(() => page.mouse.click(x + 150, y + 60));
    },
  },
  'in focus': {
    day: 271,
    async begin(page, card) {
      await page.getByTestId('hotel-list').press('Tab');
      await page.keyboard.press('Tab');
      await expect(card).toBeFocused();
      return () => page.keyboard.press('Enter');
    },
  },
};

for (const [how, { day, begin }] of Object.entries(HOLDS)) {
  test(`a cheaper offer arrives with the second card ${how}: it opens, and the order waits`, async ({
    page,
  }) => {
    const bargain = (await hotelsIn(ZERMATT)).at(-1);
    const { stay, letAnswer } = await stayWithLateSource(day, 90_000, [
      { total: 80_000, dueAtHotel: 1200, meal: 'breakfast', cancelUntil: '2099-01-01T00:00:00Z' },
      { total: 100, hotelId: bargain.id },
    ]);
    await openResults(page, ZERMATT, stay);
    await expect(progressLine(page)).toContainText(/so far11 of 12 sources/);
    await expect(page.getByTestId('announcer')).toHaveText(/^First prices/);
    const before = (await readCards(page)).slice(0, 2);
    const open = await begin(page, cardOf(page, before[1].id));

    await letAnswer();
    await expectCards(
      page,
      placesOf(before).map((place) => ({ ...place, total: '€800' })),
    );
    await open();
    await expect(page).toHaveURL(new RegExp(`/hotel/${before[1].id}\\?`));
    await expect(page.getByTestId('hotel-footer')).toContainText('€800');

    await page.goBack();
    await page.getByRole('button', { name: '1 better match' }).click();
    await expectCards(page, [{ id: bargain.id, total: '€1' }, { id: before[0].id }]);
    await expect(page.getByTestId('new-order')).toBeHidden();
  });
}

test('Back returns to the same spot, where a hotel that sold out stays and says so', async ({
  page,
}) => {
  const stay = await quickStay(272);
  await steer('*', { checkIn: stay.checkIn, depth: 'full', offers: [] });
  await openResults(page, ZERMATT, stay);
  await searchComplete(page);
  const onScreen = async () =>
    placesOf(await readCards(page)).filter(({ top }) => top > 0 && top < 800);
  const [first] = await onScreen();
  await page.getByTestId('hotel-list').hover();
  await page.mouse.wheel(0, 5000);
  await expect(cardOf(page, first.id)).not.toBeInViewport();
  await expect.poll(async () => (await onScreen()).length).toBeGreaterThan(1);

  const card = cardOf(page, (await onScreen())[1].id);
  await card.hover();
  const before = await onScreen();
  await card.click();
  await expect(page.getByRole('heading', { name: /No rooms|Sold out/ })).toBeVisible();
  await page.goBack();
  await expect(card).toContainText('Sold out');
  expect(await onScreen()).toEqual(before);

  await page.getByRole('button', { name: 'Update the list' }).click();
  await expectCards(page, [first]);
});

test('the background pauses a search', async ({ page }) => {
  const showApp = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  const polls = [];
  page.on('request', (request) => isPoll(request) && polls.push(request));
  await page.route('**/v1/search', (route) => showApp('hidden').then(() => route.continue()));

  await openResults(page, ZERMATT, await quickStay(273));
  await expect(progressLine(page)).toContainText('0 of 12 sources');
  expect(polls).toEqual([]);
  await showApp('visible');
  await expect(progressLine(page)).toContainText('12 of 12 sources');
});

test('new dates, or leaving, hang up on the old search', async ({ page }) => {
  const priced = (day, total) => quickStay(day, { offers: [{ total, currency: 'EUR' }] });
  const changeDates = async (stay) => {
    await page.getByRole('button', { name: 'Change dates or guests' }).click();
    await chooseDates(page, stay);
  };

  // The first and third searches get no reply to their polls, which stay open until given up.
  const searchIds = [];
  const open = new Set();
  page.on('requestfailed', (request) => open.delete(request));
  await page.route('**/search/poll', (route, request) => {
    const { searchId } = request.postDataJSON();
    if (!searchIds.includes(searchId)) searchIds.push(searchId);
    return searchIds.indexOf(searchId) === 1 ? route.continue() : open.add(request);
  });
  const expectOpenPolls = (count) => expect.poll(() => open.size).toBe(count);

  await startWithProfile(page);
  await openResults(page, ZERMATT, await priced(274, 100));
  await expectOpenPolls(1);
  await changeDates(await priced(275, 70_000));
  await expectCards(page, [{ total: '€700' }]);
  await expectOpenPolls(0);

  await changeDates(await priced(276, 100));
  await expectOpenPolls(1);
  await expect(page.getByTestId('card-total')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expectOpenPolls(0);
});
