import { openURL } from 'expo-linking';
import useShare from '../../hooks/useShare';
import { Icon, List, ListRow, Section } from '../ui';

/** The hotel's address, and the ways to reach the seller. */
export default function Contacts({ booking: { hotel, seller } }) {
  const { copyText } = useShare();
  // A device with no dialler or mail app still gets the text.
  const reach = (scheme, text) => () =>
    openURL(`${scheme}:${encodeURI(text.replace(/\s/g, ''))}`).catch(() => copyText(text));
  const rows = [
    {
      icon: 'location',
      tone: 'warm',
      label: hotel.address,
      hint: [hotel.name, hotel.city].filter(Boolean).join(', '),
      trailing: <Icon name="copy-outline" size={18} tone="soft" />,
      onPress: () => copyText(hotel.address, 'Address copied'),
    },
    {
      icon: 'call',
      label: seller.phone,
      hint: `Call ${seller.name}`,
      onPress: reach('tel', seller.phone),
    },
    {
      icon: 'mail',
      label: seller.email,
      hint: `Write to ${seller.name}`,
      onPress: reach('mailto', seller.email),
    },
  ].filter(({ label }) => label);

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
