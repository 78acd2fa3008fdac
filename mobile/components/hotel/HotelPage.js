import { lowestOffer } from '@roomwren/rules/offers';
import { stayParams } from '@roomwren/rules/searchLink';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import useHotelFit from '../../hooks/useHotelFit';
import useHotelScroll from '../../hooks/useHotelScroll';
import useRateTable from '../../hooks/useRateTable';
import useShare from '../../hooks/useShare';
import { formatDates } from '../../utils/dates';
import { whyNoRates } from '../../utils/noRates';
import StaySheet from '../search/StaySheet';
import { Column, Notice, Screen } from '../ui';
import Gallery, { GALLERY_HEIGHT } from './Gallery';
import HotelBar from './HotelBar';
import HotelFooter from './HotelFooter';
import HotelLocation from './HotelLocation';
import HotelSummary from './HotelSummary';
import InsiderTips from './InsiderTips';
import Rooms from './Rooms';

/**
 * @param {object} props
 * @param {object} props.hotel As `useHotel` gives it, with its query in `details`.
 * @param {import('@roomwren/rules/stay').Stay | null} props.stay
 * @param {ReturnType<typeof import('../../hooks/useHotelOffers').default>} props.search
 * @param {import('@roomwren/rules/offers').Terms} [props.cardTerms] Those that chose its card's offer.
 */
export default function HotelPage({ hotel, details, stay, search, cardTerms }) {
  const router = useRouter();
  const { shareLink } = useShare();
  const { scrollRef, roomsRef, tipsRef, ...scroll } = useHotelScroll(GALLERY_HEIGHT);
  const table = useRateTable(search, cardTerms);
  const fit = useHotelFit(hotel, lowestOffer(search.offers, cardTerms), stay);
  const [isEditingStay, setEditingStay] = useState(false);
  const editStay = () => setEditingStay(true);
  const noRates = whyNoRates({ search, table, onEditStay: editStay });
  const hasTips = hotel.tips.length > 0 || (hotel.hasTips && details.isFetching);

  const share = () =>
    shareLink({
      title: stay ? `${hotel.name}, ${formatDates(stay)}` : hotel.name,
      path: `/hotel/${hotel.id}`,
      params: stay ? stayParams(stay) : {},
    });

  return (
    <Screen
      bleed
      scrollRef={scrollRef}
      scrollEventThrottle={32}
      onScroll={scroll.onScroll}
      header={
        <HotelBar
          solid={scroll.isPastPhotos}
          title={hotel.name}
          subtitle={stay ? `${formatDates(stay)} · taxes and fees included` : 'No dates yet'}
          onShare={share}
          onLayout={scroll.measure('bar')}
        />
      }
      footer={
        (!scroll.isAtRooms || table.isUnsorted || search.needsRefresh) && (
          <HotelFooter
            search={search}
            table={table}
            noRates={noRates}
            onSeeRooms={scroll.goToRooms}
          />
        )
      }
    >
      <Gallery name={hotel.name} photoUrls={hotel.photoUrls} />
      <Column gap="lg" onLayout={scroll.measure('summary')} style={styles.summary}>
        <HotelSummary
          hotel={hotel}
          fit={fit}
          isPricing={search.isAsking}
          onSeeTips={hasTips ? scroll.goToTips : null}
        />
        {details.isLoadingError && (
          <Notice
            tone="bad"
            message="The address, photos and tips didn't load."
            action={{ title: 'Retry', onPress: () => details.refetch() }}
          />
        )}
      </Column>
      <View ref={roomsRef} tabIndex={-1} onLayout={scroll.measure('rooms')} style={styles.section}>
        <Rooms
          hotel={hotel}
          stay={stay}
          search={search}
          table={table}
          noRates={noRates}
          programme={fit.programme}
          onEditStay={editStay}
        />
      </View>
      <View ref={tipsRef} tabIndex={-1} style={[styles.section, styles.ending]}>
        <InsiderTips hotelId={hotel.id} tips={hotel.tips} />
        <HotelLocation hotel={hotel} />
      </View>
      <StaySheet
        open={isEditingStay}
        stay={stay}
        timeZone={hotel.timeZone}
        onClose={() => setEditingStay(false)}
        onApply={(chosen) => router.setParams(stayParams(chosen))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
  // A section takes the focus only so that the keyboard carries on from there.
  section: { paddingHorizontal: SPACE.gutter, outlineStyle: 'solid', outlineWidth: 0 },
  ending: { gap: SPACE.xl, paddingTop: SPACE.xl },
});
