import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import Icon from './Icon';

/**
 * A picture that fills its box. While it loads, where it fails, and with no `uri`, a quiet
 * placeholder shows. `children` lie over it.
 */
export default function Photo({ uri, label = '', icon = 'bed-outline', style, children }) {
  return (
    <View style={[styles.box, style]}>
      <Icon name={icon} size={32} tone="edge" />
      {uri ? (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel={label}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.raised,
  },
});
