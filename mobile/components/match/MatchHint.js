import { hasAnswers } from '@roomwren/rules/profile';
import { countMatches } from '@roomwren/rules/tuning';
import useBestChange from '../../hooks/useBestChange';
import { useProfile } from '../../stores/profile';
import { plural } from '../../utils/words';
import { Notice } from '../ui';
import QuizInvitation from './QuizInvitation';

/** Above the results: the invitation to the quiz, the change that would help most, or nothing. */
export default function MatchHint({ rows, onTune, style }) {
  const profile = useProfile();
  const change = useBestChange(rows);
  if (!hasAnswers(profile)) return <QuizInvitation style={style} />;
  if (!change) return null;

  const matches = countMatches(rows);
  return (
    <Notice
      icon="sparkles-outline"
      title={
        matches
          ? `Only ${plural(matches, 'hotel matches', 'hotels match')} you`
          : 'No hotel matches you yet'
      }
      message={change.words}
      action={{ title: 'Tune', 'aria-label': 'Tune your matches', onPress: onTune }}
      style={style}
    />
  );
}
