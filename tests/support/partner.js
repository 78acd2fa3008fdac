import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Serves a partner of the test's own on loopback, until the test ends.
 * @param {import('node:test').TestContext} t
 * @param {(call: { name: string, body: any, headers: object },
 *   response: import('node:http').ServerResponse) => unknown} answer Returns text or a value to
 *   send as JSON; or returns nothing, and sees to `response` itself.
 * @returns {Promise<object>} A `sources` row for it.
 */
export async function servePartner(t, answer, columns) {
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    const sent = await text(request);
    const body = headers['content-type']?.includes('json') ? JSON.parse(sent) : sent;
    const reply = await answer({ name: url.slice(1), body, headers }, response);
    if (reply !== undefined)
      response.end(typeof reply === 'string' ? reply : JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return { id: 'own-partner', url, protocol: 'json', batch_size: 200, books: true, ...columns };
}

/** An offer as the JSON protocol has it. */
export const statedOffer = (fields) => ({
  hotelId: '1',
  room: 'Double Room',
  currency: 'EUR',
  amount: 20000,
  bookableInApp: true,
  token: 'rate-1',
  deepLink: 'https://seller.example.com/rooms/1',
  ...fields,
});
