import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { stream } from 'hono/streaming';

const MEGABYTE = Buffer.alloc(1024 * 1024, ' ');
const NO_OFFERS = Buffer.from('{"offers":[]}');

// Both are valid replies but for their size.
const padded = (megabytes) => Buffer.concat([...Array(megabytes).fill(MEGABYTE), NO_OFFERS]);
let bomb;

export function hangUp(context) {
  context.env.incoming.socket.destroy();
  return context.body(null);
}

/** The steering modes in which a seller does not act on a call, and what it sends instead. */
export const BREAKDOWNS = {
  fail: (context) => context.text('Service unavailable', 503),
  rubbish: (context) => context.html('<h1>We will be right back</h1>'),
  huge: (context) => context.body(padded(6)),
  bomb: (context) =>
    context.body((bomb ??= gzipSync(padded(32))), 200, { 'content-encoding': 'gzip' }),
  redirect: (context) => context.redirect(context.req.path, 307),
  drop: hangUp,
  hang: (context) => once(context.env.outgoing, 'close').then(() => context.body(null)),
  drip: (context) =>
    stream(context, async (reply) => {
      while (!reply.aborted) await reply.write(' ').then(() => reply.sleep(100));
    }),
};
