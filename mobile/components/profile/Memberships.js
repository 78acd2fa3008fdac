import { useProfile } from '../../stores/profile';
import { useReferenceStore } from '../../stores/reference';
import ProgrammesField from '../quiz/ProgrammesField';
import { List, Section } from '../ui';
import AnswerRow from './AnswerRow';
import MembershipRow from './MembershipRow';

export default function Memberships() {
  const { loyaltyProgramIds } = useProfile();
  const programmes = useReferenceStore((state) => state.programmes);
  return (
    <Section title="Loyalty programmes">
      <List>
        {programmes
          .filter(({ id }) => loyaltyProgramIds.includes(id))
          .map((programme) => (
            <MembershipRow key={programme.id} programme={programme} />
          ))}
        <AnswerRow
          tall
          icon="add"
          label={loyaltyProgramIds.length > 0 ? 'Add or remove programmes' : 'Add a programme'}
          title="Your programmes"
          Answer={ProgrammesField}
        />
      </List>
    </Section>
  );
}
