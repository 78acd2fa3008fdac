import { FormField, Section } from '../ui';

const NAME = { autoCapitalize: 'words', autoCorrect: false };

/** The guest form's fields, in order. The last two are optional. */
const fieldsFor = ({ programme, hasTips }) =>
  [
    { name: 'guest.firstName', label: 'First name', autoComplete: 'given-name', ...NAME },
    { name: 'guest.lastName', label: 'Last name', autoComplete: 'family-name', ...NAME },
    {
      name: 'guest.email',
      label: 'E-mail',
      autoComplete: 'email',
      inputMode: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
    },
    {
      name: 'guest.phone',
      label: 'Phone',
      hint: 'So that the hotel can reach you.',
      autoComplete: 'tel',
      inputMode: 'tel',
    },
    programme && {
      name: 'memberNumber',
      label: `${programme.name} number (optional)`,
      autoCapitalize: 'characters',
      autoCorrect: false,
    },
    {
      name: 'specialRequest',
      label: 'Special request (optional)',
      placeholder: 'A quiet room, a late arrival, a cot…',
      hint: `${hasTips ? 'Filled in from the tips you chose. ' : ''}Hotels try, but can't promise.`,
      multiline: true,
    },
  ].filter(Boolean);

/** @param {{ inputs: Map<string, object> }} props `inputs` is filled with each input, by name. */
export default function GuestFields({ form, inputs, ...options }) {
  const fields = fieldsFor(options);
  const onToNext = (next) => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => inputs.get(next.name).focus(),
  });
  return (
    <Section title="Lead guest" gap="md">
      {fields.map((field, at) => (
        <FormField
          key={field.name}
          form={form}
          ref={(input) => {
            inputs.set(field.name, input);
          }}
          {...field}
          {...(fields[at + 1] && onToNext(fields[at + 1]))}
        />
      ))}
    </Section>
  );
}
