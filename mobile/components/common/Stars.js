import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui';

/** A hotel's class. An unknown one shows nothing, never zero stars. */
export default function Stars({ stars, size = 13 }) {
  if (!stars) return null;
  return (
    <View accessible role="img" aria-label={`${stars}-star hotel`} style={styles.row}>
      {Array.from({ length: Math.ceil(stars) }, (_, index) => (
        <Icon
          key={index}
          name={index + 1 > stars ? 'star-half' : 'star'}
          size={size}
          tone="caution"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
