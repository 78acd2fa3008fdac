import { shownPrice } from '@roomwren/rules/wire';
import useGuestForm from '../../hooks/useGuestForm';
import useNow from '../../hooks/useNow';
import { useCheckoutStore } from '../../stores/checkout';
import { useProfile } from '../../stores/profile';
import { useReferenceStore } from '../../stores/reference';
import { useTripStore } from '../../stores/trips';
import { formatDates } from '../../utils/dates';
import { isUpcoming, overlap } from '../../utils/trips';
import PriceBreakdown from '../hotel/PriceBreakdown';
import { Card, Notice, Screen, Section } from '../ui';
import ChangeDialog from './ChangeDialog';
import GuestFields from './GuestFields';
import PayFooter from './PayFooter';
import StaySummary from './StaySummary';
import Terms from './Terms';

/** The stay, its price and its terms, and then the guest form. */
export default function CheckoutForm({ header, draft }) {
  const now = useNow();
  const { scrollRef, submit, ...fields } = useGuestForm(draft);
  const { currency } = useProfile();
  const exchangeRates = useReferenceStore((state) => state.exchangeRates);
  const change = useCheckoutStore((state) => state.change);
  const earlier = useTripStore(({ bookings }) =>
    bookings.find((booking) => isUpcoming(booking, now) && overlap(booking, draft)),
  );
  const { offer, stay } = draft;
  const shown = shownPrice(offer.total, offer.dueAtHotel, offer.currency, {
    currency,
    exchangeRates,
  });

  return (
    <Screen
      scrollRef={scrollRef}
      header={header}
      footer={<PayFooter draft={draft} now={now} onPay={submit} />}
    >
      {earlier && (
        <Notice
          tone="caution"
          icon="briefcase-outline"
          title={`You already have a booking here for ${formatDates(earlier.stay)}`}
          message="Paying now makes a second one."
        />
      )}
      <StaySummary trip={draft} />
      <Section title="Price and terms">
        <Card>
          <PriceBreakdown offer={{ ...offer, shown }} stay={stay} />
        </Card>
        <Terms trip={draft} now={now} />
      </Section>
      <GuestFields {...fields} hasTips={draft.tips !== ''} />
      {change && <ChangeDialog draft={draft} change={change} now={now} />}
    </Screen>
  );
}
