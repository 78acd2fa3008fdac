import { Text } from '../ui';

/** One line on a map. It keeps its size, as on the system's maps; the lists carry large text. */
export default function MapText(props) {
  return <Text variant="captionStrong" allowFontScaling={false} numberOfLines={1} {...props} />;
}
