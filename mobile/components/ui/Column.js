import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

/**
 * Children one under another. With `fill`, it takes the room that its siblings leave.
 * @param {{ gap?: keyof typeof SPACE, fill?: boolean }} props
 */
export default function Column({ gap, fill, style, ...rest }) {
  return <View style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } });
