import { Hono } from 'hono';
import { SELLERS } from './sellers.js';
import { isWithin, MODES } from './steering.js';

/** The controls that tests use. Each takes a JSON body, which for most is a scope. */
export function createControlApp({ steering, desk, calls }) {
  const within = (scope, items) => items.filter((item) => isWithin(scope, item));
  const control = (act) => async (context) => context.json(act(await context.req.json()) ?? null);

  return new Hono()
    .post('/steer', async (context) => {
      const { sellerId, ...rule } = await context.req.json();
      const sellers = SELLERS.filter(({ id }) => !sellerId || id === sellerId);
      if (sellers.length === 0) return context.text(`No seller is called ${sellerId}.`, 400);
      if (rule.mode && !MODES[rule.mode]) return context.text(`No mode is ${rule.mode}.`, 400);
      for (const { id } of sellers) steering.add({ ...rule, sellerId: id });
      return context.json(null);
    })
    .post('/release', control(steering.release))
    .post('/clear', control(steering.clear))
    .post(
      '/calls',
      control((scope) => within(scope, calls)),
    )
    .post(
      '/reservations',
      control((scope) => within(scope, desk.reservations())),
    );
}
