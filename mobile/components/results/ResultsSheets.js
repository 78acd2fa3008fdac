import TuneSheet from '../match/TuneSheet';
import ChangeStaySheet from './ChangeStaySheet';
import FilterSheet from './FilterSheet';
import SortSheet from './SortSheet';
import SourcesSheet from './SourcesSheet';

/** The sheet called `name`. None is mounted until it is asked for, which keeps the first paint light. */
export default function ResultsSheets({ name, request, search, rows, ...sheet }) {
  switch (name) {
    case 'sort':
      return <SortSheet {...sheet} />;
    case 'filters':
      return <FilterSheet {...sheet} rows={rows} currency={request.currency} />;
    case 'tune':
      return <TuneSheet {...sheet} rows={rows.tunable} />;
    case 'sources':
      return search.results && <SourcesSheet {...sheet} search={search} />;
    case 'stay':
      return (
        <ChangeStaySheet
          {...sheet}
          where={request}
          stay={request}
          timeZone={search.results?.destination.timeZone}
        />
      );
    default:
      return null;
  }
}
