import { readBody, validate } from '../_shared/http/body.js';
import { identifyCaller } from '../_shared/http/caller.js';
import { serve } from '../_shared/http/serve.js';
import { pollRequestSchema, searchRequestSchema } from '../_shared/rules/searchRequest.js';
import { pollSearch } from '../_shared/search/poll.js';
import { startSearch } from '../_shared/search/start.js';

serve({
  async POST(request) {
    // A browser sends a CORS preflight for every new URL, so the app polls at one that never changes.
    if (request.url.endsWith('/poll'))
      return pollSearch(await readBody(request, pollRequestSchema));
    const search = await readBody(request, searchRequestSchema);
    return startSearch(await identifyCaller(request), search);
  },

  GET(request) {
    const { pathname, searchParams } = new URL(request.url);
    const poll = { searchId: pathname.split('/').pop(), after: searchParams.get('after') };
    return pollSearch(validate(pollRequestSchema, poll));
  },
});
