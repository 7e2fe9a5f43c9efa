import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Stack';
import { Text } from './Text';
import { spacing } from '../../constants/tokens';

/** The large heading of a screen that asks one thing. */
export function PageTitle({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <Column gap="sm" style={styles.title}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.md },
});
