import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Button, Column, Header, IconTile, Notice, Rise, Screen, Text } from '../ui';

/**
 * What the steps of signing in share: a heading, why it is asked, a failure, and one action.
 * @param {object} props
 * @param {import('@tanstack/react-query').UseMutationResult} props.attempt
 */
export default function StepFrame({
  icon,
  title,
  reason,
  action,
  form,
  attempt,
  onBack,
  children,
}) {
  const footer = (
    <>
      {attempt.error && <Notice tone="bad" message={attempt.error.message} />}
      <Button
        title={attempt.error?.code === 'unreachable' ? 'Try again' : action}
        busy={attempt.isPending}
        onPress={() => form.handleSubmit()}
      />
    </>
  );
  return (
    <Screen header={<Header title="Your account" onBack={onBack} />} footer={footer}>
      <Rise style={styles.content}>
        <Column gap="sm">
          <IconTile icon={icon} tone="warm" size={52} />
          <Text variant="display" level={2}>
            {title}
          </Text>
          <Text tone="soft">{reason}</Text>
        </Column>
        {children}
      </Rise>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.lg, paddingTop: SPACE.sm } });
