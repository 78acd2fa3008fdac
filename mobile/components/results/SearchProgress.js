import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH } from '../../constants/theme';
import { progressOf, unavailableWords } from '../../utils/results';
import { formatCount, plural } from '../../utils/words';
import { Icon, ProgressBar, Text, Touchable } from '../ui';

function hotelsWords({ shown, withRooms }, savedOutOf, streaming) {
  if (savedOutOf) return `${formatCount(shown.length)} saved of ${plural(savedOutOf, 'hotel')}`;
  if (streaming && withRooms === 0) return 'Looking for rooms…';
  const share = shown.length < withRooms ? `${formatCount(shown.length)} of ` : '';
  return `${share}${plural(withRooms, 'hotel')}${streaming ? ' so far' : ''}`;
}

function sourcesWords({ asked, done, unavailable }) {
  if (unavailable > 0 && done === asked) return unavailableWords(unavailable);
  return `${done} of ${plural(asked, 'source')}`;
}

/** The count of hotels and of sources over the progress bar. It is always one line high. */
export default function SearchProgress({ results, rows, streaming, onPress }) {
  const progress = progressOf(results?.sources);
  const { asked, done, unavailable } = progress;
  const tone = unavailable > 0 && done === asked ? 'caution' : 'soft';
  return (
    <View style={styles.block}>
      <Touchable testID="search-progress" onPress={asked ? onPress : undefined} style={styles.line}>
        <Text variant="caption" tone="soft" numberOfLines={1} style={styles.hotels}>
          {hotelsWords(rows, results?.savedOutOf, streaming)}
        </Text>
        {asked > 0 && (
          <>
            <Text variant="caption" tone={tone} numberOfLines={1}>
              {sourcesWords(progress)}
            </Text>
            <Icon name="chevron-forward" size={12} tone={tone} />
          </>
        )}
      </Touchable>
      <View style={styles.bar}>
        <ProgressBar
          label="Sources that have answered"
          value={done}
          max={asked}
          tone={streaming ? 'warm' : 'edge'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: SPACE.gutter },
  line: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingBottom: SPACE.lg,
  },
  hotels: { flex: 1, marginRight: SPACE.sm },
  bar: { position: 'absolute', left: 0, right: 0, bottom: SPACE.md, pointerEvents: 'none' },
});
