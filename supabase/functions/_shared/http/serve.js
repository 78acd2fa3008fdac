import { ApiError } from '../rules/errors.js';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, POST',
  // The wildcard does not cover authorization.
  'access-control-allow-headers': '*, authorization',
  'access-control-max-age': '86400',
};

// A reply that fits one packet gains nothing from compression.
const COMPRESS_FROM_CHARS = 1400;

function reply(request, status, value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  const headers = {
    ...CORS_HEADERS,
    'content-type': 'application/json',
    'cache-control': 'no-store',
  };
  const takesGzip = request.headers.get('accept-encoding')?.includes('gzip');
  if (!takesGzip || text.length < COMPRESS_FROM_CHARS)
    return new Response(text, { status, headers });

  const body = new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'));
  return new Response(body, { status, headers: { ...headers, 'content-encoding': 'gzip' } });
}

function asApiError(error) {
  if (error instanceof ApiError) return error;
  console.error(error);
  return new ApiError(500, 'internal', 'Something went wrong on our side. Please try again.');
}

/**
 * Serves an Edge Function. A handler returns an object to send as JSON, or text that is JSON
 * already, or throws an ApiError; anything else that it throws is logged and never shown.
 * @param {Partial<Record<'GET' | 'POST', (request: Request) => Promise<unknown>>>} handlers
 */
export function serve(handlers) {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS')
      return new Response(null, { status: 204, headers: CORS_HEADERS });
    try {
      if (!Object.hasOwn(handlers, request.method)) {
        throw new ApiError(405, 'method_not_allowed', `Use ${Object.keys(handlers).join(' or ')}.`);
      }
      return reply(request, 200, await handlers[request.method](request));
    } catch (error) {
      const { status, code, message } = asApiError(error);
      return reply(request, status, { error: { code, message } });
    }
  });
}
