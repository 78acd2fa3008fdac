import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { formatDates } from '../../utils/dates';
import { FILTER_LABELS } from '../../utils/results';
import { formatParty } from '../../utils/words';
import { Button, Chip, Column, EmptyState, Section, Skeleton } from '../ui';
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

function Rates({ noRates, ...props }) {
  if (noRates) {
    const { action, ...reason } = noRates;
    return (
      <EmptyState {...reason}>{action && <Button variant="routine" {...action} />}</EmptyState>
    );
  }
  if (props.table.shown.length === 0) {
    return (
      <Column gap="md" accessible role="progressbar" aria-label="Finding rooms">
        <Skeleton width="60%" height={20} />
        <Skeleton height={280} radius={RADIUS.lg} />
        <Skeleton height={180} radius={RADIUS.lg} />
      </Column>
    );
  }
  return (
    <>
      <PriceStatus search={props.search} />
      <RateTable {...props} />
    </>
  );
}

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
      <Rates {...props} />
    </Section>
  );
}

const styles = StyleSheet.create({
  stay: { flex: 1, justifyContent: 'flex-end' },
  strip: { flexGrow: 0, marginTop: -SPACE.sm, marginHorizontal: -SPACE.gutter },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
});
