import { isCancellable } from '@roomwren/rules/booking';
import { formatDeadline } from '../../utils/dates';
import { Notice } from '../ui';

/** An offer's cancellation terms as they stand at the instant `now`. */
export default function Terms({ trip: { hotel, offer }, now }) {
  if (!isCancellable(offer, now)) {
    return (
      <Notice
        tone="caution"
        icon="lock-closed"
        title="Non-refundable"
        message="You get nothing back if your plans change."
      />
    );
  }
  const deadline = formatDeadline(offer.cancelUntil, hotel.timeZone);
  return (
    <Notice
      tone="good"
      icon="shield-checkmark"
      title="Free cancellation"
      message={`Until ${deadline.hotel}${deadline.device ? `\n(${deadline.device})` : ''}`}
    />
  );
}
