import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

/** A figure under its caption. Those in one `Row` share its width. */
export function Statistic({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column grow accessible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="cardTitle">{value}</Text>
    </Column>
  );
}
