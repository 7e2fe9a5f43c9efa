import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export const WARNING_COLOR = 'carbs';

/** Asks the user to check or fill in something. Unlike an error, it does not block saving. */
export function LabelHint({ message }: { message: string }): ReactNode {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color={WARNING_COLOR} />
      <Text variant="captionStrong" aria-live="polite" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});
