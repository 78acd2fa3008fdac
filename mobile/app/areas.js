import { stayFromParams } from '@roomwren/rules/searchLink';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import AreaPicker from '../components/areas/AreaPicker';
import AreasPending from '../components/areas/AreasPending';
import { fetchCityAreas } from '../lib/destinations';
import { carryStayBack, setDestination, useSearchFormStore } from '../stores/searchForm';
import { resultsLink } from '../utils/destinations';

/** `/areas?city=<id>` fills the Search form; given a stay as well, it goes on to Results. */
export default function AreasScreen() {
  const router = useRouter();
  const params = useLocalSearchParams();
  const cityId = String(params.city);
  const stay = stayFromParams(params);
  const formIds = useSearchFormStore((state) => state.destination?.where.destinationIds);
  const query = useQuery({
    queryKey: ['cityAreas', cityId],
    queryFn: () => fetchCityAreas(cityId),
  });

  function finish(destination) {
    setDestination(destination);
    if (stay) carryStayBack(destination.where, stay);
    router.dismissTo(stay ? resultsLink({ destination, stay }) : '/');
  }

  if (!query.data) return <AreasPending query={query} />;
  return (
    <AreaPicker
      city={query.data}
      initialIds={formIds ?? []}
      verb={stay ? 'Search' : 'Choose'}
      onDone={finish}
    />
  );
}
