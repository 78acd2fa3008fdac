import { StyleSheet, View } from 'react-native';
import { COLORS, SPACE, TOUCH } from '../../constants/theme';
import useGoBack from '../../hooks/useGoBack';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/**
 * The bar atop a pushed screen: Back, a title and a subtitle, then any `children` as actions.
 * @param {{ titleAction?: { label: string, onPress: () => void } }} props Makes the titles a button.
 */
export default function Header({ title, subtitle, titleAction, onBack, children }) {
  const goBack = useGoBack();
  const Titles = titleAction ? Touchable : View;
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack ?? goBack} />
      <Titles
        {...(titleAction && {
          'aria-label': `${title}, ${subtitle}. ${titleAction.label}`,
          onPress: titleAction.onPress,
        })}
        style={styles.titles}
      >
        <Text variant="heading" level={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Row gap="xs">
            <Text variant="caption" tone="soft" numberOfLines={2}>
              {subtitle}
            </Text>
            {titleAction && <Icon name="chevron-down" size={12} />}
          </Row>
        ) : null}
      </Titles>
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
  titles: { flex: 1, minWidth: 0, minHeight: TOUCH, justifyContent: 'center' },
});
