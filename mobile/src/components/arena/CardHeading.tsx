import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function CardHeading({ title, caption }: { title: string; caption: string }): ReactNode {
  return (
    <Row justify="space-between" wrap style={styles.heading}>
      <Text variant="cardTitle">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.sm },
});
