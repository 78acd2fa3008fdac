import { stayParams } from '@roomwren/rules/searchLink';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import useOnline from '../../hooks/useOnline';
import useRows from '../../hooks/useRows';
import useSearch from '../../hooks/useSearch';
import useSearchAnnouncements from '../../hooks/useSearchAnnouncements';
import { keepResults } from '../../stores/lastResults';
import { Screen } from '../ui';
import ChoiceBar from './ChoiceBar';
import Hotels from './Hotels';
import NoHotels from './NoHotels';
import OfflineSearch from './OfflineSearch';
import ResultsHeader from './ResultsHeader';
import ResultsSheets from './ResultsSheets';
import SearchProblem from './SearchProblem';
import SearchProgress from './SearchProgress';
import WaitingCards from './WaitingCards';

/** The Results screen for one search request. */
export default function Results({ request }) {
  const router = useRouter();
  const online = useOnline();
  const search = useSearch(request);
  const { status, error, results } = search;
  const rows = useRows(request, results?.listings);
  const { shown, ranked, withRooms } = rows;
  const [view, setView] = useState('list');
  const [sheet, setSheet] = useState({ name: null, open: false });
  const openSheet = (name) => setSheet({ name, open: true });
  const openHotel = ({ id }) =>
    router.navigate({ pathname: '/hotel/[id]', params: { id, ...stayParams(request) } });

  useSearchAnnouncements(search, shown.length);

  useEffect(() => {
    if (ranked.length > 0 && !results.savedOutOf) keepResults(results, [...shown, ...ranked]);
  }, [results, shown, ranked]);

  function content() {
    if (shown.length > 0) {
      return <Hotels {...{ search, rows, view }} onOpen={openHotel} onSheet={openSheet} />;
    }
    if (status !== 'done' && withRooms === 0) return <WaitingCards />;
    return <NoHotels search={search} rows={rows} onChangeStay={() => openSheet('stay')} />;
  }

  function body() {
    if (withRooms === 0 && !online) return <OfflineSearch currency={request.currency} />;
    if (withRooms === 0 && error) {
      return <SearchProblem error={error} onChangeStay={() => openSheet('stay')} />;
    }
    return (
      <>
        <ChoiceBar onSheet={openSheet} />
        <SearchProgress search={search} rows={rows} onPress={() => openSheet('sources')} />
        {content()}
      </>
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <ResultsHeader
          request={request}
          destination={results?.destination}
          view={view}
          onView={setView}
          onChangeStay={() => openSheet('stay')}
        />
      }
    >
      {body()}
      <ResultsSheets
        {...sheet}
        request={request}
        search={search}
        rows={rows}
        onClose={() => setSheet({ ...sheet, open: false })}
      />
    </Screen>
  );
}
