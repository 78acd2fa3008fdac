import { bestChange } from '@roomwren/rules/tuning';
import { useProfile } from '../stores/profile';
import { useReferenceStore } from '../stores/reference';
import { describeChange } from '../utils/match';

/**
 * When few of `rows` match, the one change to the profile that would help most.
 * @returns {{ words: string, answers: object } | null}
 */
export default function useBestChange(rows) {
  const profile = useProfile();
  const programmes = useReferenceStore((state) => state.programmes);
  const change = bestChange(rows, profile, programmes);
  return change && { words: describeChange(change, profile.currency), answers: change.answers };
}
