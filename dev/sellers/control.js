import { Hono } from 'hono';
import { controlPage } from './controlPage.js';
import { SELLERS } from './sellers.js';
import { isWithin, MODES } from './steering.js';

const numberIn = (field) => (field ? Number(field) : undefined);

/** The sellers' controls: a page for people, and calls with JSON bodies for tests. */
export function createControlApp({ steering, desk, calls }) {
  const app = new Hono();

  app.get('/', (context) => context.html(controlPage(steering.rules(), calls)));
  app.post('/', async (context) => {
    const { sellerId, mode, delayMs, priceFactor } = await context.req.parseBody();
    steering.clear({ sellerId });
    if (sellerId) {
      steering.add({
        sellerId,
        mode,
        delayMs: numberIn(delayMs),
        priceFactor: numberIn(priceFactor),
      });
    }
    return context.redirect(`${context.req.path}#${sellerId ?? ''}`, 303);
  });

  app.post('/control/steer', async (context) => {
    const { sellerId, ...rule } = await context.req.json();
    const sellers = SELLERS.filter(({ id }) => !sellerId || id === sellerId);
    if (sellers.length === 0) return context.text(`No seller is called ${sellerId}.`, 400);
    if (rule.mode && !MODES[rule.mode]) return context.text(`No mode is called ${rule.mode}.`, 400);
    for (const { id } of sellers) steering.add({ ...rule, sellerId: id });
    return context.json(null);
  });

  const byScope = {
    release: steering.release,
    clear: steering.clear,
    calls: (scope) => calls.filter((call) => isWithin(scope, call)),
    reservations: (scope) => desk.reservations().filter((made) => isWithin(scope, made)),
  };
  for (const [name, act] of Object.entries(byScope)) {
    app.post(`/control/${name}`, async (context) =>
      context.json(act(await context.req.json()) ?? null),
    );
  }
  return app;
}
