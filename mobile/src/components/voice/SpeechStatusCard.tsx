import globeArt from '@lobehub/fluent-emoji-3d/assets/1f310.webp';
import microphoneArt from '@lobehub/fluent-emoji-3d/assets/1f399-fe0f.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelMeter } from './LevelMeter';
import { VoiceCard } from './VoiceCard';
import type { SpeechInput, SpeechProblem } from '../../hooks/voice/useSpeechInput';
import { useVoiceLocale } from '../../hooks/voice/useVoiceLocale';
import { ArtTile } from '../ui/Art';
import type { Action } from '../ui/Button';
import { Text } from '../ui/Text';

const LANGUAGE_PROBLEMS: readonly SpeechProblem[] = [
  'languageMissing',
  'languageDownloading',
  'downloadFailed',
  'dictationOff',
];

/** The live transcript, or why listening did not work. It renders nothing while idle. */
export function SpeechStatusCard({ input }: { input: SpeechInput }): ReactNode {
  const { t } = useTranslation(['voice', 'common', 'settings']);
  const language = t(`settings:language.${useVoiceLocale()}`);
  const { state, level, cancelListening } = input;
  if (state.status === 'idle') return null;

  if (state.status === 'listening') {
    return (
      <VoiceCard isListening leading={<LevelMeter level={level} />} onClose={cancelListening}>
        <Text variant="cardTitle" numberOfLines={6}>
          {state.transcript || t('listening')}
        </Text>
        {state.transcript === '' && (
          <Text variant="caption" color="textSecondary">
            {t('examples')}
          </Text>
        )}
      </VoiceCard>
    );
  }

  const { problem } = state;
  const settingsAction = { label: t('common:openSettings'), onPress: input.openSystemSettings };
  const actions: Partial<Record<SpeechProblem, Action>> = {
    permissionDenied: settingsAction,
    dictationOff: settingsAction,
    languageMissing: { label: t('download'), onPress: input.downloadLanguage },
    downloadFailed: { label: t('common:retry'), onPress: input.downloadLanguage },
  };
  return (
    <VoiceCard
      leading={<ArtTile source={LANGUAGE_PROBLEMS.includes(problem) ? globeArt : microphoneArt} />}
      action={actions[problem]}
      onClose={cancelListening}
    >
      <Text role="alert" variant="bodyStrong">
        {t(`problems.${problem}.title`)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t(`problems.${problem}.message`, { language })}
      </Text>
    </VoiceCard>
  );
}
