import { isNewer, mergeProfiles } from '@roomwren/rules/profile';
import { fetchProfile, saveProfile } from '../lib/account';
import { changeProfile, replaceProfile, useProfileStore } from './profile';
import { useReferenceStore } from './reference';
import { useSessionStore } from './session';

const SAVE_AFTER_MS = 600;

const localProfile = () => useProfileStore.getState().profile;

function mergeGuestProfile(account) {
  const guest = localProfile();
  replaceProfile(mergeProfiles(guest, account, useReferenceStore.getState().exchangeRates));
  // The union is a change of its own, which the traveller's other devices must take.
  if (guest.updatedAt) changeProfile({});
}

async function exchange(user) {
  // A reply that arrives after signing out belongs to nobody on this device.
  const stillSignedIn = () => useSessionStore.getState().user === user;

  if (!useSessionStore.getState().merged) {
    const account = await fetchProfile();
    if (!stillSignedIn()) return;
    if (account) mergeGuestProfile(account);
    useSessionStore.setState({ merged: true });
  }
  const kept = await saveProfile(localProfile());
  if (stillSignedIn() && isNewer(kept, localProfile())) replaceProfile(kept);
}

/** Brings the device's profile and the account's into step. A failure sets `syncFailed`. */
export async function syncProfile() {
  const { user } = useSessionStore.getState();
  if (!user) return;
  const [outcome] = await Promise.allSettled([exchange(user)]);
  useSessionStore.setState({ syncFailed: outcome.status === 'rejected' });
}

/** Saves the profile to the account shortly after each change. Returns a way to stop. */
export function saveProfileChanges() {
  let timer;
  return useProfileStore.subscribe((state, before) => {
    if (state.profile === before.profile) return;
    clearTimeout(timer);
    timer = setTimeout(syncProfile, SAVE_AFTER_MS);
  });
}
