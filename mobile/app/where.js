import { LIMITS } from '@roomwren/rules/limits';
import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import BigCities from '../components/search/BigCities';
import Shortcuts from '../components/search/Shortcuts';
import Suggestions from '../components/search/Suggestions';
import { Field, Header, IconButton, Screen } from '../components/ui';
import { SPACE } from '../constants/theme';
import useGoBack from '../hooks/useGoBack';
import useSuggestions from '../hooks/useSuggestions';
import { setDestination } from '../stores/searchForm';
import { destinationOf } from '../utils/destinations';

export default function WhereScreen() {
  const router = useRouter();
  const goBack = useGoBack();
  const input = useRef(null);
  const [text, setText] = useState('');

  function choose(destination) {
    setDestination(destination);
    goBack();
  }

  function pickAreas(destination) {
    setDestination(destination);
    router.replace({ pathname: '/areas', params: { city: destination.pickerCityId } });
  }

  function chooseOrNarrow(destination) {
    if (destination.kind === 'city' && destination.pickerCityId) pickAreas(destination);
    else choose(destination);
  }

  const suggestions = useSuggestions(text.trim(), (best) => chooseOrNarrow(destinationOf(best)));

  function clear() {
    setText('');
    input.current.focus();
  }

  const header = (
    <>
      <Header title="Where to?" />
      <Field
        ref={input}
        label="Destination"
        hideLabel
        icon="search"
        placeholder="City, area, place or hotel"
        value={text}
        onChangeText={setText}
        onSubmitEditing={suggestions.takeBest}
        maxLength={LIMITS.destinationChars}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        blurOnSubmit={false}
        trailing={
          text ? <IconButton icon="close-circle" label="Clear" tone="soft" onPress={clear} /> : null
        }
        style={styles.field}
      />
    </>
  );

  return (
    <Screen header={header}>
      {text.trim() ? (
        <Suggestions suggestions={suggestions} onChoose={chooseOrNarrow} onClear={clear} />
      ) : (
        <>
          <Shortcuts onChoose={choose} onPickAreas={pickAreas} />
          <BigCities onChoose={pickAreas} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
});
