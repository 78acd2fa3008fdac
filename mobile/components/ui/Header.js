import { StyleSheet } from 'react-native';
import { COLORS, SPACE } from '../../constants/theme';
import useGoBack from '../../hooks/useGoBack';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** The bar atop a pushed screen: Back, a title and a subtitle, then any `children` as actions. */
export default function Header({ title, subtitle, onBack, children }) {
  const goBack = useGoBack();
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack ?? goBack} />
      <Column fill>
        <Text variant="heading" level={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="soft" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.md,
    borderBottomWidth: 1,
    borderColor: COLORS.hairline,
    backgroundColor: COLORS.screen,
  },
});
