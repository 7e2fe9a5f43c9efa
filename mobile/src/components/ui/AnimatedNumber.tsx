import { type ReactNode, useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text, type TextProps } from './Text';
import { motion } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';

/** A whole number that counts to each new value. */
export function AnimatedNumber({
  value,
  ...props
}: Omit<TextProps, 'children'> & { value: number }): ReactNode {
  const { formatNumber } = useFormat();
  const [shownValue, setShownValue] = useState(value);
  const animatedValue = useSharedValue(value);

  useEffect(() => {
    animatedValue.set(withTiming(value, { duration: motion.slowMs, easing: Easing.out(Easing.cubic) }));
  }, [animatedValue, value]);

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setShownValue, current);
    },
  );

  return (
    <Text isTabular {...props}>
      {formatNumber(shownValue)}
    </Text>
  );
}
