import { hasAnswers } from '@roomwren/rules/profile';
import { changeFilters, useFilterStore } from '../../stores/filters';
import { useProfile } from '../../stores/profile';
import { FILTER_LABELS } from '../../utils/results';
import { Chip } from '../ui';

/** A chip for each filter that is simply on or off. One that is on always shows, so it can be undone. */
export default function QuickFilters() {
  const filters = useFilterStore((state) => state.filters);
  const profile = useProfile();
  const applies = {
    matches: hasAnswers(profile),
    programmes: profile.loyaltyProgramIds.length > 0,
    refundable: true,
    breakfast: true,
    inApp: true,
  };
  return Object.keys(applies)
    .filter((field) => applies[field] || filters[field])
    .map((field) => (
      <Chip
        key={field}
        label={FILTER_LABELS[field]}
        selected={filters[field]}
        onPress={() => changeFilters({ [field]: !filters[field] })}
      />
    ));
}
