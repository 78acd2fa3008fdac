import { costOfPerk, ratesIn } from '@roomwren/rules/rateTable';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatPrice } from '../../utils/money';
import { Card, Column, Row, Text } from '../ui';

function extraWords({ extra, approximate, rate }) {
  if (extra === 0) return 'No extra';
  return `${approximate ? '≈' : ''}+${formatPrice(extra, rate.offer.shown.currency)}`;
}

function Tile({ label, cost, isOpen, onPress }) {
  return (
    <Card
      testID="perk"
      selected={isOpen}
      {...(cost ? { onPress, 'aria-expanded': isOpen } : { accessible: true })}
      style={styles.tile}
    >
      <Text variant="captionStrong" tone="link">
        {label}
      </Text>
      <Text variant="heading" tone={cost?.extra === 0 ? 'good' : 'text'}>
        {cost ? extraWords(cost) : '–'}
      </Text>
      <Text variant="caption" tone="soft" numberOfLines={1}>
        {cost?.sameRoom ? 'over the lowest' : (cost?.rate.roomLabel ?? 'No offer')}
      </Text>
    </Card>
  );
}

/**
 * What free cancellation, booking direct and, for a member, earning points each cost over the
 * lowest offer. Each opens to the rate that it means.
 */
export default function PerkCosts({ table, programme, rowFor }) {
  const [chosen, setChosen] = useState(null);
  const labels = {
    refundable: 'Free cancellation',
    direct: 'Book direct',
    ...(programme && { points: `Earn ${programme.name} points` }),
  };
  const rate = ratesIn(table.shown).find(({ key }) => key === chosen?.key);

  return (
    <Column gap="sm">
      <Row wrap style={styles.tiles}>
        {Object.entries(labels).map(([perk, label]) => {
          const cost = costOfPerk(table.sorted, perk);
          const isOpen = Boolean(rate) && chosen.perk === perk;
          const toggle = () => setChosen(isOpen ? null : { perk, key: cost.rate.key });
          return <Tile key={perk} label={label} cost={cost} isOpen={isOpen} onPress={toggle} />;
        })}
      </Row>
      {rate && (
        <Card testID="perk-rate" style={styles.rate}>
          <Text variant="heading" level={3}>
            {rate.roomLabel}
          </Text>
          {rowFor(rate, chosen.perk)}
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: 10 },
  rate: { paddingBottom: 0 },
});
