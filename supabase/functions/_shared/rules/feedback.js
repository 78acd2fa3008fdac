import * as v from 'valibot';
import { emailSchema } from './email.js';

export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'question'];
export const MESSAGE_CHARS = { least: 10, most: 2000 };

/** A message's length in code points, as Postgres counts it, so that an emoji is not two. */
export const messageLength = (message) => [...message].length;

/** The fields of the feedback form. The message is kept exactly as typed. */
export const feedbackFormSchema = v.object({
  category: v.picklist(FEEDBACK_CATEGORIES, 'Choose bug, idea or question.'),
  message: v.pipe(
    v.string(),
    v.check(
      (message) => messageLength(message.trim()) >= MESSAGE_CHARS.least,
      `Write at least ${MESSAGE_CHARS.least} characters.`,
    ),
    v.check(
      (message) => messageLength(message) <= MESSAGE_CHARS.most,
      `Keep it to ${MESSAGE_CHARS.most.toLocaleString('en')} characters.`,
    ),
  ),
  replyEmail: v.pipe(
    v.nullish(v.string(), ''),
    v.transform((typed) => typed.trim() || null),
    v.nullable(emailSchema),
  ),
});

/** The body of `POST feedback`. The id comes from the device, so that a retry stores once. */
export const feedbackRequestSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  ...feedbackFormSchema.entries,
});
