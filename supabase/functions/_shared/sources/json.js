import { PARTNER_CALLS } from './protocol.js';
import { bearer, jsonRequest, readJson } from './request.js';

/** @type {import('./index.js').SearchProtocol} */
export const jsonSearch = {
  request: ({ url }, key, batch) => jsonRequest(`${url}/search`, bearer(key), batch),
  read: (text) => readJson(text, PARTNER_CALLS.search.reply).offers,
};
