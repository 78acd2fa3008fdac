import { openURL } from 'expo-linking';
import useShare from '../../hooks/useShare';
import { Icon, List, ListRow, Section } from '../ui';

/** The hotel's address, and the ways to reach the seller. */
export default function Contacts({ booking: { hotel, seller } }) {
  const { copyText } = useShare();
  // A device with no dialler or mail app still gets the text.
  const reach = (scheme, text) => ({
    hint: text,
    onPress: () =>
      openURL(`${scheme}:${encodeURI(text.replace(/\s/g, ''))}`).catch(() => copyText(text)),
  });
  const rows = [
    hotel.address && {
      icon: 'location',
      tone: 'warm',
      label: hotel.address,
      hint: hotel.city,
      trailing: <Icon name="copy-outline" size={18} tone="soft" />,
      onPress: () => copyText(hotel.address, 'Address copied'),
    },
    seller.phone && { icon: 'call', label: `Call ${seller.name}`, ...reach('tel', seller.phone) },
    seller.email && {
      icon: 'mail',
      label: `Write to ${seller.name}`,
      ...reach('mailto', seller.email),
    },
  ].filter(Boolean);

  if (rows.length === 0) return null;
  return (
    <Section title="Address and help">
      <List>
        {rows.map((row) => (
          <ListRow key={row.icon} {...row} />
        ))}
      </List>
    </Section>
  );
}
