import { createHash, timingSafeEqual } from 'node:crypto';
import { env } from 'node:process';
import { settleBookings } from '../_shared/booking/bookings.js';
import { ports } from '../_shared/booking/ports.js';
import { serve } from '../_shared/http/serve.js';
import { ApiError } from '../_shared/rules/errors.js';

const digest = (text) => createHash('sha256').update(text).digest();

function requireSecret({ headers }) {
  const given = headers.get('x-settle-secret') ?? '';
  if (!env.SETTLE_SECRET || !timingSafeEqual(digest(given), digest(env.SETTLE_SECRET))) {
    throw new ApiError(401, 'secret_required', 'Only the schedule may call this function.');
  }
}

serve({
  async POST(request) {
    requireSecret(request);
    const report = await settleBookings(ports);
    await ports.rpc('purge_old_records');
    return report;
  },
});
