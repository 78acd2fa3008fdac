import { standingOf } from '../../utils/bookingWords';
import { Tag } from '../ui';

export default function StatusTag({ booking, ...rest }) {
  const { label, tone, icon } = standingOf(booking);
  return <Tag label={label} tone={tone} icon={icon} {...rest} />;
}
