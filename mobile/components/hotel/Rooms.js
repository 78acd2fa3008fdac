import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { formatDates } from '../../utils/dates';
import { FILTER_LABELS } from '../../utils/results';
import { formatParty } from '../../utils/words';
import { Button, Chip, Section } from '../ui';
import NoRates from './NoRates';
import PriceStatus from './PriceStatus';
import RateTable from './RateTable';

const TERMS = ['refundable', 'breakfast', 'inApp'];

const TermChips = ({ terms, onChange }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.chips}
  >
    {TERMS.map((term) => (
      <Chip
        key={term}
        label={FILTER_LABELS[term]}
        selected={Boolean(terms[term])}
        onPress={() => onChange({ ...terms, [term]: !terms[term] })}
      />
    ))}
  </ScrollView>
);

/** The hotel page's rooms: the stay, the terms, and the rate table or the reason that it is empty. */
export default function Rooms({ onEditStay, ...props }) {
  const { stay, search, table } = props;
  const stayWords = stay && `${formatDates(stay)} · ${formatParty(stay)}`;
  return (
    <Section
      title="Rooms"
      action={
        stay && (
          <Button
            variant="link"
            icon="calendar-outline"
            title={stayWords}
            aria-label={`Change your stay: ${stayWords}`}
            onPress={onEditStay}
            style={styles.stay}
          />
        )
      }
    >
      {search.offers.length > 0 && <TermChips terms={table.terms} onChange={table.changeTerms} />}
      {table.shown.length > 0 && !search.needsDates ? (
        <>
          <PriceStatus search={search} />
          <RateTable {...props} />
        </>
      ) : (
        <NoRates search={search} onAnyTerms={() => table.changeTerms({})} onEditStay={onEditStay} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  stay: { flex: 1, justifyContent: 'flex-end' },
  strip: { flexGrow: 0, marginTop: -SPACE.sm, marginHorizontal: -SPACE.gutter },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
});
