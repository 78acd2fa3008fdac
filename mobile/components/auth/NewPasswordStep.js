import { newPasswordSchema } from '@roomwren/rules/signIn';
import useSubmittingForm from '../../hooks/useSubmittingForm';
import { changePassword } from '../../lib/auth';
import { showToast } from '../../stores/messages';
import PasswordField from './PasswordField';
import StepFrame from './StepFrame';

/** The end of a reset: the code has signed the traveller in, and they choose a password. */
export default function NewPasswordStep({ onDone }) {
  const { form, attempt } = useSubmittingForm({
    schema: newPasswordSchema,
    defaultValues: { password: '' },
    async send({ password }) {
      await changePassword(password);
      showToast('Password changed');
      onDone();
    },
  });
  return (
    <StepFrame
      icon="lock-closed-outline"
      title="Choose a new password"
      reason="You're signed in. Use this one from now on."
      action="Save password"
      form={form}
      attempt={attempt}
    >
      <PasswordField form={form} label="New password" isNew />
    </StepFrame>
  );
}
