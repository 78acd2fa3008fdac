import { geocodeRequestSchema, readQuery } from '../_shared/geocode/query.js';
import { readBody } from '../_shared/http/body.js';
import { rpc } from '../_shared/http/database.js';
import { serve } from '../_shared/http/serve.js';
import { countryName } from '../_shared/rules/names.js';

serve({
  async POST(request) {
    const { q } = await readBody(request, geocodeRequestSchema);
    const query = readQuery(q);
    const found = query ? await rpc('geocode', query) : [];
    return { results: found.map((one) => ({ ...one, countryName: countryName(one.country) })) };
  },
});
