// A fake card processor: its API, the sheet that takes cards, and controls for tests.
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import * as v from 'valibot';
import { ROOT } from '../../scripts/lib/settings.js';
import { GATEWAY_CALLS } from '../../supabase/functions/_shared/payments/protocol.js';
import { cardKind } from './cards.js';
import { createLedger } from './ledger.js';
import { GATEWAY_KEY } from './secrets.js';
import { sheetPage } from './sheet.js';

/**
 * How a test makes the gateway misbehave for payments of one amount.
 * @typedef {object} Fault
 * @property {number} amount
 * @property {keyof typeof GATEWAY_CALLS} call
 * @property {'fail' | 'lose_reply' | 'refuse'} [mode] Do nothing; do it and say nothing; say no.
 * @property {object} [claims] Fields of the reply to falsify.
 */

// Kept on disk, so that a booking from before a restart can still be refunded.
function openLedger(baseUrl) {
  const file = join(ROOT, '.local', `gateway-${new URL(baseUrl).port}.jsonl`);
  const lines = existsSync(file) ? readFileSync(file, 'utf8').trim().split('\n') : [];
  return createLedger({
    sheetsUrl: `${baseUrl}/sheets`,
    saved: lines.map((line) => JSON.parse(line)),
    onChange: (payment) => appendFileSync(file, `${JSON.stringify(payment)}\n`),
  });
}

export function createGatewayApp({ baseUrl }) {
  const ledger = openLedger(baseUrl);
  /** @type {Map<number, Fault>} */
  const faults = new Map();
  const app = new Hono();

  for (const [call, { request }] of Object.entries(GATEWAY_CALLS)) {
    app.post(`/${call}`, bearerAuth({ token: GATEWAY_KEY }), async (context) => {
      const { success, output: body } = v.safeParse(request, await context.req.json());
      if (!success) return context.text('The request breaks the protocol.', 400);
      const payment = body.intentId ? ledger.find(body.intentId) : body;
      if (!payment) return context.notFound();

      const fault = faults.get(payment.amount);
      const { mode, claims } = fault?.call === call ? fault : {};
      if (mode === 'fail') return context.text('Unavailable.', 503);
      const intent = await ledger.gateway[mode === 'refuse' ? 'lookup' : call](body);
      if (mode === 'lose_reply') return context.text('Timed out.', 504);
      return context.json({ ...intent, ...claims });
    });
  }

  app.on(['GET', 'POST'], '/sheets/:id', async (context) => {
    const payment = ledger.find(context.req.param('id'));
    if (!payment) return context.notFound();
    if (context.req.method === 'POST') {
      ledger.presentCard(payment.id, cardKind(String((await context.req.parseBody()).number)));
    } else if (payment.status === 'open') {
      return context.html(sheetPage(payment));
    }
    return context.redirect(payment.returnUrl, 303);
  });

  return app
    .get('/control/ledger', (context) => context.json(ledger.all()))
    .post('/control/faults', async (context) => {
      const fault = await context.req.json();
      faults.set(fault.amount, fault);
      return context.json(fault);
    });
}
