import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { type PressHandler, usePressGuard } from './usePressGuard';
import { motion } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.35;

export type { PressHandler };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it springs under the finger, gives a haptic and ignores a double tap. */
export function Touchable({
  onPress,
  style,
  disabled,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const { haptics } = useServices();
  const guardPress = usePressGuard();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
  }));

  function handlePress(): unknown {
    haptics.play('press');
    return onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={() => guardPress(handlePress)}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
