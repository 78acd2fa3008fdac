import { env } from 'node:process';
import { rpc } from '../http/database.js';
import { createGateway } from '../payments/gateway.js';
import { createRateSource } from '../sources/index.js';

/** @type {import('./advance.js').Ports} The real ones, as the functions' settings give them. */
export const ports = {
  rpc,
  gateway: env.GATEWAY_URL ? createGateway({ url: env.GATEWAY_URL, key: env.GATEWAY_KEY }) : null,
  createRateSource,
  verifyCutoffMinutes: Number(env.VERIFY_CUTOFF_MINUTES) || 30,
  onSilence: ({ id, step }, error) => console.warn(`Booking ${id}, at ${step}: ${error.message}`),
};
