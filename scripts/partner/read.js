import { readFile } from 'node:fs/promises';
import { minorDigits, toMajor } from '@roomwren/rules/money';
import { offerGate } from '../../supabase/functions/_shared/sources/admit.js';
import {
  findReply,
  remarksOf,
} from '../../supabase/functions/_shared/sources/openTravel/listings.js';
import { plainLine } from '../../supabase/functions/_shared/sources/plainLine.js';
import { SourceError } from '../../supabase/functions/_shared/sources/request.js';
import { PROTOCOLS } from '../../supabase/functions/_shared/sources/search.js';
import { CommandError } from '../lib/command.js';
import { stayFrom } from './options.js';
import { printTable } from './table.js';

const BYTE_ORDER_MARKS = { fffe: 'utf-16le', feff: 'utf-16be' };

// A JSON reply does not name its dates, and its totals depend only on the number of nights.
const ANY_DAY = '2000-01-01';

async function readText(path) {
  try {
    const bytes = await readFile(path);
    const declared = /^<\?xml[^>]+encoding=["']((?:iso|windows)[\w-]+)/i.exec(
      bytes.toString('latin1', 0, 100),
    );
    return new TextDecoder(BYTE_ORDER_MARKS[bytes.toString('hex', 0, 2)] ?? declared?.[1]).decode(
      bytes,
    );
  } catch (error) {
    throw new CommandError(`Cannot read ${path}: ${error.message}`);
  }
}

const namesOf = ({ hotelId, room, plan = '' }) => ({
  hotelCode: plainLine(hotelId),
  room: plainLine(room),
  plan: plainLine(plan),
});

const whyEmpty = (xml) => ['The reply has no RoomStay', ...remarksOf(findReply(xml))].join(': ');

/** What a search would make of a reply, in either protocol, had it come when it was saved. */
function readReply(text, options) {
  const skipped = [];
  const onSkip = (reason, offer) => skipped.push({ ...namesOf(offer), reason });
  const isXml = /^\s*</.test(text);
  const { read } = isXml ? PROTOCOLS.opentravel : PROTOCOLS.json;
  const stated = read(text, { source: {}, query: stayFrom(options), onSkip });

  const stay = stayFrom({ checkIn: ANY_DAY, rooms: 1, guests: 2, ...options });
  const admit = offerGate({}, { ...stay, hotelIds: stated.map(({ hotelId }) => hotelId) }, onSkip);
  const offers = stated.flatMap((offer) =>
    admit([offer]).map(({ total, currency, dueAtHotel, taxes, meal }) => ({
      ...namesOf(offer),
      total,
      currency,
      dueAtHotel,
      taxes,
      meal,
      cancelUntil: offer.cancelUntil ?? null,
      notes: offer.notes ?? [],
    })),
  );
  const isEmpty = isXml && offers.length + skipped.length === 0;
  return { offers, skipped, ...(isEmpty && { reason: whyEmpty(text) }) };
}

function print({ offers, skipped, reason: whyNone }) {
  const money = (minor, currency) =>
    `${toMajor(minor, currency).toFixed(minorDigits(currency))} ${currency}`;
  if (offers.length > 0) {
    printTable(offers, {
      Hotel: (offer) => offer.hotelCode,
      Room: (offer) => offer.room.slice(0, 60),
      Total: (offer) => money(offer.total, offer.currency),
      'At the hotel': (offer) =>
        offer.dueAtHotel ? money(offer.dueAtHotel, offer.currency) : null,
      Meal: (offer) => offer.meal,
      'Free to cancel until': (offer) => offer.cancelUntil,
    });
  }
  for (const note of new Set(offers.flatMap(({ notes }) => notes))) {
    const count = offers.filter(({ notes }) => notes.includes(note)).length;
    console.log(`Note on ${count} of them: ${note}.`);
  }
  for (const { hotelCode, room, reason } of skipped)
    console.log(`Skipped ${hotelCode} "${room}": ${reason}.`);
  if (whyNone) console.log(whyNone);
  console.log(`Offers: ${offers.length} read, ${skipped.length} skipped.`);
}

/** `partner read`: shows what a saved reply holds. */
export async function read(path, { json, ...options }) {
  const printJson = (value) => console.log(JSON.stringify(value, null, 2));
  try {
    (json ? printJson : print)(readReply(await readText(path), options));
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    if (json)
      printJson({ offers: [], skipped: [], error: { code: error.code, message: error.message } });
    throw new CommandError(error.message);
  }
}
