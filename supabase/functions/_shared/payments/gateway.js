import { bearer, postJson } from '../sources/request.js';
import { GATEWAY_CALLS } from './protocol.js';

/**
 * The adapter for a gateway that speaks Roomwren's own JSON protocol. A card processor with an
 * API of its own needs one more file like this: see docs/booking.md.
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
