import { useWindowDimensions } from 'react-native';

/**
 * Returns the window width in points divided by the system font scale. Use it for layout
 * breakpoints, so that large text selects the same layout as a narrow screen.
 */
export default function useScaledWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
