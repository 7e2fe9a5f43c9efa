import type { WeekId } from '@dayring/core/arena/week';
import { getWeekMovement } from '@dayring/core/challenge/challenge';
import { isUnderWay } from '@dayring/core/challenge/liveAttempt';
import diskArt from '@lobehub/fluent-emoji-3d/assets/1f4be.webp';
import cameraArt from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import { StackActions, type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptOverlay } from '../../components/challenge/AttemptOverlay';
import { AttemptPanel } from '../../components/challenge/AttemptPanel';
import { PoseViewfinder } from '../../components/challenge/PoseViewfinder';
import { Button } from '../../components/ui/Button';
import { PermissionGate } from '../../components/ui/PermissionGate';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { THEMES } from '../../constants/themes';
import { ThemeProvider } from '../../context/ThemeContext';
import { useHardwareBack } from '../../hooks/app/useHardwareBack';
import { useLiveAttempt } from '../../hooks/challenge/useLiveAttempt';
import { useSaveAttempt } from '../../hooks/challenge/useSaveAttempt';

export function ChallengeAttemptScreen({ route }: StaticScreenProps<{ weekId: WeekId }>): ReactNode {
  const { t } = useTranslation(['challenge', 'common']);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { weekId } = route.params;
  const movement = getWeekMovement(weekId);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { saveAttempt, unsavedAttempt } = useSaveAttempt(weekId, (outcome) =>
    navigation.dispatch(StackActions.replace('ChallengeResult', outcome)),
  );
  const { status, addFrame, finishEarly } = useLiveAttempt(movement, saveAttempt);

  // Leaving an attempt that is under way keeps its reps.
  const exitAction = isUnderWay(status.phase)
    ? { label: t('attempt.finish'), onPress: finishEarly }
    : { label: t('common:cancel'), onPress: () => navigation.goBack() };
  useHardwareBack(exitAction.onPress);

  function handleCameraError(): void {
    setHasCameraFailed(true);
    finishEarly();
  }

  function renderContent(): ReactNode {
    if (unsavedAttempt !== null) {
      const action = { label: t('common:retry'), onPress: () => saveAttempt(unsavedAttempt) };
      return (
        <StateMessage
          art={diskArt}
          title={t('reps', { count: status.repCount })}
          message={t('attempt.saveFailed')}
          action={action}
        />
      );
    }
    if (hasCameraFailed) {
      const action = { label: t('common:retry'), onPress: () => setHasCameraFailed(false) };
      return (
        <StateMessage
          art={cameraArt}
          title={t('attempt.cameraFailed.title')}
          message={t('attempt.cameraFailed.message')}
          action={action}
        />
      );
    }
    return (
      <PermissionGate
        name="camera"
        art={cameraArt}
        title={t('attempt.permission.title')}
        message={t('attempt.permission.message')}
      >
        <PoseViewfinder isFramed={status.framing === 'good'} onFrame={addFrame} onError={handleCameraError}>
          <AttemptOverlay movement={movement} status={status} />
        </PoseViewfinder>
        <AttemptPanel movement={movement} status={status} />
      </PermissionGate>
    );
  }

  return (
    <ThemeProvider theme={THEMES.dark}>
      {isFocused && <StatusBar style="light" />}
      <Screen
        header={<ScreenHeader title={t(`movements.${movement}.title`)} onBack={exitAction.onPress} />}
        footer={<Button variant="secondary" {...exitAction} />}
      >
        {renderContent()}
      </Screen>
    </ThemeProvider>
  );
}
