import { stayParams } from '@roomwren/rules/searchLink';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import useKeptResults from '../../hooks/useKeptResults';
import useOnline from '../../hooks/useOnline';
import useRows from '../../hooks/useRows';
import useSearch from '../../hooks/useSearch';
import useSearchAnnouncements from '../../hooks/useSearchAnnouncements';
import { Screen } from '../ui';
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
  const [view, setView] = useState('list');
  const [sheet, setSheet] = useState({ name: null, open: false });
  const streaming = online && status === 'running';
  const isStuck = rows.withRooms === 0 && (!online || error !== null);

  useSearchAnnouncements(search, rows.shown.length);
  useKeptResults(results, rows, streaming);

  const openSheet = (name) => setSheet({ name, open: true });
  const changeStay = () => openSheet('stay');
  const openHotel = ({ id }) =>
    router.navigate({ pathname: '/hotel/[id]', params: { id, ...stayParams(request) } });

  function content() {
    if (isStuck && !online) return <OfflineSearch currency={request.currency} />;
    if (isStuck) return <SearchProblem error={error} onChangeStay={changeStay} />;
    if (rows.shown.length > 0) {
      return (
        <Hotels search={search} rows={rows} view={view} onOpen={openHotel} onSheet={openSheet} />
      );
    }
    if (rows.withRooms === 0 && status !== 'done') return <WaitingCards />;
    return <NoHotels search={search} rows={rows} onChangeStay={changeStay} />;
  }

  const header = (
    <ResultsHeader
      request={request}
      destination={results?.destination}
      bare={isStuck}
      view={view}
      onView={setView}
      onSheet={openSheet}
    />
  );

  return (
    <Screen scroll={false} header={header}>
      {!isStuck && (
        <SearchProgress
          results={results}
          rows={rows}
          streaming={streaming}
          onPress={() => openSheet('sources')}
        />
      )}
      {content()}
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
