import { isCancellable } from '@roomwren/rules/booking';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import useShare from '../../hooks/useShare';
import { hasUnreleasedHold } from '../../utils/bookingWords';
import { formatDeadline } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatDatesWithYear, roomLabel } from '../../utils/trips';
import { formatParty } from '../../utils/words';
import { Column, Divider, Fact, IconButton, Row, Text } from '../ui';
import BookingCover from './BookingCover';

function cancellationFact({ hotel, offer }, now) {
  if (!offer.cancelUntil) return { label: 'Cancellation', value: 'Non-refundable' };
  const deadline = formatDeadline(offer.cancelUntil, hotel.timeZone);
  const label = isCancellable(offer, now) ? 'Free cancellation to' : 'Non-refundable since';
  return { label, value: deadline.hotel, note: deadline.device };
}

function factsOf(booking, now) {
  const sum = (label, amount) => ({ label, value: formatMoney(amount, booking.currency) });
  const byStatus = {
    pending: [sum('Held on your card', booking.amount)],
    confirmed: [
      sum('Paid', booking.amount),
      sum('Due at the hotel', booking.offer.dueAtHotel),
      cancellationFact(booking, now),
    ],
    cancelled: [sum('Paid', booking.amount), sum('Refund', booking.amount)],
    failed: [hasUnreleasedHold(booking) ? sum('Still to release', booking.amount) : sum('Paid', 0)],
  };
  const stay = { label: 'Stay', value: formatDatesWithYear(booking.stay, { weekdays: true }) };
  return [stay, ...byStatus[booking.status]];
}

function Code({ code }) {
  const { copyText } = useShare();
  return (
    <Row style={styles.code}>
      <Column fill>
        <Text variant="caption" tone="soft">
          Confirmation code
        </Text>
        <Text variant="title" selectable testID="confirmation-code" style={styles.spaced}>
          {code}
        </Text>
      </Column>
      <IconButton
        icon="copy-outline"
        tone="link"
        label="Copy the code"
        onPress={() => copyText(code, 'Code copied')}
      />
    </Row>
  );
}

/** A booking as it is shown at the desk. */
export default function Ticket({ booking, now }) {
  return (
    <BookingCover booking={booking}>
      <Column>
        <Text variant="heading" level={2}>
          {booking.hotel.name}
        </Text>
        <Text variant="caption" tone="soft">
          {`${roomLabel(booking.offer)} · ${formatParty(booking.stay)}`}
        </Text>
      </Column>
      {booking.confirmationCode && <Code code={booking.confirmationCode} />}
      <Column style={styles.facts}>
        {factsOf(booking, now).map((fact) => (
          <Fragment key={fact.label}>
            <Divider />
            <Fact {...fact} />
          </Fragment>
        ))}
      </Column>
    </BookingCover>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.card,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.edge,
  },
  spaced: { letterSpacing: 1.5 },
  facts: { gap: 6, marginBottom: -SPACE.xs },
});
