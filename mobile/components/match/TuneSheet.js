import { hasAnswers } from '@roomwren/rules/profile';
import { countMatches } from '@roomwren/rules/tuning';
import { useState } from 'react';
import useAnswersForm from '../../hooks/useAnswersForm';
import useBestChange from '../../hooks/useBestChange';
import { changeProfile, useProfile } from '../../stores/profile';
import { formatCount, plural } from '../../utils/words';
import BudgetField from '../quiz/BudgetField';
import MustHavesField from '../quiz/MustHavesField';
import ProgrammesField from '../quiz/ProgrammesField';
import { Button, Column, Notice, Row, Section, Sheet, Text } from '../ui';

function Answers() {
  const form = useAnswersForm();
  return (
    <>
      <Section title="Budget a night">
        <BudgetField form={form} compact />
      </Section>
      <Section title="Must-haves">
        <MustHavesField form={form} compact />
      </Section>
      <Section title="Programmes">
        <ProgrammesField form={form} />
      </Section>
    </>
  );
}

function Outcome({ rows, onApply, onClose }) {
  const profile = useProfile();
  const change = useBestChange(rows);
  return (
    <>
      {change && (
        <Notice
          icon="sparkles-outline"
          message={change.words}
          action={{ title: 'Apply', onPress: () => onApply(change) }}
        />
      )}
      <Row gap="md">
        <Column fill aria-live="polite">
          <Text variant="heading" testID="match-count">
            {hasAnswers(profile)
              ? plural(countMatches(rows), 'hotel matches', 'hotels match')
              : 'Nothing chosen'}
          </Text>
          <Text variant="caption" tone="soft">
            {`of ${formatCount(rows.length)} in this search`}
          </Text>
        </Column>
        <Column fill>
          <Button title="Done" onPress={onClose} />
        </Column>
      </Row>
    </>
  );
}

/** Changes the profile from Results. The list behind it ranks again at once, with no new search. */
export default function TuneSheet({ open, onClose, rows }) {
  // Counts the changes made from outside the form, each of which starts it afresh.
  const [applied, setApplied] = useState(0);
  const apply = (change) => {
    changeProfile(change.answers);
    setApplied(applied + 1);
  };
  return (
    <Sheet
      tall
      open={open}
      onClose={onClose}
      title="Tune your matches"
      footer={<Outcome rows={rows} onApply={apply} onClose={onClose} />}
    >
      <Answers key={applied} />
    </Sheet>
  );
}
