import { setTimeout as sleep } from 'node:timers/promises';
import { Hono } from 'hono';
import * as v from 'valibot';
import { PARTNER_CALLS } from '../../supabase/functions/_shared/sources/protocol.js';
import { BREAKDOWNS, hangUp } from './breakdowns.js';
import { createControlApp } from './control.js';
import { createDesk } from './desk.js';
import { createMarket } from './market.js';
import { sellerKey, SELLERS } from './sellers.js';
import { createSteering } from './steering.js';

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

  async function respond(context, seller, call, request) {
    const steered = steering.take(call);
    const usualDelay = call.call === 'search' ? seller.delayMs : BOOKING_DELAY_MS;
    const dueAt = call.arrivedAt + (steered.delayMs ?? usualDelay);
    if (steered.mode === 'hold') await steering.hold(call);
    await sleepUntil(dueAt - WORK_MS);
    if (steered.mode in BREAKDOWNS) return BREAKDOWNS[steered.mode](context);

    const response = context.json(await desk[call.call](seller, request, steered));
    await sleepUntil(dueAt);
    return steered.mode === 'drop_reply' ? hangUp(context) : response;
  }

  const answer = (seller, name) => async (context) => {
    if (context.req.header('authorization') !== `Bearer ${sellerKey(seller)}`) {
      return context.text('The key is wrong.', 401);
    }
    const { issues, output: request } = v.safeParse(
      PARTNER_CALLS[name].request,
      await context.req.json(),
    );
    if (issues) return context.text(v.summarize(issues), 400);
    if (request.hotelIds?.length > seller.batchSize) return context.text('Too many hotels.', 413);

    const call = record(seller, name, request);
    const response = await respond(context, seller, call, request);
    call.answeredAt = Date.now();
    return response;
  };

  const app = new Hono().route('/control', createControlApp({ steering, desk, calls }));
  for (const seller of SELLERS) {
    const names = seller.books ? Object.keys(PARTNER_CALLS) : ['search'];
    for (const name of names) app.post(`/${seller.id}/${name}`, answer(seller, name));
  }
  return app;
}
