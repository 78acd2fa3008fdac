import { ports } from '../_shared/booking/ports.js';
import { logHandoff } from '../_shared/booking/rates.js';
import { handoffRequestSchema } from '../_shared/booking/requests.js';
import { readBody } from '../_shared/http/body.js';
import { identifyCaller } from '../_shared/http/caller.js';
import { serve } from '../_shared/http/serve.js';

serve({
  async POST(request) {
    const body = await readBody(request, handoffRequestSchema);
    return logHandoff(ports, await identifyCaller(request), body);
  },
});
