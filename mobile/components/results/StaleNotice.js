import { isExpired } from '@roomwren/rules/offers';
import { STAY_MESSAGES } from '@roomwren/rules/stay';
import { formatDistance } from 'date-fns/formatDistance';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import { repeatSearch } from '../../stores/search';
import { Notice } from '../ui';

const older = (a, b) => (b.offer.fetchedAt < a.offer.fetchedAt ? b : a);

/**
 * Says when the prices on show cannot be trusted, with the way to mend that. It sits under the
 * list, where its coming and going moves no card.
 */
export default function StaleNotice({ search: { status, error }, rows, onChangeStay }) {
  const online = useOnline();
  const now = useNow();
  const { bottom } = useSafeAreaInsets();
  const oldest = rows.reduce(older).offer;
  const age = `Found ${formatDistance(oldest.fetchedAt, now)} ago`;

  function notice() {
    if (!online) {
      return { icon: 'cloud-offline-outline', title: "Stale prices: you're offline", message: age };
    }
    if (error) {
      const action =
        error.code in STAY_MESSAGES
          ? { title: 'Choose dates', onPress: onChangeStay }
          : { title: 'Retry', onPress: repeatSearch };
      return { tone: 'bad', title: `${age}, and not up to date`, message: error.message, action };
    }
    if (!isExpired(oldest, now)) return null;
    const action = { title: 'Refresh', busy: status === 'running', onPress: repeatSearch };
    return { title: 'These prices have expired', message: age, action };
  }

  const words = notice();
  return (
    words && <Notice tone="caution" {...words} style={[styles.bar, { paddingBottom: bottom }]} />
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, borderRadius: 0, borderWidth: 0, borderTopWidth: 1 },
});
