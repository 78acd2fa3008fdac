import { hasAnswers } from '@roomwren/rules/profile';
import { useRouter } from 'expo-router';
import { PURPOSE_LOOKS } from '../../constants/purposes';
import { useProfile } from '../../stores/profile';
import { formatBudget, listAmenities } from '../../utils/profile';
import { capitalised } from '../../utils/words';
import BudgetField from '../quiz/BudgetField';
import MustHavesField from '../quiz/MustHavesField';
import PurposeField from '../quiz/PurposeField';
import { List, ListRow, Section } from '../ui';
import AnswerRow from './AnswerRow';

/** The quiz's answers, each open to editing, and the way back into the quiz. */
export default function Preferences() {
  const router = useRouter();
  const profile = useProfile();
  return (
    <Section title="How you travel">
      <List>
        <AnswerRow
          icon="airplane-outline"
          label="Purpose"
          hint={PURPOSE_LOOKS[profile.purpose]?.label ?? 'Not chosen'}
          Answer={PurposeField}
        />
        <AnswerRow
          icon="wallet-outline"
          tone="warm"
          label="Budget a night"
          hint={formatBudget(profile, profile.currency) ?? 'Any price'}
          Answer={BudgetField}
        />
        <AnswerRow
          icon="checkmark-done"
          tone="good"
          label="Must-haves"
          hint={capitalised(listAmenities(profile.amenities)) || 'None'}
          Answer={MustHavesField}
        />
        <ListRow
          icon="sparkles-outline"
          tone="caution"
          label={hasAnswers(profile) ? 'Take the quiz again' : 'Take the quiz'}
          hint="Four quick questions"
          onPress={() => router.push('/quiz')}
        />
      </List>
    </Section>
  );
}
