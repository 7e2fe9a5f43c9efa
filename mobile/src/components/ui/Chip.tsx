import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Art } from './Art';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';
import { MAX_FONT_SCALE, radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

const MAX_WIDTH = 260;

interface ChipProps {
  label: string;
  onPress: PressHandler;
  /** Makes the chip a choice. Leave it out for a chip that runs an action. */
  isSelected?: boolean;
  /** Whether several chips of the group can be selected. */
  isMultiple?: boolean;
  art?: number;
  trailingIcon?: IconName;
  /** "card" sits on the screen's background, and "fill" inside a card. */
  variant?: 'card' | 'fill';
  /** Shares a row's width with the other chips in it, with less padding. */
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, isSelected, isMultiple, art, trailingIcon, variant = 'fill', grow } = props;
  const { colors } = useTheme();
  const maxWidth = MAX_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const choiceRole = isMultiple ? 'checkbox' : 'radio';

  return (
    <Touchable
      onPress={onPress}
      role={isSelected === undefined ? 'button' : choiceRole}
      aria-checked={isSelected}
      aria-label={props.accessibilityLabel ?? label}
      style={[styles.touchTarget, grow && styles.grow]}
    >
      <View
        style={[
          styles.chip,
          grow && styles.dense,
          { maxWidth, backgroundColor: colors[isSelected ? 'primary' : variant] },
        ]}
      >
        {art !== undefined && <Art source={art} size={20} />}
        <Text variant="captionStrong" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={17} color={contentColor} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.round,
  },
  grow: { flexGrow: 1 },
  dense: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
