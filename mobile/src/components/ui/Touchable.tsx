import { type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.35;

/** While a returned promise is pending, further presses are ignored. */
export type PressHandler = () => unknown;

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
  const isHandlingPress = useRef(false);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
  }));

  function handlePress(): void {
    if (isHandlingPress.current) return;
    haptics.play('press');
    const result = onPress();
    if (result instanceof Promise) {
      isHandlingPress.current = true;
      void result.finally(() => (isHandlingPress.current = false));
    }
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
