import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACE } from '../../constants/theme';
import Footer from './Footer';

/**
 * A screen's frame: it keeps clear of the status bar, the home bar and the keyboard.
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Stays above the content.
 * @param {import('react').ReactNode} [props.footer] Stays below it, in a dark bar.
 * @param {boolean} [props.scroll] False for content that scrolls by itself, or not at all.
 * @param {boolean} [props.bleed] Content runs to the edges and under the status bar.
 * @param {import('react').Ref} [props.scrollRef] Further props also go to the scroll view.
 */
export default function Screen({
  header,
  footer,
  scroll = true,
  bleed,
  scrollRef,
  children,
  ...rest
}) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const paddingBottom = SPACE.xl + (footer ? 0 : insets.bottom);
  return (
    // Android draws edge to edge, so it too needs padding to rise above the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.y}
      style={[styles.screen, !bleed && { paddingTop: insets.top }]}
    >
      {header}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !bleed && styles.padded, { paddingBottom }]}
          {...rest}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.screen },
  fixed: { flex: 1 },
  content: { flexGrow: 1 },
  padded: { gap: SPACE.lg, padding: SPACE.gutter },
});
