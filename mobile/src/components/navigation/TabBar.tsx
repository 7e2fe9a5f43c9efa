import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { motion, radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MicrophoneButton } from '../voice/MicrophoneButton';

const TAB_ICONS = {
  Home: 'home',
  Food: 'restaurant',
  Workouts: 'barbell',
  Arena: 'trophy',
  Me: 'person',
} as const;

type TabName = keyof typeof TAB_ICONS;

/** A floating pill with a sliding indicator. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const tabPercent = 100 / state.routes.length;
  const selectedIndex = state.index;
  const indicatorIndex = useDerivedValue(() => withSpring(selectedIndex, motion.spring));
  const indicatorStyle = useAnimatedStyle(() => ({ left: `${indicatorIndex.get() * tabPercent}%` }));

  return (
    <View
      style={[
        styles.bar,
        isNarrow && styles.narrowBar,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.3]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.fill }]}>
        <View role="tablist" style={styles.tabs}>
          <Animated.View
            style={[
              styles.indicator,
              { width: `${tabPercent}%`, backgroundColor: colors.fill },
              indicatorStyle,
            ]}
          />
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              name={route.name as TabName}
              isSelected={index === selectedIndex}
              onPress={() => navigation.navigate(route.name)}
            />
          ))}
        </View>
      </View>
      <MicrophoneButton />
    </View>
  );
}

function Tab({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const color = isSelected ? 'text' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={t(`tabs.${name}`)}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
      {!isNarrow && (
        <Text variant="micro" color={color} numberOfLines={1} allowFontScaling={false}>
          {t(`tabs.${name}`)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  // At 320 pt this leaves each tab the width of a touch target.
  narrowBar: { paddingHorizontal: spacing.sm },
  fade: { top: -spacing.lg, pointerEvents: 'none' },
  pill: {
    flex: 1,
    height: sizes.tabBar,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.round,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.12)',
  },
  tabs: { flex: 1, flexDirection: 'row' },
  indicator: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.round },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
