import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/tokens';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { CoachButton } from '../coach/CoachButton';
import { Logo } from '../ui/Logo';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface TabHeaderProps {
  title: string;
  hasLogo?: boolean;
  /** Buttons on the right. */
  actions?: ReactNode;
}

export function TabHeader({ title, hasLogo, actions }: TabHeaderProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <Row gap="sm" style={styles.header}>
      {hasLogo && <Logo size={28} />}
      <Text
        role="heading"
        variant={hasLogo || isNarrow ? 'heading' : 'title'}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
      <CoachButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget + 2 * spacing.sm, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});
