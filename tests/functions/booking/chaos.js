// Ports for _shared/booking on which any call can go wrong: the real database, the fake gateway's
// ledger, and a seller, all within this process so that faults cost no time.
import { createLedger } from '../../../dev/gateway/ledger.js';
import { advance } from '../../../supabase/functions/_shared/booking/advance.js';
import { sql } from '../../support/stack.js';

export const FAULTS = [
  'fail',
  'lose reply',
  'die before',
  'die after',
  'stall before',
  'stall after',
];

/** The error of a call that was made to fail. Any other is a fault in the product. */
export class Mishap extends Error {}

async function rpc(name, args = {}) {
  const named = Object.keys(args).map((key, at) => `${key} => $${at + 1}`);
  const [{ result }] = await sql(`select public.${name}(${named}) as result`, Object.values(args));
  return result;
}

/** A rate's token says how the seller treats it: `{ refusal?, keepsRoom?, lags? }`, as JSON. */
function createSeller(world) {
  const reply = ({ status, confirmationCode }) => ({ status, confirmationCode });
  return {
    async book({ bookingId, token, total }) {
      const { refusal, ...habits } = JSON.parse(token);
      if (refusal) return { status: 'refused', reason: refusal };
      if (!world.reservations.has(bookingId)) {
        const confirmationCode = `C${world.reservations.size}`;
        world.reservations.set(bookingId, {
          ...habits,
          total,
          status: 'confirmed',
          confirmationCode,
        });
      }
      return { ...reply(world.reservations.get(bookingId)), status: 'confirmed' };
    },
    async verify(bookingId) {
      const made = world.reservations.get(bookingId);
      return !made || (made.lags && world.lookupsLag) ? { status: 'not_found' } : reply(made);
    },
    async cancel(bookingId) {
      const made = world.reservations.get(bookingId);
      if (made.keepsRoom) return { status: 'refused' };
      made.status = 'cancelled';
      return { status: 'cancelled' };
    },
  };
}

export function createWorld() {
  const ledger = createLedger({ sheetsUrl: 'sheets:' });
  const world = {
    ledger,
    reservations: new Map(),
    lookupsLag: true,
    /** Each pair of a call and a fault that has happened, as `call: fault`. */
    suffered: new Set(),
    /** What product code threw inside a step, where it would pass for silence. */
    bugs: [],
  };
  const seller = createSeller(world);

  function portsThrough(through) {
    const wrapped = (owner, methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          (request) => through(`${owner}.${name}`, () => method(request)),
        ]),
      );
    return {
      rpc: (name, args) => through(`sql.${name}`, () => rpc(name, args), args?.booking_id),
      gateway: wrapped('gateway', ledger.gateway),
      createRateSource: () => wrapped('seller', seller),
      verifyCutoffMinutes: 30,
      onSilence: (_booking, error) => error instanceof Mishap || world.bugs.push(error),
    };
  }

  world.soundPorts = portsThrough((_name, call) => call());

  // The worker sleeps past its lease, and another does all that it can meanwhile.
  async function overtake(bookingId) {
    if (!bookingId) return;
    await sql("update bookings set lease_until = '-infinity' where id = $1", [bookingId]);
    await advance(world.soundPorts, bookingId);
  }

  /**
   * Runs one request as a worker whose every call may suffer the fault that `nextFault` names.
   * Resolves to its reply, or to null where the caller got none.
   */
  world.attempt = (nextFault, work) =>
    new Promise((resolve, reject) => {
      const die = () => new Promise(() => resolve(null));
      let inHand;
      const ports = portsThrough(async (name, call, bookingId) => {
        inHand = bookingId ?? inHand;
        const fault = nextFault(name);
        if (fault) world.suffered.add(`${name}: ${fault}`);
        if (fault === 'fail') throw new Mishap();
        if (fault === 'die before') await die();
        if (fault === 'stall before') await overtake(inHand);
        const reply = await call();
        if (fault === 'lose reply') throw new Mishap();
        if (fault === 'die after') await die();
        if (fault === 'stall after') await overtake(inHand);
        return reply;
      });
      work(ports).then(resolve, (error) =>
        error instanceof Mishap ? resolve(null) : reject(error),
      );
    });

  return world;
}
