import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS } from '../../constants/theme';

/** An Ionicon. It is decoration: the words beside it, or its control's label, carry the meaning. */
export default function Icon({ name, size = 20, tone = 'link', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[tone]} style={style} />;
}
