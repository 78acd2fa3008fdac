import { useState } from 'react';
import useSubmittingForm from '../../hooks/useSubmittingForm';
import { Button, FormField, Row, Segmented } from '../ui';
import { METHODS } from './methods';
import PasswordField from './PasswordField';
import StepFrame from './StepFrame';

const WITH_PASSWORD = [
  { value: 'password', label: 'I have an account' },
  { value: 'create', label: "I'm new here" },
];

/** Asks for the address and, by the method chosen, a password. `onDone` gets the method's outcome. */
export default function EmailStep({ email, reason, onDone }) {
  const [name, setName] = useState('password');
  const [typed, setTyped] = useState({ email, password: '' });
  const method = METHODS[name];
  const takesPassword = WITH_PASSWORD.some(({ value }) => value === name);
  const { form, attempt } = useSubmittingForm({
    schema: method.schema,
    defaultValues: typed,
    send: async (login) => onDone(await method.run(login)),
  });
  const choose = (next) => {
    attempt.reset();
    // Clears the last method's errors, and keeps what was typed.
    setTyped(form.state.values);
    form.reset(form.state.values);
    setName(next);
  };

  return (
    <StepFrame
      icon="key-outline"
      title={method.title}
      reason={method.reason ?? reason}
      action={method.action}
      form={form}
      attempt={attempt}
    >
      {takesPassword && (
        <Segmented label="Account" options={WITH_PASSWORD} value={name} onChange={choose} />
      )}
      <FormField
        form={form}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => form.handleSubmit()}
      />
      {takesPassword && <PasswordField form={form} isNew={name === 'create'} />}
      <Row spread wrap>
        {takesPassword ? (
          <Button
            variant="link"
            icon="mail-outline"
            title="E-mail me a code"
            onPress={() => choose('code')}
          />
        ) : (
          <Button
            variant="link"
            icon="lock-closed-outline"
            title="Use a password"
            onPress={() => choose('password')}
          />
        )}
        {name === 'password' && (
          <Button variant="link" title="Forgot password?" onPress={() => choose('reset')} />
        )}
      </Row>
    </StepFrame>
  );
}
