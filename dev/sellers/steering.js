import { chance } from './chance.js';

/**
 * How to make a seller misbehave. Where several rules match a call they add up, and the later wins.
 * @typedef {object} Rule
 * @property {string} sellerId
 * @property {string} [checkIn] Only for stays that begin on this day.
 * @property {'search' | 'recheck' | 'book' | 'verify' | 'cancel'} [call] Only for this call.
 * @property {'list' | 'full'} [depth] Only for searches at this depth.
 * @property {number} [times] Only for so many calls. Each batch of a search is a call.
 * @property {keyof typeof MODES} [mode]
 * @property {number} [delayMs] In place of the seller's own delay.
 * @property {number} [priceFactor] Multiplies every amount.
 * @property {object[]} [offers] Exactly these, each with `total` and perhaps `dueAtHotel`, or with
 *   any of the protocol's fields. One without `hotelId` (ours) is offered at every hotel.
 * @property {{ seed: number, rate: number, modes?: string[] }} [faults] Gives this share of calls
 *   one of `modes`, by default those that fail at once.
 */

export const MODES = {
  fail: 'Answers with HTTP 503',
  hang: 'Never answers',
  hold: 'Answers when released',
  rubbish: 'Sends rubbish',
  drip: 'Drips bytes for ever',
  huge: 'Sends 6 MB',
  bomb: 'Sends a gzip bomb',
  redirect: 'Redirects',
  drop: 'Hangs up before acting',
  drop_reply: 'Acts, then hangs up',
  sold_out: 'Has no rooms',
  worse_terms: 'Withdraws refunds and meals',
  other_hotels: 'Prices other hotels',
  unsafe_link: 'Gives unsafe links',
  refuse: 'Refuses to book or cancel',
  lag: 'Cannot find its bookings',
};

const QUICK_FAULTS = ['fail', 'rubbish', 'drop', 'drop_reply', 'lag'];

/** Whether `item` is within `scope`, which may name a seller, a check-in day, a call and a depth. */
export const isWithin = (scope, item) =>
  ['sellerId', 'checkIn', 'call', 'depth'].every((key) => !scope[key] || scope[key] === item[key]);

function randomFault({ seed, rate, modes = QUICK_FAULTS }, turn) {
  if (chance(seed, turn) >= rate) return {};
  return { mode: modes[Math.floor(chance(seed, turn, 1) * modes.length)] };
}

export function createSteering() {
  let rules = [];
  const held = new Set();

  /** Lets the held calls within `scope` answer, and holds no more of them. */
  function release(scope) {
    for (const rule of rules) if (rule.mode === 'hold' && isWithin(scope, rule)) delete rule.mode;
    for (const waiter of held) {
      if (isWithin(scope, waiter.call) && held.delete(waiter)) waiter.resume();
    }
  }

  return {
    release,
    rules: () => rules,
    hold: (call) => new Promise((resume) => held.add({ call, resume })),

    /** @param {Rule} rule */
    add: (rule) => rules.push({ ...rule, used: 0 }),

    clear(scope) {
      release(scope);
      rules = rules.filter((rule) => !isWithin(scope, rule));
    },

    /** The sum of the rules for a call that has just arrived. It uses up one turn of each. */
    take(call) {
      const sum = {};
      for (const rule of rules) {
        if (!isWithin(rule, call) || rule.used >= rule.times) continue;
        rule.used += 1;
        Object.assign(sum, rule, rule.faults && randomFault(rule.faults, rule.used));
      }
      return sum;
    },
  };
}
