import type { Cue } from '@dayring/core/challenge/attemptStatus';
import { challengeVoiceOnSetting, type Movement } from '@dayring/core/challenge/challenge';
import type { Framing } from '@dayring/core/challenge/framing';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../app/useLocale';
import { useSettingValue } from '../settings/useSetting';

export function useFramingAdvice(movement: Movement): (framing: Framing) => string {
  const { t } = useTranslation('challenge');
  return (framing) =>
    framing === 'wrongPosture' ? t(`movements.${movement}.posture`) : t(`framing.${framing}`);
}

export function useSpeakCue(movement: Movement): (cue: Cue) => void {
  const { t } = useTranslation('challenge');
  const { speech } = useServices();
  const locale = useLocale();
  const isVoiceOn = useSettingValue(challengeVoiceOnSetting);
  const getAdvice = useFramingAdvice(movement);

  function formatCue(cue: Cue): string {
    switch (cue.kind) {
      case 'number':
        return String(cue.value);
      case 'framing':
        return getAdvice(cue.framing);
      case 'halfRep':
        return t(`movements.${movement}.halfRep`);
      default:
        return t(`cues.${cue.kind}`);
    }
  }

  return (cue) => {
    if (!isVoiceOn) return;
    // Utterances are queued, so fast reps would otherwise be announced later and later.
    speech.stopSpeaking();
    speech.speak(formatCue(cue), locale);
  };
}
