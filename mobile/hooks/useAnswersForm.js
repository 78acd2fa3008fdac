import { answersSchema } from '@roomwren/rules/profile';
import * as v from 'valibot';
import { changeProfile, useProfile } from '../stores/profile';
import { budgetAsTyped } from '../utils/profile';
import useSchemaForm from './useSchemaForm';

/** The form behind the quiz, the tuning sheet and Profile. Each answer is saved as it changes. */
export default function useAnswersForm(onSubmit) {
  const profile = useProfile();
  const { purpose, amenities, loyaltyProgramIds, currency } = profile;
  const schema = answersSchema(currency);

  return useSchemaForm({
    schema,
    defaultValues: {
      purpose,
      amenities,
      loyaltyProgramIds,
      budget: budgetAsTyped(profile, currency),
    },
    onSubmit,
    onChange({ budget, ...choices }) {
      // A half-typed budget leaves the last good one in place.
      const read = v.safeParse(schema.entries.budget, budget);
      changeProfile({ ...choices, ...(read.success && read.output) });
    },
  });
}
