import { changesToAccept, chargeOf } from '@roomwren/rules/booking';
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { acceptQuote, declineQuote } from '../../stores/checkout';
import { payWords } from '../../utils/bookingWords';
import { formatMoney } from '../../utils/money';
import { cancellationWords, MEAL_WORDS } from '../../utils/offers';
import { offersRoute } from '../../utils/trips';
import { Button, Card, Column, Dialog, Text } from '../ui';

// Each kind of change: its label, and how an offer reads on that point.
const POINTS = {
  price: ['Total', (offer) => formatMoney(offer.total, offer.currency)],
  prepayment: ['To pay now', (offer) => formatMoney(chargeOf(offer), offer.currency)],
  room: ['Room', (offer) => offer.room],
  cancellation: ['Cancellation', cancellationWords],
  meal: ['Meals', (offer) => MEAL_WORDS[offer.meal]],
  points: ['Loyalty', (offer) => (offer.earnsPoints ? 'Earns points' : 'Earns no points')],
};

function headline(seen, quoted) {
  const rise = quoted.currency === seen.currency ? quoted.total - seen.total : 0;
  if (rise > 0) return { title: 'The price has gone up', icon: 'trending-up', tone: 'caution' };
  if (rise < 0) return { title: 'The price has gone down', icon: 'trending-down', tone: 'good' };
  return { title: 'The offer has changed', icon: 'swap-horizontal', tone: 'caution' };
}

/** Sets what the traveller last saw beside what the seller says now, and asks for a yes. */
export default function ChangeDialog({ draft, change, now }) {
  const router = useRouter();
  const [seen, quoted] = [draft.offer, change.quote.offer];
  const points = new Set([
    ...(quoted.total === seen.total ? [] : ['price']),
    ...changesToAccept(seen, quoted),
  ]);
  const leave = () => {
    declineQuote();
    router.dismissTo(offersRoute(draft));
  };

  return (
    <Dialog
      open
      onClose={declineQuote}
      {...headline(seen, quoted)}
      message={`${draft.seller.name} has just updated this offer. You have not been charged.`}
      actions={
        <>
          <Button
            title={change.details ? payWords(quoted, now, 'Accept and pay') : 'Accept and continue'}
            onPress={() => acceptQuote(change)}
          />
          <Button variant="link" title="See other offers" onPress={leave} />
        </>
      }
    >
      <Card gap="md" style={styles.points}>
        {[...points].map((point) => {
          const [label, read] = POINTS[point];
          const [was, is] = [seen, quoted].map((offer) => read(offer, draft.hotel.timeZone));
          return (
            <Column key={point} accessible>
              <Text variant="small" tone="soft">
                {`${label} · was `}
                <Text style={styles.struck}>{was}</Text>
              </Text>
              <Text variant={point === 'price' ? 'title' : 'bodyStrong'}>{is}</Text>
            </Column>
          );
        })}
        {quoted.dueAtHotel > 0 && (
          <Text variant="caption" tone="soft">
            {`${formatMoney(quoted.dueAtHotel, quoted.currency)} of the total is due at the hotel.`}
          </Text>
        )}
      </Card>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  points: { backgroundColor: COLORS.screen },
  struck: { textDecorationLine: 'line-through' },
});
