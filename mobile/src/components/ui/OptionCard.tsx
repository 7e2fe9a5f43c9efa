import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Art } from './Art';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';
import { useCardSurface } from './useCardSurface';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  art: number;
  isSelected: boolean;
  onPress: PressHandler;
  disabled?: boolean;
}

/** One large answer to a question. */
export function OptionCard({
  title,
  subtitle,
  art,
  isSelected,
  onPress,
  disabled,
}: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      disabled={disabled}
      style={[styles.card, useCardSurface(), { borderColor: isSelected ? colors.primary : colors.card }]}
    >
      <Art source={art} size={40} />
      <Column grow gap="xxs">
        <Text variant="cardTitle">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
  },
});
