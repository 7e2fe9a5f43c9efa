import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { type PressHandler, Touchable } from '../ui/Touchable';

const MAX_BADGE_FONT_SCALE = 1.15;

interface WorkoutRowProps {
  /** A weekday or a day of the month, in the badge at the start of the row. */
  day: string;
  /** Shown under a day of the month. */
  month?: string;
  isToday: boolean;
  title: string;
  subtitle: string;
  onPress: PressHandler;
}

/** A planned or a logged workout, after a badge with its day. */
export function WorkoutRow({ day, month, isToday, title, subtitle, onPress }: WorkoutRowProps): ReactNode {
  const { colors } = useTheme();
  const badgeTextProps = {
    color: isToday ? 'onPrimary' : 'text',
    maxFontSizeMultiplier: MAX_BADGE_FONT_SCALE,
  } as const;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column
        align="center"
        justify="center"
        style={[styles.badge, { backgroundColor: isToday ? colors.primary : colors.fill }]}
      >
        <Text variant={month === undefined ? 'captionStrong' : 'bodyStrong'} {...badgeTextProps}>
          {day}
        </Text>
        {month !== undefined && (
          <Text variant="micro" {...badgeTextProps}>
            {month}
          </Text>
        )}
      </Column>
      <Column grow>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  badge: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.field },
});
