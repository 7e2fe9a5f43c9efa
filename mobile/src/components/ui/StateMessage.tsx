import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Art } from './Art';
import { type Action, Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

export interface StateMessageProps {
  art: number;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** An empty, error, locked or signed-out state that says what to do next. */
export function StateMessage({ art, title, message, action, secondaryAction }: StateMessageProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" gap="lg" style={styles.state}>
      <View style={[styles.artCircle, { backgroundColor: colors.fill }]}>
        <Art source={art} size={64} />
      </View>
      <Column gap="sm" style={styles.content}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="xs" style={styles.content}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
  artCircle: { padding: spacing.xl, borderRadius: radius.round },
  content: { width: '100%', maxWidth: 300 },
});
