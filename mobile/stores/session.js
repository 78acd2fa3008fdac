import * as v from 'valibot';
import { createSavedStore } from './savedStore';

/** Who is signed in. It is saved apart from the SDK's tokens, which cannot refresh offline. */
export const useSessionStore = createSavedStore('session', {
  initial: { user: null },
  schema: { user: v.nullable(v.object({ id: v.string(), email: v.string() })) },
});

/** @returns {{ id: string, email: string } | null} Null for a guest. */
export const useUser = () => useSessionStore((state) => state.user);
