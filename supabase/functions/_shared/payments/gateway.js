// The one file to replace for a card processor with an API of its own: see docs/booking.md.
import { bearer, postJson } from '../sources/request.js';
import { GATEWAY_CALLS } from './protocol.js';

/**
 * The adapter for a gateway that speaks Roomwren's own JSON protocol.
 * @param {{ url: string, key: string }} settings The secrets GATEWAY_URL and GATEWAY_KEY.
 * @returns {import('./protocol.js').PaymentGateway}
 */
export const createGateway = ({ url, key }) =>
  Object.fromEntries(
    Object.entries(GATEWAY_CALLS).map(([method, { reply }]) => [
      method,
      (body) => postJson(`${url}/${method}`, { headers: bearer(key), body, schema: reply }),
    ]),
  );
