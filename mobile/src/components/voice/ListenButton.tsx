import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion, radius } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import type { SpeechInput } from '../../hooks/voice/useSpeechInput';
import { IconButton } from '../ui/IconButton';

interface ListenButtonProps {
  input: SpeechInput;
  size: number;
  onPress: () => void;
  disabled?: boolean;
}

/** The round microphone. While it listens, it is a stop button in a halo that follows the input level. */
export function ListenButton({
  input: { state, level },
  size,
  onPress,
  disabled,
}: ListenButtonProps): ReactNode {
  const { t } = useTranslation('voice');
  const { colors } = useTheme();
  const isListening = state.status === 'listening';
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(1.1 + 0.22 * level.get(), motion.spring) }],
  }));

  return (
    <View>
      {isListening && (
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colors.accent }, haloStyle]}
        />
      )}
      <IconButton
        variant="primary"
        size={size}
        icon={isListening ? 'stop' : 'mic'}
        label={t(isListening ? 'stop' : 'listen')}
        disabled={disabled}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: radius.round, opacity: 0.6 },
});
