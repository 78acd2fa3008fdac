import { stayProblem } from '@roomwren/rules/stay';
import { getDeviceTimeZone } from '../constants/device';
import { useSearchFormStore } from '../stores/searchForm';
import { suggestedDates } from '../utils/stays';
import useNow from './useNow';

/** The Search form as it stands, with `problem` if its dates won't do at its destination. */
export default function useSearchForm() {
  const { destination, dates, party } = useSearchFormStore();
  const now = new Date(useNow());
  const timeZone = destination?.timeZone ?? getDeviceTimeZone();
  const stay = { ...(dates ?? suggestedDates(timeZone, now)), ...party };
  return { destination, stay, timeZone, problem: stayProblem(stay, timeZone, now) };
}
