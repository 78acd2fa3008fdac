import { LIMITS } from '@roomwren/rules/limits';
import { stayParams } from '@roomwren/rules/searchLink';
import { useRouter } from 'expo-router';
import { formatCount, formatDistance } from '../../utils/words';
import { Notice } from '../ui';

/** Says so when the list covers less, or more, than the traveller would take for granted. */
export default function ScopeNotice({ results, style }) {
  const router = useRouter();
  const { request, destination, hotelsInRange } = results;
  const chooseAreas = () =>
    router.push({
      pathname: '/areas',
      params: { city: destination.cityId, ...stayParams(request) },
    });

  if (hotelsInRange > LIMITS.hotels) {
    return (
      <Notice
        icon="locate-outline"
        message={`Nearest ${formatCount(LIMITS.hotels)} of ${formatCount(hotelsInRange)} hotels`}
        action={destination.hasAreas && { title: 'Choose areas', onPress: chooseAreas }}
        style={style}
      />
    );
  }
  if (!destination.widened) return null;
  return (
    <Notice
      icon="expand-outline"
      message={`Few hotels are close by, so the search was widened to ${formatDistance(destination.radiusKm)}.`}
      style={style}
    />
  );
}
