import { PART_POINTS } from '@roomwren/rules/match';
import BudgetField from './BudgetField';
import MustHavesField from './MustHavesField';
import ProgrammesField from './ProgrammesField';
import PurposeField from './PurposeField';

/** The quiz's steps. Each question ends on a few words in the warm tone. */
export const QUESTIONS = [
  {
    question: ['What takes you\n', 'away from home?'],
    lead: 'Choose what most of your trips are for.',
    note: 'This decides between hotels with the same score.',
    Answer: PurposeField,
  },
  {
    question: ["What's your budget\n", 'a night?'],
    lead: 'For one room, with all taxes and fees.',
    note: `Budget counts for ${PART_POINTS.budget} of a hotel's 100 points.`,
    Answer: BudgetField,
  },
  {
    question: ["What can't you\nstay ", 'without?'],
    lead: 'Hotels that have these rise to the top.',
    note: `Must-haves count for ${PART_POINTS.amenities} of a hotel's 100 points.`,
    Answer: MustHavesField,
  },
  {
    question: ['Where do you\n', 'collect points?'],
    lead: 'Hotels in your programmes get a head start.',
    note: `Loyalty counts for ${PART_POINTS.loyalty} of a hotel's 100 points.`,
    Answer: ProgrammesField,
  },
];
