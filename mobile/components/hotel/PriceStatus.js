import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '../../constants/theme';
import { plural } from '../../utils/words';
import { Button, Column, Icon, ProgressBar, Row, Text } from '../ui';

function statusOf({ offers, progress, isOffline, needsRefresh, error, now }) {
  if (isOffline) {
    const age = formatDistanceStrict(Math.min(...offers.map((offer) => offer.fetchedAt)), now);
    return { icon: 'cloud-offline-outline', words: `Saved ${age} ago. Connect to book.` };
  }
  if (error) return { icon: 'alert-circle-outline', words: error.message, action: 'Retry' };
  if (needsRefresh) return { icon: 'time-outline', words: 'These prices have expired' };
  if (progress.unavailable > 0) {
    const words = `${plural(progress.unavailable, 'source')} unavailable`;
    return { icon: 'alert-circle-outline', words, action: 'Retry' };
  }
  const sellers = new Set(offers.map(({ source }) => source.id)).size;
  const words = `${plural(offers.length, 'offer')} from ${plural(sellers, 'source')}`;
  return { icon: 'checkmark-circle-outline', words, tone: 'soft' };
}

/** One line on how far the prices can be trusted. Its height is steady, so the rates stay put. */
export default function PriceStatus({ search }) {
  const { asked, done } = search.progress;
  if (search.isAsking) {
    return (
      <Row gap="md" style={styles.line}>
        <Text variant="small" tone="soft">
          {asked ? `${done} of ${plural(asked, 'source')}` : 'Checking prices'}
        </Text>
        <Column fill>
          <ProgressBar value={done} max={asked} label="Sources that have answered" />
        </Column>
      </Row>
    );
  }

  const { icon, words, action, tone = 'caution' } = statusOf(search);
  return (
    <Row testID="price-status" style={styles.line}>
      <Icon name={icon} size={17} tone={tone} />
      <Column fill>
        <Text variant="small" tone={tone}>
          {words}
        </Text>
      </Column>
      {action && <Button variant="link" title={action} onPress={search.askAgain} />}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TOUCH, marginVertical: -SPACE.sm } });
