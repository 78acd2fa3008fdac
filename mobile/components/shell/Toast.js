import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADIUS, SHADOWS, SPACE } from '../../constants/theme';
import useKeyboardHeight from '../../hooks/useKeyboardHeight';
import { hideToast, useMessageStore } from '../../stores/messages';
import { Icon, Rise, Text } from '../ui';

const SHOWN_FOR_MS = 3500;
const FOOTER_CLEARANCE = 100;

/** Shows the line passed to `showToast`. */
export default function Toast() {
  const toast = useMessageStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const bottom = insets.bottom + keyboardHeight + FOOTER_CLEARANCE;
  return (
    <Rise aria-hidden testID="toast" style={[styles.toast, { bottom }]}>
      <Icon name={toast.tone === 'bad' ? 'alert-circle' : 'checkmark-circle'} tone={toast.tone} />
      <Text variant="smallStrong">{toast.text}</Text>
    </Rise>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: COLORS.edge,
    backgroundColor: COLORS.deepest,
    boxShadow: SHADOWS.float,
    pointerEvents: 'none',
  },
});
