import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { COLORS } from '../../constants/theme';

/**
 * The dimmed layer under a sheet or a dialog. The platform's Modal keeps the focus inside, gives
 * it back afterwards, and reports Back and Escape. On a phone it is a window of its own, with its
 * own safe area and root for gestures. That root lies under the backdrop, since on Android it lets
 * no touch through.
 */
export default function Overlay({ open, label, onClose, children }) {
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <GestureHandlerRootView>
          {/* Takes the first focus: a browser would scroll to a control that is still sliding in. */}
          <View tabIndex={-1} style={styles.layer} onAccessibilityEscape={onClose}>
            {/* A plain responder, so that the backdrop never takes the keyboard's focus. */}
            <View
              testID="backdrop"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </View>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.scrim,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
