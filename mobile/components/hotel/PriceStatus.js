import { formatDistance } from 'date-fns/formatDistance';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '../../constants/theme';
import { announce } from '../../stores/messages';
import { unavailableWords } from '../../utils/results';
import { plural } from '../../utils/words';
import { Button, Column, Icon, ProgressBar, Row, Text } from '../ui';

function statusOf({ offers, progress, isOffline, needsRefresh, error, now }) {
  if (isOffline) {
    const age = formatDistance(Math.min(...offers.map((offer) => offer.fetchedAt)), now);
    return {
      icon: 'cloud-offline-outline',
      words: `Stale prices, found ${age} ago. Connect to book.`,
    };
  }
  if (error) return { icon: 'alert-circle-outline', words: error.message, action: 'Retry' };
  if (needsRefresh) return { icon: 'time-outline', words: 'These prices have expired' };
  if (progress.unavailable > 0) {
    const words = unavailableWords(progress.unavailable);
    return { icon: 'alert-circle-outline', words, action: 'Retry' };
  }
  const sellers = new Set(offers.map(({ source }) => source.id)).size;
  const words = `${plural(offers.length, 'offer')} from ${plural(sellers, 'source')}`;
  return { icon: 'checkmark-circle-outline', words, tone: 'soft' };
}

function Outcome({ icon, words, action, tone = 'caution', onAction }) {
  // Said once for each kind of outcome, and not again as a saved price's age ticks on.
  const say = useEffectEvent(() => announce(words));
  useEffect(() => say(), [icon]);
  return (
    <Row testID="price-status" style={styles.line}>
      <Icon name={icon} size={17} tone={tone} />
      <Column fill>
        <Text variant="small" tone={tone}>
          {words}
        </Text>
      </Column>
      {action && <Button variant="link" title={action} onPress={onAction} />}
    </Row>
  );
}

/** One line on how far the prices can be trusted. Its height is steady, so the rates stay put. */
export default function PriceStatus({ search }) {
  if (!search.isAsking) return <Outcome {...statusOf(search)} onAction={search.askAgain} />;
  const { asked, done } = search.progress;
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

const styles = StyleSheet.create({ line: { minHeight: TOUCH, marginVertical: -SPACE.sm } });
