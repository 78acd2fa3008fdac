import { nightsOf } from '@roomwren/rules/stay';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { formatMoney } from '../../utils/money';
import { currencyWords } from '../../utils/offers';
import { plural } from '../../utils/words';
import { Column, Divider, Fact, Text } from '../ui';

/**
 * What an offer's total is made of, exactly, in the currency that is really charged.
 * @param {{ offer: import('@roomwren/rules/offers').Offer, stay: import('@roomwren/rules/stay').Stay }} props
 */
export default function PriceBreakdown({ offer, stay }) {
  const { total, taxes, fees, dueAtHotel, currency } = offer;
  const parts = [
    {
      label: `${plural(stay.rooms, 'room')} × ${plural(nightsOf(stay), 'night')}`,
      amount: total - (taxes ?? 0) - (fees ?? 0) - dueAtHotel,
      note: taxes === null ? 'with taxes' : null,
    },
    { label: 'Taxes', amount: taxes },
    { label: 'Fees', amount: fees },
    { label: 'Due at the hotel', amount: dueAtHotel },
  ].filter(({ amount }) => amount > 0);
  const inAdvance = dueAtHotel > 0 && `${formatMoney(total - dueAtHotel, currency)} up front`;
  const charged = currencyWords(offer);

  return (
    <Column>
      {parts.map(({ label, amount, note }) => (
        <Fact key={label} label={label} value={formatMoney(amount, currency)} note={note} />
      ))}
      <Divider style={styles.rule} />
      <Fact strong label="Total" value={formatMoney(total, currency)} note={inAdvance} />
      {charged && (
        <Text variant="caption" tone="caution">
          {charged}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ rule: { marginVertical: SPACE.xs } });
