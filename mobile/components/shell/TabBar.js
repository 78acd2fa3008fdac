import { StyleSheet, View } from 'react-native';
import { COLORS, SPACE } from '../../constants/theme';
import { Icon, Text, Touchable } from '../ui';

const TABS = {
  index: { label: 'Search', icon: 'search' },
  trips: { label: 'Trips', icon: 'briefcase' },
  profile: { label: 'Profile', icon: 'person' },
};

/** The bottom bar. Unlike the stock one, it grows with large text. */
export default function TabBar({ state, navigation, insets }) {
  const current = state.routes[state.index].name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.xs) }]}>
      {Object.entries(TABS)
        .filter(([name]) => state.routeNames.includes(name))
        .map(([name, { label, icon }]) => {
          const tone = name === current ? 'text' : 'soft';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === current}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={name === current ? icon : `${icon}-outline`} size={24} tone={tone} />
              <Text variant="captionStrong" tone={tone}>
                {label}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: COLORS.deepest },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACE.sm, outlineOffset: -3 },
});
