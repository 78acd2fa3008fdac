import { Column, Text } from '../ui';

/** A value under its label. */
export default function Figure({ label, value }) {
  return (
    <Column accessible>
      <Text variant="caption" tone="soft">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </Column>
  );
}
