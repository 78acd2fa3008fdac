import { costOfPerk, ratesIn } from '@roomwren/rules/rateTable';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACE } from '../../constants/theme';
import { formatMarkedPrice } from '../../utils/money';
import { Card, Column, Icon, IconTile, Row, Text, Touchable } from '../ui';

const LOOKS = {
  refundable: { icon: 'shield-checkmark-outline', tone: 'good' },
  direct: { icon: 'business-outline', tone: 'link' },
  points: { icon: 'ribbon-outline', tone: 'caution' },
};

function extraWords({ extra, approximate, rate }) {
  if (extra === 0) return 'No extra';
  const { currency } = rate.offer.shown;
  return `${formatMarkedPrice(extra, { currency, approximate })} more`;
}

function Perk({ perk, label, table, rowFor }) {
  // The rate that was opened stays, even if a cheaper one then arrives.
  const [openedKey, setOpenedKey] = useState(null);
  const opened = ratesIn(table.shown).find(({ key }) => key === openedKey);
  const cost = costOfPerk(table.sorted, perk);
  const room = cost?.sameRoom ? 'same room' : 'another room';

  return (
    <View testID={`perk-${perk}`}>
      <Touchable
        aria-expanded={Boolean(opened)}
        disabled={!cost && !opened}
        onPress={() => setOpenedKey(opened ? null : cost.rate.key)}
      >
        <Row gap="md" style={styles.row}>
          <IconTile {...LOOKS[perk]} />
          <View style={styles.words}>
            <Column style={styles.name}>
              <Text variant="smallStrong">{label}</Text>
              <Text variant="caption" tone="soft" numberOfLines={1}>
                {cost ? `${cost.rate.offer.source.name} · ${room}` : 'Not on offer'}
              </Text>
            </Column>
            {cost && (
              <Text variant="smallStrong" tone={cost.extra ? 'text' : 'good'}>
                {extraWords(cost)}
              </Text>
            )}
          </View>
          {cost && <Icon name={opened ? 'chevron-up' : 'chevron-down'} size={15} tone="soft" />}
        </Row>
      </Touchable>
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
  // With this filter the lowest listed offer is refundable, so the row would always say "No extra".
  const isRefundableOnly = shared.table.terms.refundable;
  return (
    <Card style={styles.card}>
      <Text variant="smallStrong" tone="soft" level={3}>
        Compared with the lowest offer
      </Text>
      {!isRefundableOnly && <Perk perk="refundable" label="Free cancellation" {...shared} />}
      <Perk perk="direct" label="Booking direct" {...shared} />
      {programme && <Perk perk="points" label={`${programme.name} points`} {...shared} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.sm, backgroundColor: COLORS.screen },
  row: { paddingVertical: 6 },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  rate: { paddingTop: SPACE.sm },
});
