import { hasAnswers } from '@roomwren/rules/profile';
import { chooseSort, useFilterStore } from '../../stores/filters';
import { useProfile } from '../../stores/profile';
import { SORT_LOOKS } from '../../utils/results';
import { List, ListRow, Sheet, Text } from '../ui';

export default function SortSheet({ open, onClose }) {
  const chosen = useFilterStore((state) => state.sort);
  const profile = useProfile();
  const hints = {
    best: hasAnswers(profile)
      ? 'Your budget, must-haves and programmes, and the distance'
      : 'Low price and short distance together',
    price: 'Lowest total first, with all taxes and fees',
    distance: 'Nearest first',
    rating: "Guests' score, then stars",
  };
  const choose = (sort) => {
    chooseSort(sort);
    onClose();
  };

  return (
    <Sheet open={open} title="Sort by" onClose={onClose}>
      <List role="radiogroup" aria-label="Order">
        {Object.entries(SORT_LOOKS).map(([sort, { label, icon }]) => (
          <ListRow
            key={sort}
            role="radio"
            icon={icon}
            label={label}
            hint={hints[sort]}
            selected={sort === chosen}
            onPress={() => choose(sort)}
          />
        ))}
      </List>
      <Text variant="caption" tone="soft" centred>
        No seller or hotel can pay for a place in this list.
      </Text>
    </Sheet>
  );
}
