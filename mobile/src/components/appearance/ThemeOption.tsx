import type { ThemeId } from '@dayring/core/settings/appearance';
import { THEME_PRICES } from '@dayring/core/wallet/shop';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { THEMES } from '../../constants/themes';
import { radius, spacing } from '../../constants/tokens';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { type PressHandler, Touchable } from '../ui/Touchable';
import { CoinAmount } from '../wallet/CoinAmount';

interface ThemeOptionProps {
  themeId: ThemeId;
  isOwned: boolean;
  isSelected: boolean;
  onPress: PressHandler;
}

/** A miniature of Home in the colours of `themeId`. */
export function ThemeOption({ themeId, isOwned, isSelected, onPress }: ThemeOptionProps): ReactNode {
  const { t } = useTranslation(['settings', 'wallet']);
  const activeColors = useTheme().colors;
  const { colors, gradient } = THEMES[themeId];
  const name = t(`appearance.themes.${themeId}`);
  const isNarrow = useIsNarrowScreen();
  const price = THEME_PRICES[themeId];
  const borderColor = isSelected ? activeColors.primary : activeColors.border;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isOwned ? name : `${name}, ${t('wallet:coinCount', { count: price })}`}
      onPress={onPress}
      style={[styles.option, { backgroundColor: colors.background, borderColor }]}
    >
      <ThemeProvider theme={THEMES[themeId]}>
        <Row gap="sm" style={[styles.card, { backgroundColor: colors.card }]}>
          <Column grow gap="xs">
            <View style={[styles.titleBar, { backgroundColor: colors.text }]} />
            <View style={[styles.captionBar, { backgroundColor: colors.border }]} />
          </Column>
          <Logo size={30} />
        </Row>
        <Row gap="xs">
          <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.tile} />
          <View style={[styles.button, { backgroundColor: colors.primary }]} />
        </Row>
        <Row justify="space-between" wrap style={styles.caption}>
          <Text variant={isNarrow ? 'captionStrong' : 'bodyStrong'}>{name}</Text>
          {!isOwned && <CoinAmount coins={price} />}
          {isSelected && <Icon name="checkmark-circle" size={20} color="primary" />}
        </Row>
      </ThemeProvider>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: 6, padding: spacing.sm, borderWidth: 2, borderRadius: radius.card },
  card: { padding: 10, borderRadius: 14 },
  titleBar: { width: '55%', height: 9, borderRadius: radius.round },
  captionBar: { width: '80%', height: 6, borderRadius: radius.round },
  tile: { flex: 1, height: 26, borderRadius: radius.round },
  button: { width: 26, height: 26, borderRadius: radius.round },
  caption: { minHeight: 24, paddingHorizontal: spacing.xs },
});
