import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { COLORS, COLUMN_WIDTH } from '../../constants/theme';
import Announcer from './Announcer';
import ConnectionBanner from './ConnectionBanner';
import Toast from './Toast';

/** What surrounds every screen: a phone-wide column, the offline banner and passing messages. */
export default function AppFrame({ children }) {
  return (
    <GestureHandlerRootView style={styles.window}>
      <View role="main" style={styles.column}>
        <ConnectionBanner />
        {/* Measured again here, so that screens do not also pad for a status bar that the banner covers. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
        <Toast />
        <Announcer />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: COLORS.deepest },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: COLORS.screen,
    boxShadow: `0 0 0 1px ${COLORS.hairline}`,
  },
});
