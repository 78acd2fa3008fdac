import { deleteMyAccount } from '../lib/account';
import { endSession, sessionUser } from '../lib/auth';
import { isOnline } from '../lib/network';
import { clearFeedbackDraft } from './feedback';
import { clearLastResults } from './lastResults';
import { leaveQuiz, replaceProfile } from './profile';
import { syncProfile } from './profileSync';
import { forgetSearches } from './recents';
import { useSessionStore } from './session';
import { forgetAccountTrips, syncTrips } from './tripSync';

/** Clears the account's data from the device, which becomes a guest's again. */
export function forgetAccount() {
  if (!useSessionStore.getState().user) return;
  useSessionStore.setState({ user: null, merged: false, syncFailed: false });
  replaceProfile();
  forgetAccountTrips();
  clearFeedbackDraft();
}

/** Brings the profile and the trips up to date, as far as the network allows. */
export async function syncAccount() {
  const [held] = await Promise.allSettled([sessionUser()]);
  if (held.value === null) forgetAccount();
  await Promise.all([syncProfile(), syncTrips()]);
}

/** Makes `user` this device's traveller. What they did as a guest joins their account. */
export function adoptAccount(user) {
  useSessionStore.setState({ user, merged: false });
  leaveQuiz();
  return syncAccount();
}

export async function signOut() {
  if (isOnline()) await syncProfile();
  await endSession();
  forgetAccount();
}

export async function deleteAccount() {
  await deleteMyAccount();
  await endSession();
  forgetAccount();
  forgetSearches();
  clearLastResults();
}
