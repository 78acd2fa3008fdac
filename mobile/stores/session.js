import * as v from 'valibot';
import { createSavedStore } from './savedStore';

/**
 * Who is signed in, and whether the guest's profile has joined their account yet. This is saved
 * apart from the SDK's tokens, which cannot refresh offline.
 */
export const useSessionStore = createSavedStore('session', {
  initial: { user: null, merged: false, syncFailed: false },
  schema: {
    user: v.nullable(v.object({ id: v.string(), email: v.string() })),
    merged: v.boolean(),
  },
});

/** @returns {{ id: string, email: string } | null} Null for a guest. */
export const useUser = () => useSessionStore((state) => state.user);
