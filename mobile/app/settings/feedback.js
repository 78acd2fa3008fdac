import { feedbackFormSchema } from '@roomwren/rules/feedback';
import FeedbackFields from '../../components/profile/FeedbackFields';
import { Button, EmptyState, Header, Notice, Screen } from '../../components/ui';
import useGoBack from '../../hooks/useGoBack';
import useSubmittingForm from '../../hooks/useSubmittingForm';
import { feelSuccess } from '../../lib/haptics';
import { keepFeedbackDraft, sendFeedback, useFeedbackStore } from '../../stores/feedback';
import { useUser } from '../../stores/session';

export default function FeedbackScreen() {
  const goBack = useGoBack('/profile');
  const user = useUser();
  const draft = useFeedbackStore((state) => state.draft);
  const { form, attempt } = useSubmittingForm({
    schema: feedbackFormSchema,
    defaultValues: draft ?? { category: 'idea', message: '', replyEmail: user?.email ?? '' },
    onChange: keepFeedbackDraft,
    send: (note) => sendFeedback(note).then(feelSuccess),
  });
  const header = (
    <Header title="Send feedback" subtitle="It goes straight to the team" onBack={goBack} />
  );

  if (attempt.isSuccess) {
    const { replyEmail } = attempt.variables;
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark"
          tone="good"
          title="Thank you"
          message={
            replyEmail
              ? `We have your message. Any reply goes to ${replyEmail}.`
              : 'We have your message.'
          }
        >
          <Button title="Done" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      {attempt.error && (
        <Notice
          tone="bad"
          title="Not sent, but your draft is safe"
          message={attempt.error.message}
        />
      )}
      <Button
        title={attempt.error ? 'Try again' : 'Send'}
        icon="paper-plane-outline"
        busy={attempt.isPending}
        onPress={() => form.handleSubmit()}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <FeedbackFields form={form} />
    </Screen>
  );
}
