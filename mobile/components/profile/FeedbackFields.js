import { MESSAGE_CHARS, messageLength } from '@roomwren/rules/feedback';
import { useStore } from '@tanstack/react-form';
import { formatCount } from '../../utils/words';
import { FormField, Segmented } from '../ui';

const CATEGORIES = [
  { value: 'bug', label: 'Bug', prompt: 'What happened, and what did you expect?' },
  { value: 'idea', label: 'Idea', prompt: 'What would make Roomwren better for you?' },
  { value: 'question', label: 'Question', prompt: 'What would you like to know?' },
];

export default function FeedbackFields({ form }) {
  const { category, message } = useStore(form.store, (state) => state.values);
  return (
    <>
      <Segmented
        label="Category"
        options={CATEGORIES}
        value={category}
        onChange={(chosen) => form.setFieldValue('category', chosen)}
      />
      <FormField
        form={form}
        name="message"
        label="Message"
        counter={`${formatCount(messageLength(message))} / ${formatCount(MESSAGE_CHARS.most)}`}
        placeholder={CATEGORIES.find(({ value }) => value === category).prompt}
        multiline
        rows={7}
      />
      <FormField
        form={form}
        name="replyEmail"
        label="Reply address (optional)"
        hint="Only if you would like an answer."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
