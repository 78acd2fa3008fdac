import { randomUUID } from 'node:crypto';

/** An e-mail address and a password that no account has yet. */
export const newLogin = () => ({ email: `${randomUUID()}@roomwren.test`, password: randomUUID() });
