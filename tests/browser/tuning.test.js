import { stayIn } from '../support/stays.js';
import { cardOf, openResults, PARIS, readCards, searchComplete } from './support/results.js';
import { expect, expectAccessible, startWithProfile, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('tuning ranks again with no new search, and the hotel page shows the arithmetic', async ({
  page,
}) => {
  await startWithProfile(page, { budgetMax: 60_00, amenities: ['pool', 'gym'] });
  await openResults(page, PARIS, stayIn(380));
  await searchComplete(page);
  const searches = [];
  page.on(
    'request',
    (request) => request.url().includes('/functions/v1/search') && searches.push(request.url()),
  );

  await expect(page.getByText(/ adds \d+ match/)).toBeVisible();
  await button(page, 'Tune your matches').last().click();
  const sheet = page.getByRole('dialog');
  const matches = async () =>
    parseInt((await sheet.getByTestId('match-count').innerText()).replace(',', ''));
  const before = await matches();
  const promised = Number(
    /adds (\d+)/.exec(await sheet.getByText(/ adds \d+ match/).innerText())[1],
  );
  await expectAccessible(page);
  await button(sheet, 'Apply').click();
  await expect.poll(matches).toBe(before + promised);

  await sheet.getByRole('radio', { name: '€200–€400' }).click();
  await sheet.getByLabel('Search programmes').fill('novotel');
  await sheet.getByRole('checkbox', { name: 'ALL Accor' }).click();
  await button(sheet, 'Done').click();
  await expect.poll(async () => (await readCards(page))[0].text).toContain('ALL Accor');
  expect(searches).toEqual([]);

  await cardOf(page, (await readCards(page))[0].id).click();
  const panel = page.getByTestId('match-panel');
  await expect(page.getByTestId('price-status')).toBeVisible();
  const parts = await panel.getByTestId('match-part').allInnerTexts();
  const sum = parts.reduce((total, part) => total + Number(/(\d+) \/ \d+$/.exec(part)[1]), 0);
  expect(parts).toHaveLength(4);
  await expect(panel.getByRole('img', { name: `Match score ${sum} of 100` })).toBeVisible();
});

test('with no profile there are no scores, and one invitation that stays dismissed', async ({
  page,
}) => {
  await startWithProfile(page);
  await openResults(page, PARIS, stayIn(380));
  await searchComplete(page);
  await expect(page.getByText('Matches you')).toHaveCount(0);
  await button(page, 'Dismiss the quiz').click();

  await page.reload();
  await searchComplete(page);
  await expect(page.getByTestId('quiz-invitation')).toHaveCount(0);
});
