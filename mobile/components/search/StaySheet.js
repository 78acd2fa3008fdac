import { checkInRange, nightsOf, STAY_MESSAGES, stayProblem } from '@roomwren/rules/stay';
import { useState } from 'react';
import { getDeviceTimeZone } from '../../constants/device';
import useNow from '../../hooks/useNow';
import { useSearchFormStore } from '../../stores/searchForm';
import { suggestedDates } from '../../utils/stays';
import { plural } from '../../utils/words';
import { Button, Notice, Sheet } from '../ui';
import DatePicker from './DatePicker';
import PartyPicker from './PartyPicker';

const TITLES = { dates: 'Dates', party: 'Rooms and guests', both: 'Your stay' };

/**
 * Edits a stay's dates and party. Nothing changes until Apply, which also closes the sheet.
 * @param {object} props
 * @param {import('@roomwren/rules/stay').Stay | null} props.stay Where it is missing or its dates
 *   won't do, the sheet suggests some.
 * @param {string} [props.timeZone] The destination's, whose calendar decides what "today" is.
 * @param {keyof typeof TITLES} [props.part]
 * @param {(stay: import('@roomwren/rules/stay').Stay) => void} props.onApply
 */
export default function StaySheet({ open, onClose, stay, timeZone, part = 'both', onApply }) {
  const now = new Date(useNow());
  const usualParty = useSearchFormStore((state) => state.party);
  const [edits, setEdits] = useState({});
  const [wasOpen, setWasOpen] = useState(open);
  if (open !== wasOpen) {
    setWasOpen(open);
    if (open) setEdits({});
  }

  const zone = timeZone ?? getDeviceTimeZone();
  const problem = stay && stayProblem(stay, zone, now);
  const suggestion = (!stay || problem) && suggestedDates(zone, now);
  const draft = { ...usualParty, ...stay, ...suggestion, ...edits };
  const edit = (changes) => setEdits({ ...edits, ...changes });
  const hasDates = part !== 'party';

  function apply() {
    onClose();
    onApply(draft);
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={TITLES[part]}
      footer={
        <Button
          title={hasDates ? `Apply · ${plural(nightsOf(draft), 'night')}` : 'Apply'}
          onPress={apply}
        />
      }
    >
      {hasDates && problem && <Notice tone="caution" message={STAY_MESSAGES[problem]} />}
      {hasDates && <DatePicker dates={draft} arrivals={checkInRange(zone, now)} onChange={edit} />}
      {part !== 'dates' && <PartyPicker party={draft} onChange={edit} />}
    </Sheet>
  );
}
