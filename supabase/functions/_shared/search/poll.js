import { setTimeout as sleep } from 'node:timers/promises';
import { rpc } from '../http/database.js';

const HOLD_MS = 2000;

// The database has seats for a few waiting polls. The rest wait here and look again: soon while
// the traveller has no price, and then seldom enough that one look finds several answers.
const lookAgainMs = (cursor) => (cursor === 0 ? 100 : 500);

/**
 * Returns, as JSON text, the answers that the client lacks. With none yet, it waits up to 2 s.
 * @param {{ searchId: string, after: number }} poll
 */
export async function pollSearch({ searchId, after }) {
  const giveUpAt = Date.now() + HOLD_MS;
  const timeLeft = () => Math.max(0, giveUpAt - Date.now());
  for (;;) {
    const reply = await rpc('poll_search', {
      search_id: searchId,
      held: after,
      wait_ms: timeLeft(),
    });
    if (reply) return reply;
    await sleep(Math.min(lookAgainMs(after), timeLeft()));
  }
}
