import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';

export default function Divider({ style }) {
  return <View style={[styles.line, style]} />;
}

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: COLORS.hairline } });
