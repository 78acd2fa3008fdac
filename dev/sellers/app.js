import { setTimeout as sleep } from 'node:timers/promises';
import { Hono } from 'hono';
import * as v from 'valibot';
import { PARTNER_CALLS } from '../../supabase/functions/_shared/sources/protocol.js';
import { BREAKDOWNS, hangUp } from './breakdowns.js';
import { createControlApp } from './control.js';
import { createDesk } from './desk.js';
import { createMarket } from './market.js';
import { offerPage } from './offerPage.js';
import { readAvailabilityRequest, writeAvailability } from './openTravel.js';
import { sellerKey, SELLERS } from './sellers.js';
import { createSteering } from './steering.js';

const AS_JSON = {
  type: 'application/json',
  read: JSON.parse,
  write: (reply) => JSON.stringify(reply),
};
const AS_XML = { type: 'text/xml', read: readAvailabilityRequest, write: writeAvailability };

const BOOKING_DELAY_MS = 120;
const CALLS_KEPT = 50_000;

// The sellers share one process. Each starts work only this long before its answer is due, so
// that a fast one never waits behind a slow one's pricing.
const WORK_MS = 150;

async function sleepUntil(instant) {
  if (instant > Date.now()) await sleep(instant - Date.now());
}

/** Twelve sellers that speak the partner protocols, with their own sites and their controls. */
export function createSellersApp({ baseUrl, databaseUrl }) {
  const market = createMarket(databaseUrl);
  const desk = createDesk({ market, baseUrl });
  const steering = createSteering();
  const calls = [];
  // `verify` and `cancel` name no stay, yet are steered by its check-in day like the rest.
  const checkIns = new Map();

  function record(seller, name, { bookingId, checkIn, depth, currency, hotelIds }) {
    if (name === 'book') checkIns.set(bookingId, checkIn);
    const call = {
      sellerId: seller.id,
      call: name,
      checkIn: checkIn ?? checkIns.get(bookingId),
      depth,
      currency,
      hotelCount: hotelIds?.length,
      bookingId,
      arrivedAt: Date.now(),
      answeredAt: null,
    };
    if (calls.push(call) > CALLS_KEPT) calls.splice(0, CALLS_KEPT / 10);
    return call;
  }

  async function respond(context, seller, call, act) {
    const steered = steering.take(call);
    const usualDelay = call.call === 'search' ? seller.delayMs : BOOKING_DELAY_MS;
    const dueAt = call.arrivedAt + (steered.delayMs ?? usualDelay);
    if (steered.mode === 'hold') await steering.hold(call);
    await sleepUntil(dueAt - WORK_MS);
    if (steered.mode in BREAKDOWNS) return BREAKDOWNS[steered.mode](context);

    const response = await act(steered);
    await sleepUntil(dueAt);
    return steered.mode === 'drop_reply' ? hangUp(context) : response;
  }

  const answer = (seller, name, format) => async (context) => {
    if (context.req.header('authorization') !== `Bearer ${sellerKey(seller)}`) {
      return context.text('The key is wrong.', 401);
    }
    const body = format.read(await context.req.text());
    const { issues, output: request } = v.safeParse(PARTNER_CALLS[name].request, body);
    if (issues) return context.text(v.summarize(issues), 400);
    if (request.hotelIds?.length > seller.batchSize) return context.text('Too many hotels.', 413);

    const call = record(seller, name, request);
    const response = await respond(context, seller, call, async (steered) => {
      const reply = await desk[name](seller, request, steered);
      return context.body(format.write(reply, request), 200, { 'content-type': format.type });
    });
    call.answeredAt = Date.now();
    return response;
  };

  const app = new Hono().route('/', createControlApp({ steering, desk, calls }));
  for (const seller of SELLERS) {
    app.get(`/${seller.id}/hotels/:hotelId`, offerPage(seller, { market, desk, steering }));
    if (seller.protocol === 'json') {
      const names = seller.books ? Object.keys(PARTNER_CALLS) : ['search'];
      for (const name of names) app.post(`/${seller.id}/${name}`, answer(seller, name, AS_JSON));
    } else {
      app.post(`/${seller.id}`, answer(seller, 'search', AS_XML));
    }
  }
  return app;
}
