import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'roomwren.';

// Read once at launch, so that a store has its saved state from its first render.
const saved = new Map();
const failureListeners = new Set();

const announce = (error) => failureListeners.forEach((listener) => listener(error));

/** Calls `listener` whenever the device refuses a read or a write. Returns a way to stop. */
export function onStorageFailure(listener) {
  failureListeners.add(listener);
  return () => failureListeners.delete(listener);
}

/** Reads everything that the app has saved. An unreadable entry costs only that entry. */
export async function loadSaved() {
  const load = async (key) => saved.set(key, await AsyncStorage.getItem(key).catch(announce));
  const keys = (await AsyncStorage.getAllKeys().catch(announce)) ?? [];
  await Promise.all(keys.filter((key) => key.startsWith(PREFIX)).map(load));
}

/** Text by name. Reads are immediate once {@link loadSaved} has finished. */
export const deviceStorage = {
  getItem: (name) => saved.get(PREFIX + name) ?? null,
  setItem(name, text) {
    saved.set(PREFIX + name, text);
    return AsyncStorage.setItem(PREFIX + name, text).catch(announce);
  },
  removeItem(name) {
    saved.delete(PREFIX + name);
    return AsyncStorage.removeItem(PREFIX + name).catch(announce);
  },
};
