import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { Screen } from '../ui/Screen';
import { HeaderBar } from '../ui/ScreenHeader';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SignInStepProps {
  title: string;
  message?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** One form of the sign-in flow. It has no picture, so that it fits above the keyboard of a small phone. */
export function SignInStep({ title, message, footer, children }: SignInStepProps): ReactNode {
  return (
    <Screen header={<HeaderBar />} footer={footer}>
      <Column gap="sm" style={styles.heading}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
});
