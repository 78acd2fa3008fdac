import { stayProblem } from '@roomwren/rules/stay';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Hero from '../../components/search/Hero';
import RecentSearches from '../../components/search/RecentSearches';
import SearchCard from '../../components/search/SearchCard';
import StaySheet from '../../components/search/StaySheet';
import { Button, Notice, Rise, Screen } from '../../components/ui';
import { SPACE } from '../../constants/theme';
import useHeadStart from '../../hooks/useHeadStart';
import useOnline from '../../hooks/useOnline';
import useSearchForm from '../../hooks/useSearchForm';
import { rememberSearch } from '../../stores/recents';
import { fillForm, setDates, setParty } from '../../stores/searchForm';
import { resultsLink } from '../../utils/destinations';

export default function SearchScreen() {
  const router = useRouter();
  const online = useOnline();
  const form = useSearchForm();
  const [openSheet, setOpenSheet] = useState(null);
  const renewHeadStarts = useHeadStart(form, !online || openSheet !== null);

  // Modules run on first use. Running Results' now takes that work out of the tap.
  useEffect(() => {
    if (form.destination) require('../results');
  }, [form.destination]);

  const edit = (part) => (part === 'where' ? router.navigate('/where') : setOpenSheet(part));

  function search({ destination, stay }) {
    if (!destination) return edit('where');
    if (stayProblem(stay, destination.timeZone, new Date())) return edit('dates');
    renewHeadStarts();
    rememberSearch({ destination, stay });
    return router.navigate(resultsLink({ destination, stay }));
  }

  function repeat(recent) {
    fillForm(recent);
    search(recent);
  }

  const sheet = (part) => ({
    part,
    open: openSheet === part,
    onClose: () => setOpenSheet(null),
    stay: form.stay,
    timeZone: form.timeZone,
  });

  return (
    <Screen bleed>
      <Hero />
      <Rise style={styles.body}>
        <SearchCard form={form} onEdit={edit}>
          {!online && (
            <Notice
              tone="caution"
              icon="cloud-offline-outline"
              title="You're offline"
              message="Searching needs a connection. Your last results and trips are still here."
            />
          )}
          <Button title="Search" icon="search" disabled={!online} onPress={() => search(form)} />
        </SearchCard>
        <RecentSearches onChoose={repeat} />
      </Rise>
      <StaySheet {...sheet('dates')} onApply={setDates} />
      <StaySheet {...sheet('party')} onApply={setParty} />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACE.lg, paddingHorizontal: SPACE.gutter } });
