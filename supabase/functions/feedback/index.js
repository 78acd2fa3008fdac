import { readBody } from '../_shared/http/body.js';
import { identifyCaller } from '../_shared/http/caller.js';
import { rpc } from '../_shared/http/database.js';
import { serve } from '../_shared/http/serve.js';
import { feedbackRequestSchema } from '../_shared/rules/feedback.js';

serve({
  async POST(request) {
    const note = await readBody(request, feedbackRequestSchema);
    await rpc('store_feedback', { caller: await identifyCaller(request), note });
    return { id: note.id };
  },
});
