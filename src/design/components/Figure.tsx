import type { ReactElement } from 'react';
import { Text } from './Text';

interface Props {
  value: string;
  unit?: string;
}

export function Figure({ value, unit }: Props): ReactElement {
  return (
    <Text size="large">
      {value}
      {unit && <Text size="caption">{` ${unit}`}</Text>}
    </Text>
  );
}
