import { toMajor } from '@roomwren/rules/money';
import { nightlyOf } from '@roomwren/rules/offers';
import { shiftDay } from '@roomwren/rules/stay';
import * as v from 'valibot';
import {
  createRateSource,
  searchRequests,
} from '../../supabase/functions/_shared/sources/index.js';
import { plainLine } from '../../supabase/functions/_shared/sources/plainLine.js';
import { PARTNER_CALLS } from '../../supabase/functions/_shared/sources/protocol.js';
import { post, readJson, withDeadline } from '../../supabase/functions/_shared/sources/request.js';

// No room costs so few euros, dollars or pounds a night.
const TOO_CHEAP = 5;
const UNKNOWN_HOTEL = '0';

const lowest = (offers) => Math.min(...offers.map(({ total }) => total));

// A search stops at a reply's first fault. This asks again, to name every kind.
async function breaches(source, query) {
  const [request] = searchRequests(source, query);
  const reply = readJson(await withDeadline((signal) => post(request, signal)), v.unknown());
  const { issues = [] } = v.safeParse(PARTNER_CALLS.search.reply, reply);
  const byPlace = new Map(
    issues.map((issue) => [v.getDotPath(issue)?.replace(/\.\d+/g, '[]') ?? 'The reply', issue]),
  );
  return [...byPlace].map(([place, { input, message }]) =>
    input === undefined ? `${place} is missing.` : `${place}: ${plainLine(message)}.`,
  );
}

/**
 * Checks a source's `search`.
 * @param {import('./check.js').Step} step
 * @returns {Promise<object[]>} One hotel's offers in full, if it got that far.
 */
export async function checkSearch(step, source, query) {
  async function search(changes, fault) {
    const asked = { ...query, ...changes };
    const onSkip = (reason) => fault(`An offer would be skipped: ${reason}.`);
    try {
      return await createRateSource(source).search(asked, { onSkip });
    } catch (error) {
      const named =
        error.code === 'malformed' && source.protocol === 'json'
          ? await breaches(source, asked)
          : [];
      if (named.length === 0) throw error;
      named.forEach(fault);
      return null;
    }
  }

  const listed = await step('A list of hotels is priced', async (fault) => {
    const offers = await search({ depth: 'list' }, fault);
    if (offers?.length === 0) fault('There is no offer to show. Try --hotel or --check-in.');
    if (
      offers?.some(({ total, currency }) => toMajor(nightlyOf(total, query), currency) < TOO_CHEAP)
    ) {
      fault('An amount looks like whole units. Amounts are minor units: 12000 for EUR 120.');
    }
    return offers;
  });
  if (!listed?.length) return [];

  await step('An unknown hotel has no offers, and is no error', (fault) =>
    search({ depth: 'list', hotelIds: [UNKNOWN_HOTEL] }, fault),
  );

  const [{ hotelId }] = listed;
  const oneHotel = { depth: 'full', hotelIds: [hotelId] };
  const inList = listed.filter((offer) => offer.hotelId === hotelId);
  const inApp = (offers) => offers.some((offer) => offer.bookableInApp);
  const full = await step('One hotel is priced in full', async (fault) => {
    const offers = await search(oneHotel, fault);
    if (offers && lowest(offers) !== lowest(inList))
      fault(`The lowest total at hotel ${hotelId} is not the list's.`);
    if (offers && inApp(inList) && !inApp(offers))
      fault('No offer that is bookable in the app has a token.');
    return offers;
  });
  if (!full?.length) return [];

  const larger = {
    room: { rooms: query.rooms + 1 },
    night: { checkOut: shiftDay(query.checkOut, 1) },
  };
  await step('Totals cover every room and night', async (fault) => {
    for (const [unit, change] of Object.entries(larger)) {
      const offers = await search({ ...oneHotel, ...change }, fault);
      if (offers && lowest(offers) <= lowest(full))
        fault(`One more ${unit} costs no more. An amount for each ${unit} must say so.`);
    }
  });
  return full;
}
