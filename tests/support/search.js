import { ApiError } from '@roomwren/rules/errors';
import { followSearch } from '../../mobile/lib/searchStream.js';
import { call } from './stack.js';

/** The app's `callFunction`, over a test's own client. */
export const callThrough = (client) => async (path, options) => {
  const { status, body } = await call(client, path, options).catch((error) => {
    throw new ApiError(0, 'unreachable', error.message);
  });
  if (status !== 200) throw new ApiError(status, body.error?.code, body.error?.message);
  return body;
};

/**
 * Follows a search to its end with the app's own client, and rejects as that does.
 * @param {object} [options] For `followSearch`; listeners are called as well.
 * @returns What `onStart` got, with every source's `answers`, all their `offers` and the last `progress`.
 */
export async function runSearch(client, request, options = {}) {
  const found = { answers: [] };
  await followSearch({
    call: callThrough(client),
    request,
    ...options,
    onStart(search) {
      Object.assign(found, search);
      options.onStart?.(search);
    },
    onAnswers(answers, progress) {
      found.answers.push(...answers);
      found.progress = progress;
      options.onAnswers?.(answers, progress);
    },
  });
  return { ...found, offers: found.answers.flatMap((answer) => answer.offers) };
}
