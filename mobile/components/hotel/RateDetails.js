import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import { formatDeadline } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { Column, Icon, Row, Text } from '../ui';
import PriceBreakdown from './PriceBreakdown';

const Note = ({ icon, tone = 'soft', children }) => (
  <Row top>
    <Icon name={icon} size={15} tone={tone} />
    <Text variant="caption" tone={tone}>
      {children}
    </Text>
  </Row>
);

function deadlineWords({ cancelUntil }, timeZone) {
  if (!cancelUntil) return 'Nothing is refunded if you cancel.';
  const { hotel, device } = formatDeadline(cancelUntil, timeZone);
  return `Cancel free before ${hotel}${device ? ` (${device})` : ''}.`;
}

/** What an opened rate shows: its seller's wording, its price in parts, and its terms in full. */
export default function RateDetails({ rate: { offer, saving }, stay, timeZone, standing }) {
  const seller = offer.source.name;
  return (
    <Column gap="sm" testID="rate-details" style={styles.panel}>
      <Text variant="small" tone="soft">
        {`${seller} calls it `}
        <Text variant="smallStrong" tone="text">{`“${offer.room}”`}</Text>
      </Text>
      <PriceBreakdown offer={offer} stay={stay} />
      {standing === 'unconfirmed' && (
        <Note icon="alert-circle-outline" tone="caution">
          {`${seller} didn't confirm this price just now, so it can't be booked.`}
        </Note>
      )}
      {saving && (
        <Note icon="pricetag-outline" tone="good">
          {`${formatMoney(saving.amount, offer.currency)} less than ${saving.seller} for the same room and terms.`}
        </Note>
      )}
      <Note icon="time-outline">{deadlineWords(offer, timeZone)}</Note>
      {offer.bookableInApp ? (
        <Note icon="lock-closed-outline">You book and pay here in Roomwren.</Note>
      ) : (
        <Note icon="open-outline">{`You book and pay on ${seller}'s own site.`}</Note>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginBottom: SPACE.card,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.screen,
  },
});
