import { isExpired } from '@roomwren/rules/offers';
import { Fragment, useState } from 'react';
import useBookOffer from '../../hooks/useBookOffer';
import useScreenReaderHold from '../../hooks/useScreenReaderHold';
import { Column, Text } from '../ui';
import PerkCosts from './PerkCosts';
import RateRow from './RateRow';
import RoomCard from './RoomCard';

/** @returns {import('./RateRow').Standing} */
function standingOf({ offer, gone }, search) {
  if (gone) return 'gone';
  if (search.isOffline) return 'offline';
  if (search.isWaitingFor(offer.source)) return 'waiting';
  if (offer.depth === 'list') return 'unconfirmed';
  return isExpired(offer, search.now) ? 'expired' : 'live';
}

/** Every offer, by room. From the first touch, scroll or focus within it, its order holds still. */
export default function RateTable({ hotel, stay, search, table, programme }) {
  const bookOffer = useBookOffer();
  const [opened, setOpened] = useState({});
  const hold = search.isAsking ? table.hold : undefined;
  useScreenReaderHold(table.hold);
  // A price that cannot be converted is never called the lowest.
  const lowest = table.first?.offer.shown ? table.first : null;

  // Two rates of the cheapest room and one of each other, and always as far as an opened one.
  const leastShown = ({ rates, heldCount = rates.length }, at) =>
    Math.max(at ? 1 : Math.min(2, heldCount), rates.findLastIndex(({ key }) => opened[key]) + 1);

  const rowFor = (rate, place = rate.key) => (
    <RateRow
      rate={rate}
      stay={stay}
      timeZone={hotel.timeZone}
      standing={standingOf(rate, search)}
      isLowest={rate === lowest}
      isOpen={Boolean(opened[place])}
      onToggle={() => setOpened({ ...opened, [place]: !opened[place] })}
      onBook={() => bookOffer({ offer: rate.offer, hotel, stay })}
    />
  );

  return (
    <Column gap="md" onTouchStart={hold} onPointerDown={hold} onWheel={hold} onFocus={hold}>
      {table.shown.map((room, at) => (
        <Fragment key={room.key}>
          <RoomCard
            room={room}
            hasLowest={room.rates.includes(lowest)}
            isAsking={search.isAsking}
            leastShown={leastShown(room, at)}
            rowFor={rowFor}
          />
          {at === 0 && lowest && <PerkCosts table={table} programme={programme} rowFor={rowFor} />}
        </Fragment>
      ))}
      <Text variant="caption" tone="soft">
        {
          "In-app offers are booked and paid for here. On site opens the seller's own site. Deadlines are in the hotel's time."
        }
      </Text>
    </Column>
  );
}
