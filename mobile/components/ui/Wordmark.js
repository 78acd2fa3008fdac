import Text from './Text';

export default function Wordmark({ variant = 'title', ...rest }) {
  return (
    <Text variant={variant} {...rest}>
      Room<Text tone="warm">wren</Text>
    </Text>
  );
}
