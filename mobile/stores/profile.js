import { emptyProfile, profileSchema } from '@roomwren/rules/profile';
import * as v from 'valibot';
import { DEVICE } from '../constants/device';
import { createSavedStore } from './savedStore';

/** The traveller's profile, and how far they have come with the quiz. */
export const useProfileStore = createSavedStore('profile', {
  initial: {
    profile: emptyProfile(DEVICE.currency),
    welcomed: false,
    quizStep: null,
    inviteDismissed: false,
  },
  schema: {
    profile: profileSchema,
    welcomed: v.boolean(),
    quizStep: v.nullable(v.picklist([0, 1, 2, 3])),
    inviteDismissed: v.boolean(),
  },
});

/** @returns {import('@roomwren/rules/profile').Profile} */
export const useProfile = () => useProfileStore((state) => state.profile);

/** Saves the traveller's own change to the profile. */
export const changeProfile = (changes) =>
  useProfileStore.setState(({ profile }) => {
    // Later than the profile that it changes, even where another device's clock runs ahead.
    const changedAt = Math.max(Date.now(), new Date(profile.updatedAt ?? 0).getTime() + 1);
    return { profile: { ...profile, ...changes, updatedAt: new Date(changedAt).toISOString() } };
  });

/** Takes a profile as it stands, from the account; with none given, forgets the present one. */
export const replaceProfile = (profile = emptyProfile(DEVICE.currency)) =>
  useProfileStore.setState({ profile });

/** Remembers the quiz's step, so that a restart comes back to it. */
export const goToQuizStep = (quizStep) => useProfileStore.setState({ quizStep });

/** Ends the quiz, finished or skipped. It never comes back by itself. */
export const leaveQuiz = () => useProfileStore.setState({ welcomed: true, quizStep: null });

export const dismissInvitation = () => useProfileStore.setState({ inviteDismissed: true });
