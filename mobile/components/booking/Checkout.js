import { useEffect } from 'react';
import useTripSync from '../../hooks/useTripSync';
import { closeCardSheet, openCheckout, useCheckoutStore } from '../../stores/checkout';
import { Header, Notice, Screen } from '../ui';
import CardSheet from './CardSheet';
import CheckoutForm from './CheckoutForm';
import { STATUS_BY_PHASE } from './statuses';
import StaySummary from './StaySummary';

export default function Checkout({ draft }) {
  const { phase, payment, deferredTrip } = useCheckoutStore();
  const sync = useTripSync();
  useEffect(() => {
    openCheckout();
    // A browser's Back leaves the screen with the sheet still open.
    return closeCardSheet;
  }, []);

  const header = <Header title="Book your stay" subtitle={`Sold by ${draft.seller.name}`} />;
  const Status = STATUS_BY_PHASE[phase];
  if (Status) {
    return (
      <Screen header={header} aria-live="polite">
        {deferredTrip && (
          <Notice
            tone="caution"
            title="Your earlier booking here comes first"
            message={`If it doesn't go through, we'll move on to “${deferredTrip.offer.room}”.`}
          />
        )}
        <Status draft={draft} payment={payment} sync={sync} />
        <StaySummary trip={draft} />
      </Screen>
    );
  }
  return (
    <>
      <CheckoutForm header={header} draft={draft} />
      {phase === 'card' && <CardSheet url={payment.sheetUrl} onClose={closeCardSheet} />}
    </>
  );
}
