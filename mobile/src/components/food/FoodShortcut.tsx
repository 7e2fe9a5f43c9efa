import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import type { Action } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

/** One of the small buttons at the top of the Food tab. */
export function FoodShortcut({ icon, label, onPress }: Action & { icon: IconName }): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <Card gap="xs" onPress={onPress} style={styles.card}>
      <Icon name={icon} />
      <Text variant={isNarrow ? 'micro' : 'captionStrong'} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    borderRadius: 20,
  },
});
