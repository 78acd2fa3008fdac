import { useStore } from '@tanstack/react-form';
import Field from './Field';

/**
 * A Field bound to the value `name` of a TanStack form. Its error shows once the field has been
 * left or the form sent, so that nobody is corrected in the middle of a word.
 */
export default function FormField({ form, name, ...rest }) {
  const wasSent = useStore(form.store, (state) => state.submissionAttempts > 0);
  return (
    <form.Field name={name}>
      {({ state, handleChange, handleBlur }) => (
        <Field
          value={state.value}
          onChangeText={handleChange}
          onBlur={handleBlur}
          error={
            wasSent || (state.meta.isBlurred && state.value)
              ? state.meta.errors[0]?.message
              : undefined
          }
          {...rest}
        />
      )}
    </form.Field>
  );
}
