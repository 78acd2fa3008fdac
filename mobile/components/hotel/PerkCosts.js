import { costOfPerk, ratesIn } from '@roomwren/rules/rateTable';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { formatPrice } from '../../utils/money';
import { Card, Icon, ListRow, Row, Text } from '../ui';

const PERKS = {
  refundable: { label: 'Free cancellation', icon: 'shield-checkmark-outline', tone: 'good' },
  direct: { label: 'Booking direct', icon: 'business-outline', tone: 'link' },
  points: { icon: 'ribbon-outline', tone: 'caution' },
};

function Extra({ cost: { extra, approximate, rate }, isOpen }) {
  const amount = `${approximate ? '≈ ' : ''}+${formatPrice(extra, rate.offer.shown.currency)}`;
  return (
    <Row gap="xs" style={styles.extra}>
      <Text variant="smallStrong" tone={extra ? 'text' : 'good'}>
        {extra ? amount : 'No extra'}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={15} tone="soft" />
    </Row>
  );
}

function Perk({ perk, table, rowFor, ...words }) {
  // The rate that was opened stays, even if a cheaper one then arrives.
  const [openedKey, setOpenedKey] = useState(null);
  const opened = ratesIn(table.shown).find(({ key }) => key === openedKey);
  const cost = costOfPerk(table.sorted, perk);
  const offered = cost && {
    hint: `${cost.rate.offer.source.name} · ${cost.sameRoom ? 'same' : 'other'} room`,
    trailing: <Extra cost={cost} isOpen={opened} />,
    'aria-expanded': Boolean(opened),
    onPress: () => setOpenedKey(opened ? null : cost.rate.key),
  };

  return (
    <View testID={`perk-${perk}`}>
      <ListRow {...PERKS[perk]} {...words} hint="No such offer" {...offered} style={styles.row} />
      {opened && (
        <View style={styles.rate}>
          <Text variant="heading">{opened.roomLabel}</Text>
          {rowFor(opened, perk)}
        </View>
      )}
    </View>
  );
}

/**
 * What free cancellation, booking direct and, for a member, earning points each cost over the
 * lowest offer. Each opens to the rate that it means.
 */
export default function PerkCosts({ programme, ...shared }) {
  return (
    <Card flush style={styles.card}>
      <Text variant="smallStrong" tone="soft" level={3} style={styles.title}>
        Cost over the lowest offer
      </Text>
      <Perk perk="refundable" {...shared} />
      <Perk perk="direct" {...shared} />
      {programme && <Perk perk="points" label={`${programme.name} points`} {...shared} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md, paddingBottom: SPACE.sm, backgroundColor: 'transparent' },
  title: { marginBottom: SPACE.xs, paddingHorizontal: SPACE.card },
  row: { minHeight: 50, paddingVertical: SPACE.xs },
  extra: { maxWidth: '42%' },
  rate: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.card },
});
