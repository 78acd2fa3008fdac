import Column from './Column';
import Row from './Row';
import Text from './Text';

/** Content under a heading in spaced capitals, with an optional `action` beside the heading. */
export default function Section({ title, action, children, ...rest }) {
  return (
    <Column gap="sm" {...rest}>
      <Row spread>
        <Text variant="section" tone="soft" level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
