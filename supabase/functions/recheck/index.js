import { ports } from '../_shared/booking/ports.js';
import { quoteRate } from '../_shared/booking/rates.js';
import { recheckRequestSchema } from '../_shared/booking/requests.js';
import { readBody } from '../_shared/http/body.js';
import { requireUser } from '../_shared/http/caller.js';
import { serve } from '../_shared/http/serve.js';

serve({
  async POST(request) {
    const body = await readBody(request, recheckRequestSchema);
    return quoteRate(ports, await requireUser(request), body);
  },
});
