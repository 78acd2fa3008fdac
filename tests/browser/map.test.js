import { setTimeout } from 'node:timers/promises';
import { clearSteering, steer } from '../support/sellers.js';
import { sql } from '../support/stack.js';
import { stayIn } from '../support/stays.js';
import { openResults, progressLine, readCards, searchComplete } from './support/results.js';
import { expect, expectAccessible, startWithProfile, test } from './support/test.js';

const ZERMATT = { destinationIds: ['city-2657928'] };
const SELLS_EVERY_HOTEL = 'wayfarely';
const [POLLED, SHARED] = [stayIn(240), stayIn(244)];
// In the open sea, where no catalogue has a hotel.
const ISLET = { lat: -30.5, lon: 179.999 };

const showMap = (page) => page.getByRole('radio', { name: 'Map' }).click();
const pinsOf = (page) => page.getByTestId('map-pin');

/** Each pin's centre, and whether this very element was there at the last reading. */
const readPins = (page) =>
  pinsOf(page).evaluateAll((pins) =>
    pins.map((pin) => {
      const { x, y, width, height } = pin.getBoundingClientRect();
      const kept = pin.wasRead === true;
      pin.wasRead = true;
      return { x: x + width / 2, y: y + height / 2, kept };
    }),
  );
const keptAt = ({ x, y }) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0), kept: true });

/**
 * Lets the page have only the first so many of a search's real answers: one, until the returned
 * function raises that. Holding the sellers back instead would race their 8 s limit.
 */
async function rationAnswers(page) {
  let allowed = 1;
  let whole;
  const isFirst = ({ sourceId }) => sourceId === SELLS_EVERY_HOTEL;
  await page.route('**/functions/v1/search/poll', async (route) => {
    while (!whole) {
      const reply = await (await route.fetch()).json();
      if (reply.progress.done === reply.progress.asked) whole = reply;
    }
    const { after } = route.request().postDataJSON();
    if (after === allowed) await setTimeout(100);
    const answers = whole.answers.sort((a, b) => isFirst(b) - isFirst(a)).slice(after, allowed);
    const progress = { ...whole.progress, done: allowed };
    await route.fulfill({ json: { ...whole, answers, progress, cursor: allowed } });
  });
  return (count) => (allowed = count);
}

test.afterEach(async () => {
  await Promise.all([POLLED, SHARED].map(({ checkIn }) => clearSteering({ checkIn })));
  await sql('delete from hotels where lat = $1 and lon = $2', [ISLET.lat, ISLET.lon]);
});

test('pins and camera stay where the traveller put them while ten polls arrive', async ({
  page,
}) => {
  const { checkIn } = POLLED;
  const priced = (total) => ({ checkIn, delayMs: 0, offers: [{ total, currency: 'EUR' }] });
  await steer('*', priced(30_000));
  await steer(SELLS_EVERY_HOTEL, priced(40_000));
  const letThrough = await rationAnswers(page);
  await startWithProfile(page);
  await openResults(page, ZERMATT, POLLED);
  await showMap(page);
  await expect(pinsOf(page).first()).toContainText('€400');

  const scale = page.getByTestId('map-scale');
  const firstScale = await scale.innerText();
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, -700);
  await expect(scale).not.toHaveText(firstScale);

  const centre = page.getByRole('img', { name: 'Zermatt centre' });
  const { x, y } = await centre.boundingBox();
  const dragged = { x: expect.closeTo(x + 30, 0), y: expect.closeTo(y - 40, 0) };
  await page.mouse.down();
  await page.mouse.move(225, 460, { steps: 3 });
  await page.mouse.up();
  await expect.poll(() => centre.boundingBox()).toMatchObject(dragged);

  const pins = await readPins(page);
  for (let answers = 2; answers <= 11; answers += 1) {
    letThrough(answers);
    await expect(progressLine(page)).toContainText(`${answers} of`);
    expect(await readPins(page)).toEqual(pins.map(keptAt));
  }
  expect(await centre.boundingBox()).toMatchObject(dragged);
  await expect(pinsOf(page).first()).toContainText('€300');

  await page.getByRole('button', { name: 'Recentre the map' }).click();
  await expect(scale).toHaveText(firstScale);
});

test('two hotels on one point can both be chosen, at the totals on their cards', async ({
  page,
}) => {
  await sql(
    `insert into hotels (name, lat, lon, country, time_zone)
     select unnest(array['Islet Tower', 'Islet Annexe']), $1, $2, 'NZ', 'Pacific/Auckland'`,
    [ISLET.lat, ISLET.lon],
  );
  await steer('*', { checkIn: SHARED.checkIn, delayMs: 0 });
  await startWithProfile(page, { purpose: 'leisure' });
  await openResults(page, { near: { lat: ISLET.lat, lon: -179.99 } }, SHARED);
  await searchComplete(page);
  const euros = ({ total }) => Number(total.replace(/\D/g, ''));
  const [cheaper, dearer] = (await readCards(page)).sort((a, b) => euros(a) - euros(b));

  await showMap(page);
  await expect(pinsOf(page)).toHaveAccessibleName(
    `2 hotels from ${cheaper.total} total, 2 match you`,
  );
  await pinsOf(page).press('Enter');
  const preview = page.getByTestId('hotel-preview');
  await expect(preview).toContainText(cheaper.total);
  const first = await preview.innerText();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Next hotel here' }).click();
  await expect(preview).toContainText(dearer.total);
  const other = first.includes(cheaper.name) ? dearer : cheaper;
  await preview.click();
  await expect(page).toHaveURL(new RegExp(`/hotel/${other.id}\\?`));
});
