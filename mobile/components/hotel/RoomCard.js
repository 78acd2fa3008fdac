import { compareOffers } from '@roomwren/rules/offers';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH } from '../../constants/theme';
import { formatTotal } from '../../utils/money';
import { plural } from '../../utils/words';
import { Button, Card, Divider, Row, Tag, Text } from '../ui';

/** "7 offers · €486 to €561". Prices that cannot be converted are no part of the range. */
function summaryOf(rates) {
  const offers = rates.filter(({ gone }) => !gone).map(({ offer }) => offer);
  const priced = offers.filter(({ shown }) => shown).sort(compareOffers);
  const ends = priced.length > 1 ? [priced[0], priced.at(-1)].map(formatTotal) : [];
  const range = [...new Set(ends)].join(' to ');
  return [plural(offers.length, 'offer'), range].filter(Boolean).join(' · ');
}

/** One room category with its first rates, and the rest a tap away. */
export default function RoomCard({
  room: { label, rates },
  hasLowest,
  isAsking,
  leastShown,
  rowFor,
}) {
  // A count, so that rates which arrive later wait for another tap and push nothing down.
  const [asked, setAsked] = useState(0);
  const shown = rates.slice(0, Math.max(leastShown, asked));
  const hidden = rates.length - shown.length;
  const more = hidden > 0 ? plural(hidden, 'more offer') : 'Fewer offers';

  return (
    <Card flush testID="room" style={styles.card}>
      <Text variant="heading" level={3}>
        {label}
      </Text>
      <Row spread top style={styles.summary}>
        <Text variant="caption" tone="soft">
          {summaryOf(rates)}
        </Text>
        {hasLowest && <Tag label="Lowest here" tone="good" style={styles.tag} />}
      </Row>
      {shown.map((rate) => (
        <Fragment key={rate.key}>
          <Divider />
          {rowFor(rate)}
        </Fragment>
      ))}
      <Divider />
      {/* Always there, so that a late offer moves nothing below it. */}
      <View style={styles.foot}>
        {rates.length > leastShown ? (
          <Button
            variant="link"
            title={more}
            aria-label={`${more} for ${label}`}
            onPress={() => setAsked(hidden > 0 ? rates.length : 0)}
          />
        ) : (
          <Text variant="caption" tone="soft" centred>
            {isAsking ? 'Looking for more offers' : 'No other offers for this room'}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md, paddingHorizontal: SPACE.card },
  summary: { marginTop: 2, marginBottom: SPACE.md },
  tag: { flexShrink: 0, marginVertical: -3 },
  foot: { minHeight: TOUCH, justifyContent: 'center' },
});
