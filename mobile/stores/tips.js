import { LIMITS } from '@roomwren/rules/limits';
import * as v from 'valibot';
import { createSavedStore } from './savedStore';

const MOST_KEPT = 100;

const tipSchema = v.object({
  hotelId: v.string(),
  kind: v.picklist(['request', 'avoid']),
  roomLabel: v.string(),
});

/** The insider tips that the traveller has added to their request, oldest first. */
const useTipStore = createSavedStore('tips', {
  initial: { accepted: [] },
  schema: { accepted: v.array(tipSchema) },
});

const sameAs = (hotelId, tip) => (other) =>
  other.hotelId === hotelId && other.kind === tip.kind && other.roomLabel === tip.roomLabel;

/** Whether a hotel's tip is part of the traveller's request. */
export const useTipAccepted = (hotelId, tip) =>
  useTipStore(({ accepted }) => accepted.some(sameAs(hotelId, tip)));

/** Adds a hotel's tip to the request or, if it is there, takes it out. */
export const toggleTip = (hotelId, { kind, roomLabel }) =>
  useTipStore.setState(({ accepted }) => {
    const present = accepted.find(sameAs(hotelId, { kind, roomLabel }));
    return {
      accepted: present
        ? accepted.filter((tip) => tip !== present)
        : [...accepted, { hotelId, kind, roomLabel }].slice(-MOST_KEPT),
    };
  });

/** A hotel's accepted tips as a special request, or '' where there are none. */
export function roomRequestFor(hotelId) {
  const tips = useTipStore.getState().accepted.filter((tip) => tip.hotelId === hotelId);
  const rooms = (kind) => tips.filter((tip) => tip.kind === kind).map((tip) => tip.roomLabel);
  const wanted = rooms('request').join(' or ');
  const unwanted = rooms('avoid').join(' and ');
  return [wanted && `If possible, I would like ${wanted}.`, unwanted && `Please avoid ${unwanted}.`]
    .filter(Boolean)
    .join(' ')
    .slice(0, LIMITS.specialRequestChars);
}
