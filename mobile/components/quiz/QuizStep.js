import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import useAnswersForm from '../../hooks/useAnswersForm';
import { Button, Column, Icon, IconButton, ProgressBar, Rise, Row, Screen, Text } from '../ui';
import { QUESTIONS } from './questions';

/** One question, with the way back, the way on and the way out. */
export default function QuizStep({ step, onBack, onNext, onSkip }) {
  const form = useAnswersForm(onNext);
  const { question, lead, note, Answer } = QUESTIONS[step];
  const position = `Step ${step + 1} of ${QUESTIONS.length}`;

  const header = (
    <View>
      <Row gap="xs" style={styles.bar}>
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        <Text variant="small" tone="soft" style={styles.position}>
          {position}
        </Text>
        <Button variant="link" title="Skip" onPress={onSkip} />
      </Row>
      <View style={styles.progress}>
        <ProgressBar value={step + 1} max={QUESTIONS.length} label={position} />
      </View>
    </View>
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          title={step === QUESTIONS.length - 1 ? 'Finish' : 'Next'}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <Rise style={styles.content}>
        <Column gap="sm">
          <Text variant="display" level={1}>
            {question[0]}
            <Text tone="warm">{question[1]}</Text>
          </Text>
          <Text tone="soft">{lead}</Text>
        </Column>
        <Answer form={form} />
        <Row>
          <Icon name="sparkles-outline" size={18} tone="caution" />
          <Text variant="small" tone="soft">
            {note}
          </Text>
        </Row>
      </Rise>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.sm, paddingLeft: SPACE.xs, paddingRight: SPACE.sm },
  position: { flex: 1 },
  progress: { paddingHorizontal: SPACE.gutter },
  content: { gap: 20, paddingTop: SPACE.sm },
});
