import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import useOnline from '../../hooks/useOnline';
import { announce } from '../../stores/messages';
import { cancelBooking, refreshTrips } from '../../stores/trips';
import { standingOf } from '../../utils/bookingWords';
import { formatMoney } from '../../utils/money';
import { formatDatesWithYear } from '../../utils/trips';
import { Button, Dialog, Notice } from '../ui';

/** The Cancel button, and the dialog that states the refund before anything is done. */
export default function CancelBooking({ booking }) {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const cancel = useMutation({
    mutationFn: () => cancelBooking(booking.id),
    onSuccess: (result) => announce(standingOf(result).message),
    // The request may have arrived even though its reply did not.
    onError: refreshTrips,
  });
  const close = () => {
    setAsking(false);
    cancel.reset();
  };
  // Once a cancellation is under way this is no longer drawn, so an answer here is a refusal.
  const fault = cancel.data ? standingOf(cancel.data).message : cancel.error?.message;

  return (
    <>
      <Button
        variant="danger"
        title={online ? 'Cancel booking' : 'Go online to cancel'}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <Dialog
        open={asking}
        onClose={close}
        icon="arrow-undo"
        title={`Cancel and get ${formatMoney(booking.amount, booking.currency)} back?`}
        message={`All that you paid returns to your card. You give up your stay at ${booking.hotel.name} on ${formatDatesWithYear(booking.stay)}, and this can't be undone.`}
        actions={
          <>
            <Button
              variant="danger"
              title="Cancel and refund"
              busy={cancel.isPending}
              onPress={() => cancel.mutate()}
            />
            <Button variant="routine" title="Keep my booking" onPress={close} />
          </>
        }
      >
        {fault ? <Notice tone="bad" message={fault} /> : null}
      </Dialog>
    </>
  );
}
