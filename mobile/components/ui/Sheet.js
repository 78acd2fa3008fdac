import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, COLUMN_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { onKeyboardShown, scrollToInput } from '../../lib/keyboard';
import Footer from './Footer';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';
import { InSheet } from './sheetContext';
import Text from './Text';

const TALLEST_SHARE = 0.9;
const SLIDE = { duration: 220 };

// The library's own background and handle announce themselves as sliders.
const Background = ({ style }) => <View style={[style, styles.background]} />;

function Panel({ open, title, onClose, footer, tall, children }) {
  const sheet = useRef(null);
  const scroller = useRef(null);
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [heights, setHeights] = useState({ head: 0, body: 0, foot: 0 });
  const measure = (part, height) => setHeights((known) => ({ ...known, [part]: height }));
  const wanted = tall ? Infinity : heights.head + heights.body + heights.foot + 1;

  useEffect(() => {
    if (!open) sheet.current?.close();
  }, [open]);

  // The sheet shrinks to fit above the keyboard, which can leave the field below its fold.
  useEffect(() => onKeyboardShown((input) => scrollToInput(scroller.current, input)), []);

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={[Math.min(wanted, (windowHeight - insets.top) * TALLEST_SHARE)]}
      topInset={insets.top}
      animationConfigs={SLIDE}
      enableDynamicSizing={false}
      enablePanDownToClose
      keyboardBlurBehavior="restore"
      onClose={() => open && onClose()}
      handleComponent={null}
      backgroundComponent={Background}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <View onLayout={(event) => measure('head', event.nativeEvent.layout.height)}>
        <View style={styles.grip} />
        <Row spread style={styles.head}>
          <Text variant="title" level={2}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" tone="soft" onPress={onClose} />
        </Row>
      </View>
      <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled" tabIndex={0}>
        <View
          onLayout={(event) => measure('body', event.nativeEvent.layout.height)}
          style={[styles.body, !footer && { paddingBottom: SPACE.xl + insets.bottom }]}
        >
          <InSheet value>{children}</InSheet>
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <Footer onLayout={(event) => measure('foot', event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      ) : null}
    </BottomSheet>
  );
}

/**
 * A bottom sheet that closes by drag, backdrop, Back or Escape.
 * @param {object} props
 * @param {boolean} props.open
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.footer] Stays in view under the scrolling content.
 * @param {boolean} [props.tall] Full height, for content whose size changes as it is used.
 */
export default function Sheet(props) {
  const { open, title, onClose } = props;
  const slideMs = useReducedMotion() ? 0 : SLIDE.duration;
  const [shown, setShown] = useState(open);
  if (open && !shown) setShown(true);

  // Stays mounted for as long as it takes to slide away.
  useEffect(() => {
    if (open) return undefined;
    const timer = setTimeout(() => setShown(false), slideMs);
    return () => clearTimeout(timer);
  }, [open, slideMs]);

  return (
    <Overlay open={shown} label={title} onClose={onClose}>
      <View style={styles.column}>
        <Panel {...props} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderTopWidth: 1,
    borderColor: COLORS.hairline,
    backgroundColor: COLORS.screen,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.edge,
  },
  head: { paddingLeft: SPACE.gutter, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
  body: { gap: SPACE.lg, padding: SPACE.gutter, paddingTop: SPACE.xs },
});
