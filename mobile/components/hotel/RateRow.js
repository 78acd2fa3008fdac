import { nightlyOf } from '@roomwren/rules/offers';
import { StyleSheet, View } from 'react-native';
import { SPACE, TWO_COLUMN_MIN_WIDTH } from '../../constants/theme';
import useScaledWidth from '../../hooks/useScaledWidth';
import { formatTotal, priceOf } from '../../utils/money';
import { cancellationWords, dueWords, formatShare, MEAL_WORDS } from '../../utils/offers';
import { Button, Column, Icon, Row, Tag, Text, Touchable } from '../ui';
import RateDetails from './RateDetails';

// An expired offer can still be booked, because its price is checked again before payment.
const STANDINGS = {
  live: {},
  waiting: { busy: true },
  expired: { warning: 'Expired' },
  offline: { disabled: true },
  unconfirmed: { disabled: true, warning: 'No answer' },
  gone: { disabled: true, warning: 'Sold out' },
};

/** @typedef {keyof typeof STANDINGS} Standing */

function Terms({ offer, timeZone }) {
  const points = offer.earnsPoints ? ' · Earns points' : '';
  const notes = [MEAL_WORDS[offer.meal] + points, dueWords(offer)];
  return (
    <Column style={styles.terms}>
      <Row wrap style={styles.seller}>
        <Text variant="bodyStrong">{offer.source.name}</Text>
        {offer.bookableInApp ? (
          <Tag label="In-app" />
        ) : (
          <Tag label="On site" icon="open-outline" tone="soft" />
        )}
      </Row>
      <Text variant="caption" tone={offer.refundable ? 'good' : 'soft'}>
        {cancellationWords(offer, timeZone)}
      </Text>
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="caption" tone="soft">
          {note}
        </Text>
      ))}
    </Column>
  );
}

/**
 * One seller's offer. It opens to its price breakdown and the seller's own wording.
 * @param {{ rate: import('@roomwren/rules/rateTable').Rate, standing: Standing }} props
 */
export default function RateRow({
  rate,
  stay,
  timeZone,
  standing,
  isLowest,
  isOpen,
  onToggle,
  onBook,
}) {
  const isSingleColumn = useScaledWidth() < TWO_COLUMN_MIN_WIDTH;
  const { offer, roomLabel } = rate;
  const { warning, busy, disabled } = STANDINGS[standing];
  const total = formatTotal(offer);
  const nightly = formatShare(nightlyOf(priceOf(offer).total, stay), offer);
  const where = offer.bookableInApp ? '' : ", on the seller's site";

  return (
    <View testID="rate">
      <Row wrap={isSingleColumn}>
        <Touchable
          aria-expanded={isOpen}
          onPress={onToggle}
          style={[styles.summary, isSingleColumn && styles.fullWidthSummary]}
        >
          <Terms offer={offer} timeZone={timeZone} />
          <Column style={styles.price}>
            <Text variant="heading">{total}</Text>
            <Text
              variant="caption"
              tone="soft"
            >{`${nightly} ${stay.rooms > 1 ? 'a room-night' : 'a night'}`}</Text>
            {warning && (
              <Text variant="captionStrong" tone="caution">
                {warning}
              </Text>
            )}
            <Row gap="xs">
              <Text variant="caption" tone="link">
                Details
              </Text>
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={12} tone="link" />
            </Row>
          </Column>
        </Touchable>
        <Button
          compact
          title={busy ? '' : 'Book'}
          variant={isLowest ? 'main' : 'outline'}
          aria-label={`Book ${roomLabel} with ${offer.source.name}, ${total} in total${where}`}
          busy={busy}
          disabled={disabled || busy}
          onPress={onBook}
          style={[styles.book, isSingleColumn && styles.fullWidthBook]}
        />
      </Row>
      {isOpen && <RateDetails rate={rate} stay={stay} timeZone={timeZone} standing={standing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Where both won't fit, as with rupiah or large text, the price drops under the terms.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  terms: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  seller: { gap: 6, marginBottom: 2 },
  price: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
  book: { minWidth: 60, gap: 0 },
  fullWidthSummary: { minWidth: '100%', paddingBottom: 0 },
  fullWidthBook: { flexGrow: 1, marginBottom: SPACE.md },
});
