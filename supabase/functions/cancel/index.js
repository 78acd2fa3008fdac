import { cancelBooking } from '../_shared/booking/bookings.js';
import { ports } from '../_shared/booking/ports.js';
import { cancelRequestSchema } from '../_shared/booking/requests.js';
import { readBody } from '../_shared/http/body.js';
import { requireUser } from '../_shared/http/caller.js';
import { serve } from '../_shared/http/serve.js';

serve({
  async POST(request) {
    const body = await readBody(request, cancelRequestSchema);
    return cancelBooking(ports, await requireUser(request), body);
  },
});
