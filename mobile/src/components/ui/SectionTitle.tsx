import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../../constants/tokens';

/** A heading between cards, with an optional link at its end. */
export function SectionTitle({ title, action }: { title: string; action?: Action }): ReactNode {
  return (
    <Row gap="sm" style={styles.row}>
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color="textSecondary" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  title: { flex: 1 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
