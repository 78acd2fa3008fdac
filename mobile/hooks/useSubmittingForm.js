import { useMutation } from '@tanstack/react-query';
import useSchemaForm from './useSchemaForm';

/**
 * A schema form whose clean values go to `send`, one submission at a time.
 * @returns {{ form: object, attempt: import('@tanstack/react-query').UseMutationResult }}
 */
export default function useSubmittingForm({ send, ...options }) {
  const attempt = useMutation({ mutationFn: (values) => send(values) });
  const form = useSchemaForm({
    ...options,
    onSubmit: (values) => attempt.isPending || attempt.mutate(values),
  });
  return { form, attempt };
}
