import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import Card from './Card';
import Divider from './Divider';

/** A card of ListRows, with a hairline between them. */
export default function List({ children, ...rest }) {
  return (
    <Card flush {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ divider: { marginHorizontal: SPACE.card } });
