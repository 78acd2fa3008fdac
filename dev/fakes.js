// Everything outside Roomwren, on one port: the sellers, the card gateway and the hotel pictures.
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { createGatewayApp } from './gateway/app.js';
import { createPicturesApp } from './pictures/app.js';
import { createSellersApp } from './sellers/app.js';

const { FAKES_URL, FAKES_DB_URL } = process.env;
const { hostname, port } = new URL(FAKES_URL);

const app = new Hono()
  .get('/', (context) => context.text('Fake partners: /sellers, /gateway and /pictures'))
  .route(
    '/sellers',
    await createSellersApp({ baseUrl: `${FAKES_URL}/sellers`, databaseUrl: FAKES_DB_URL }),
  )
  .route('/gateway', createGatewayApp({ baseUrl: `${FAKES_URL}/gateway` }))
  .route('/pictures', createPicturesApp());

// Loopback only, unless DEV_HOST opens the fakes to a phone or a container.
serve({
  fetch: app.fetch,
  port: Number(port),
  // Deno reuses an idle connection for 90 s; closing it sooner would race with the next call.
  serverOptions: { keepAliveTimeout: 120_000 },
  hostname: hostname === '127.0.0.1' ? hostname : '0.0.0.0',
});
