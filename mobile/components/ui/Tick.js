import Icon from './Icon';

/** The mark of a choice: a green tick when on, an empty circle when off. */
export default function Tick({ on }) {
  return (
    <Icon
      name={on ? 'checkmark-circle' : 'ellipse-outline'}
      size={22}
      tone={on ? 'good' : 'edge'}
    />
  );
}
