import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ChipGroupProps {
  /** Names the group for screen readers. */
  label: string;
  isLabelShown?: boolean;
  children: ReactNode;
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ label, isLabelShown, children }: ChipGroupProps): ReactNode {
  return (
    <Column role="group" aria-label={label}>
      {isLabelShown && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <Row wrap style={styles.chips}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
});
