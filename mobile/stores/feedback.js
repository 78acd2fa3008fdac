import { FEEDBACK_CATEGORIES } from '@roomwren/rules/feedback';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { callFunction } from '../lib/api';
import { createSavedStore } from './savedStore';

/** The message being written. It outlives a failed send, leaving the screen and a restart. */
export const useFeedbackStore = createSavedStore('feedback', {
  initial: { draft: null, id: null },
  schema: {
    draft: v.nullable(
      v.object({
        category: v.picklist(FEEDBACK_CATEGORIES),
        message: v.string(),
        replyEmail: v.string(),
      }),
    ),
    id: v.nullable(v.string()),
  },
});

/** An edit makes a new message: under the old id, one that had arrived unnoticed would hide it. */
export const keepFeedbackDraft = (draft) => useFeedbackStore.setState({ draft, id: null });

export const clearFeedbackDraft = () => keepFeedbackDraft(null);

/** Sends the draft. Sending it again after a failure stores it once. */
export async function sendFeedback(note) {
  const id = useFeedbackStore.getState().id ?? randomUUID();
  useFeedbackStore.setState({ id });
  await callFunction('feedback', { body: { id, ...note } });
  clearFeedbackDraft();
}
