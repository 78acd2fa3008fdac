import * as v from 'valibot';
import { ApiError } from '../rules/errors.js';
import { LIMITS } from '../rules/limits.js';

/**
 * Reads a request's or a response's body, and stops as soon as it is too long.
 * @param {Request | Response} message
 * @param {number} maxBytes
 * @returns {Promise<string | null>} Null where the body holds more than `maxBytes`.
 */
export async function readTextUpTo(message, maxBytes) {
  const chunks = [];
  let size = 0;
  for await (const chunk of message.body ?? []) {
    size += chunk.byteLength;
    if (size > maxBytes) return null;
    chunks.push(chunk);
  }
  return new Blob(chunks).text();
}

const invalid = (message) => new ApiError(400, 'invalid_request', message);

// Postgres can store neither a NUL nor half of a surrogate pair.
function refuseUnstorable(_key, value) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw invalid('The text holds a character that cannot be stored.');
  }
  return value;
}

function parseJson(text) {
  try {
    return JSON.parse(text, refuseUnstorable);
  } catch (error) {
    throw error instanceof ApiError ? error : invalid('The request body must be JSON.');
  }
}

/** Returns `input` as `schema` reads it, or refuses the request with the first fault. */
export function validate(schema, input) {
  // An empty default marks the faults for which the schema has no words of its own.
  const result = v.safeParse(schema, input, { abortEarly: true, message: '' });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const fault = issue.input === undefined ? 'is missing' : 'is not valid';
  throw invalid(issue.message || `${v.getDotPath(issue) ?? 'The request'} ${fault}.`);
}

/** Reads a request's JSON body through a valibot schema. */
export async function readBody(request, schema) {
  const text = await readTextUpTo(request, LIMITS.requestBytes);
  if (text === null) {
    const limit = `${LIMITS.requestBytes / 1024} KB`;
    throw new ApiError(413, 'body_too_large', `A request can be at most ${limit}.`);
  }
  return validate(schema, parseJson(text));
}
