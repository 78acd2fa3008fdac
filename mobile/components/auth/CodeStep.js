import { codeSchema } from '@roomwren/rules/signIn';
import { useMutation } from '@tanstack/react-query';
import useSubmittingForm from '../../hooks/useSubmittingForm';
import { sendCode, verifyCode } from '../../lib/auth';
import { showToast } from '../../stores/messages';
import { Button, FormField, Row } from '../ui';
import StepFrame from './StepFrame';

/** Takes the code that was mailed for `challenge`. `onDone` gets the signed-in user. */
export default function CodeStep({ challenge, onDone, onBack }) {
  const { form, attempt } = useSubmittingForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    send: async ({ code }) => onDone(await verifyCode(challenge, code)),
  });
  const resend = useMutation({
    mutationFn: () => sendCode(challenge),
    onSuccess: () => showToast('A new code is on its way'),
    onError: (error) => showToast(error.message, 'bad'),
  });

  return (
    <StepFrame
      icon="mail-unread-outline"
      title="Check your e-mail"
      reason={`We sent a code to ${challenge.email}.`}
      action="Continue"
      form={form}
      attempt={attempt}
      onBack={onBack}
    >
      <FormField
        form={form}
        name="code"
        label="Code"
        hint="Nothing after a minute? Look in your spam folder."
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <Row spread wrap>
        <Button
          variant="link"
          icon="refresh"
          title="Send a new code"
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="link" title="Change the address" onPress={onBack} />
      </Row>
    </StepFrame>
  );
}
