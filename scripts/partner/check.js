import { currencySchema } from '@roomwren/rules/money';
import { shiftDay, todayIn } from '@roomwren/rules/stay';
import { SourceError } from '../../supabase/functions/_shared/sources/index.js';
import { keyName, keyOf } from '../../supabase/functions/_shared/sources/keys.js';
import { CommandError } from '../lib/command.js';
import { withDatabase } from '../lib/database.js';
import { readSettings } from '../lib/settings.js';
import { checkBooking, checkLookups } from './checkBooking.js';
import { checkSearch } from './checkSearch.js';
import { parseOptions, stayFrom } from './options.js';
import { sourceRow } from './source.js';
import { requireSource, someHotelIds } from './store.js';

/**
 * Runs one part of the check and prints how it went. `work` reports what is wrong through `fault`,
 * or by throwing a SourceError.
 * @typedef {<T>(title: string, work: (fault: (text: string) => void) => Promise<T>) =>
 *   Promise<T | undefined>} Step
 */

const DAYS_AHEAD = 45;

/** `partner check`: tests a source, or a JSON endpoint that is not one yet, against the protocol. */
export async function check(target, { hotel, currency, book, ...options }) {
  readSettings();
  const isAddress = target.includes('://');
  const source = isAddress
    ? sourceRow({ id: 'check', name: 'The endpoint', url: target, books: true })
    : await withDatabase((client) => requireSource(client, target));
  const hotelIds = hotel ?? (await withDatabase((client) => someHotelIds(client, source)));
  if (hotelIds.length === 0)
    throw new CommandError('The catalogue has no hotel for this source. Name one with --hotel.');
  const checkIn = shiftDay(todayIn('UTC', new Date()), DAYS_AHEAD);
  const stay = stayFrom({ checkIn, rooms: 1, guests: 2, ...options });
  const query = { ...stay, hotelIds, currency: parseOptions(currencySchema, currency) };
  if (!keyOf(source)) console.log(`${keyName(source.id)} is not set, so no key is sent.`);

  let faultCount = 0;
  /** @type {Step} */
  async function step(title, work) {
    const faults = new Set();
    const startedAt = Date.now();
    const result = await work((text) => void faults.add(text)).catch((error) => {
      if (!(error instanceof SourceError)) throw error;
      faults.add(error.message);
    });
    console.log(`${faults.size > 0 ? 'FAULT' : 'ok   '} ${title} (${Date.now() - startedAt} ms)`);
    for (const fault of faults) console.log(`      ${fault}`);
    faultCount += faults.size;
    return result;
  }

  const offers = await checkSearch(step, source, query);
  const books = isAddress ? offers.some((offer) => offer.bookableInApp) : source.books;
  if (books && offers.length > 0) {
    await checkLookups(step, source, offers, stay);
    if (book) await checkBooking(step, source, offers, stay);
    else console.log('Nothing was booked. --book makes a real booking, and cancels it.');
  }
  if (faultCount > 0) throw new CommandError(`Faults found: ${faultCount}.`);
  console.log(`${source.name} passed.`);
}
