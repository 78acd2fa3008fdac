import * as v from 'valibot';
import { readTextUpTo } from '../http/body.js';
import { LIMITS } from '../rules/limits.js';

const MOST_PARTS = 120_000;

/** A partner gave no usable answer. After a call that changes something, the outcome is unknown. */
export class SourceError extends Error {
  /**
   * @param {'timeout' | 'unreachable' | 'refused' | 'malformed' | 'too_large'} code
   * @param {string} message For the operator, never the traveller.
   */
  constructor(code, message) {
    super(message);
    this.name = 'SourceError';
    this.code = code;
  }
}

/** @typedef {{ url: string, headers: Record<string, string>, body: string }} PartnerRequest */

/**
 * Gives `work` a signal that aborts at the deadline, or as soon as `work` fails, so that no
 * request and no timer outlives it.
 * @template T
 * @param {(signal: AbortSignal) => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function withDeadline(work, timeoutMs = LIMITS.sourceTimeoutMs) {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new SourceError('timeout', `No full answer came in ${timeoutMs} ms.`)),
    timeoutMs,
  );
  try {
    return await work(controller.signal);
  } catch (error) {
    controller.abort(error);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Posts to a partner and returns the text of a 2xx reply. A redirect is never followed, since it
 * would take the key and a guest's details to an address that the operator did not choose.
 * @param {PartnerRequest} request
 * @param {AbortSignal} signal From {@link withDeadline}.
 * @param {number} [maxBytes] Counted after decompression.
 */
export async function post({ url, headers, body }, signal, maxBytes = LIMITS.partnerReplyBytes) {
  try {
    const reply = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'manual' });
    if (!reply.ok) throw new SourceError('refused', `The reply has HTTP status ${reply.status}.`);
    const text = await readTextUpTo(reply, maxBytes);
    if (text === null) throw new SourceError('too_large', `The reply is over ${maxBytes} bytes.`);
    return text;
  } catch (error) {
    signal.throwIfAborted();
    if (error instanceof SourceError) throw error;
    throw new SourceError('unreachable', `The call failed: ${(error.cause ?? error).message}.`);
  }
}

/** The header that carries a partner's key, if it has one. */
export const bearer = (key) => (key ? { authorization: `Bearer ${key}` } : {});

/** @returns {PartnerRequest} */
export const jsonRequest = (url, headers, value) => ({
  url,
  headers: { ...headers, 'content-type': 'application/json' },
  body: JSON.stringify(value),
});

/**
 * Once parsed, an object or a tag takes far more memory than its bytes, so a reply within the size
 * limit could still exhaust the worker.
 * @param {string} text
 * @param {RegExp} partStart A global pattern for the first character of each part.
 */
export function refuseDense(text, partStart) {
  const starts = new RegExp(partStart);
  let allowed = Math.min(MOST_PARTS, 1000 + text.length / 10);
  while (allowed > 0 && starts.test(text)) allowed -= 1;
  if (allowed <= 0) throw new SourceError('too_large', 'The reply has too many parts.');
}

function parseJson(text) {
  refuseDense(text, /[[{]/g);
  try {
    return JSON.parse(text);
  } catch {
    throw new SourceError('malformed', 'The reply is not JSON.');
  }
}

/** Reads a JSON reply through a valibot schema. A fault is named by its place, never quoted. */
export function readJson(text, schema) {
  const result = v.safeParse(schema, parseJson(text), { abortEarly: true });
  if (result.success) return result.output;
  const place = v.getDotPath(result.issues[0]) ?? 'its top level';
  throw new SourceError('malformed', `The reply breaks the protocol at ${place}.`);
}

/** One JSON call with a deadline of its own. Returns the reply as `schema` reads it. */
export async function postJson(url, { headers, body, schema, timeoutMs }) {
  const request = jsonRequest(url, headers, body);
  return readJson(await withDeadline((signal) => post(request, signal), timeoutMs), schema);
}
