import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage, loadSaved } from '../lib/storage';

const stores = [];

/**
 * A zustand store that survives a restart. Only the fields in `schema` are saved, and a saved
 * field that no longer fits it falls back to its initial value, so damage never stops the app.
 * @template State
 * @param {string} name
 * @param {object} options
 * @param {State} options.initial
 * @param {Record<string, import('valibot').GenericSchema>} options.schema By field.
 * @param {number} [options.version] Raised, with `migrate`, when the saved shape changes.
 * @param {(saved: object, version: number) => object} [options.migrate]
 */
export function createSavedStore(name, { initial, schema, version = 1, migrate }) {
  const pick = (state, keep) =>
    Object.fromEntries(
      Object.keys(schema)
        .filter(keep)
        .map((field) => [field, state[field]]),
    );

  const store = create(
    persist(() => initial, {
      name,
      version,
      migrate,
      storage: createJSONStorage(() => deviceStorage),
      partialize: (state) => pick(state, () => true),
      merge: (saved, current) => ({
        ...current,
        ...pick(saved, (field) => saved && v.is(schema[field], saved[field])),
      }),
    }),
  );
  stores.push(store);
  return store;
}

/** Fills the stores from the device. Nothing may write to one before this has finished. */
export async function restoreStores() {
  await loadSaved();
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
}
