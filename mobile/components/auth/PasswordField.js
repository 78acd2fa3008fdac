import { PASSWORD_CHARS } from '@roomwren/rules/signIn';
import { useState } from 'react';
import { FormField, IconButton } from '../ui';

/** The form's `password`, with a way to see it. `isNew` lets a password manager suggest one. */
export default function PasswordField({ form, label = 'Password', isNew }) {
  const [visible, setVisible] = useState(false);
  return (
    <FormField
      form={form}
      name="password"
      label={label}
      hint={isNew ? `At least ${PASSWORD_CHARS} characters.` : undefined}
      secureTextEntry={!visible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      onSubmitEditing={() => form.handleSubmit()}
      trailing={
        <IconButton
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          label={visible ? 'Hide what I type' : 'Show what I type'}
          tone="soft"
          onPress={() => setVisible(!visible)}
        />
      }
    />
  );
}
