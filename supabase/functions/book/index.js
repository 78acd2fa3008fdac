import { resumeBooking, startBooking } from '../_shared/booking/bookings.js';
import { ports } from '../_shared/booking/ports.js';
import { bookRequestSchema } from '../_shared/booking/requests.js';
import { readBody } from '../_shared/http/body.js';
import { requireUser } from '../_shared/http/caller.js';
import { serve } from '../_shared/http/serve.js';

serve({
  async POST(request) {
    const body = await readBody(request, bookRequestSchema);
    const act = body.bookingId ? resumeBooking : startBooking;
    return act(ports, await requireUser(request), body);
  },
});
