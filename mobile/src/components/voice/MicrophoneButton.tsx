import sparklesArt from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListenButton } from './ListenButton';
import { SpeechStatusCard } from './SpeechStatusCard';
import { VoiceCard } from './VoiceCard';
import { motion, sizes, spacing } from '../../constants/tokens';
import { useSpeechInput } from '../../hooks/voice/useSpeechInput';
import { useVoiceAssistant, type VoiceTurn } from '../../hooks/voice/useVoiceAssistant';
import { ArtTile } from '../ui/Art';
import { Text } from '../ui/Text';

/** The button beside the tab bar, and the card that floats above both. */
export function MicrophoneButton(): ReactNode {
  const { turn, runTranscript, dismissTurn } = useVoiceAssistant();
  const input = useSpeechInput(runTranscript);
  const isFocused = useIsFocused();
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.md) + sizes.tabBar + spacing.lg;

  function handlePress(): void {
    dismissTurn();
    input.toggleListening();
  }

  return (
    <>
      {input.isOffered && (
        <ListenButton
          input={input}
          size={sizes.tabBar}
          disabled={turn?.reply === null}
          onPress={handlePress}
        />
      )}
      {isFocused && (turn !== null || input.state.status !== 'idle') && (
        <Portal>
          <Animated.View entering={FadeIn.duration(motion.fastMs)} style={[styles.panel, { bottom }]}>
            {turn === null ? (
              <SpeechStatusCard input={input} />
            ) : (
              <TurnCard turn={turn} onClose={dismissTurn} />
            )}
          </Animated.View>
        </Portal>
      )}
    </>
  );
}

function TurnCard({
  turn: { transcript, reply },
  onClose,
}: {
  turn: VoiceTurn;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('voice');
  return (
    <VoiceCard leading={<ArtTile source={sparklesArt} />} action={reply?.action} onClose={onClose}>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {transcript}
      </Text>
      <Text variant="bodyStrong">{reply?.text ?? t('working')}</Text>
    </VoiceCard>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: spacing.md, right: spacing.md },
});
