import { isCancellable } from '@roomwren/rules/booking';
import { formatDeadline } from '../../utils/dates';
import { MEAL_WORDS } from '../../utils/offers';
import { List, ListRow } from '../ui';

function cancellationRow({ hotel, offer }, now) {
  if (!isCancellable(offer, now)) {
    const hint = 'You get nothing back if your plans change.';
    return { icon: 'lock-closed', tone: 'caution', label: 'Non-refundable', hint };
  }
  const deadline = formatDeadline(offer.cancelUntil, hotel.timeZone);
  const hint = `Until ${deadline.hotel}${deadline.device ? ` (${deadline.device})` : ''}`;
  return { icon: 'shield-checkmark', tone: 'good', label: 'Free cancellation', hint };
}

/** An offer's terms as they stand at the instant `now`. */
export default function Terms({ trip, now }) {
  return (
    <List>
      <ListRow {...cancellationRow(trip, now)} />
      <ListRow icon="cafe" label={MEAL_WORDS[trip.offer.meal]} />
      {trip.offer.earnsPoints && <ListRow icon="ribbon" tone="warm" label="Earns points" />}
    </List>
  );
}
