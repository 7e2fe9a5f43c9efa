import { getWeekMovement } from '@dayring/core/challenge/challenge';
import thinkingArt from '@lobehub/fluent-emoji-3d/assets/1f914.webp';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BestsCard } from '../../components/challenge/BestsCard';
import { ResultBanner } from '../../components/challenge/ResultBanner';
import { StandingCard } from '../../components/challenge/StandingCard';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Row } from '../../components/ui/Stack';
import { StateMessage } from '../../components/ui/StateMessage';
import { useChallenge } from '../../hooks/challenge/useChallenge';
import type { AttemptOutcome } from '../../hooks/challenge/useSaveAttempt';

export function ChallengeResultScreen({ route }: StaticScreenProps<AttemptOutcome>): ReactNode {
  const { t } = useTranslation('challenge');
  const navigation = useNavigation();
  const { weekId, repCount } = route.params;
  const currentWeekId = useChallenge().weekId;

  function startNextAttempt(): void {
    navigation.dispatch(StackActions.replace('ChallengeAttempt', { weekId: currentWeekId }));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('result.title')} />}
      footer={
        <Row gap="sm">
          <Button
            variant={repCount === 0 ? 'primary' : 'secondary'}
            label={t('result.goAgain')}
            onPress={startNextAttempt}
            style={styles.button}
          />
          <Button
            variant={repCount === 0 ? 'secondary' : 'primary'}
            label={t('result.done')}
            onPress={() => navigation.dispatch(StackActions.popToTop())}
            style={styles.button}
          />
        </Row>
      }
    >
      {repCount === 0 ? (
        <StateMessage
          art={thinkingArt}
          title={t('result.noReps')}
          message={t(`movements.${getWeekMovement(weekId)}.rule`)}
        />
      ) : (
        <>
          <ResultBanner {...route.params} />
          <BestsCard weekId={weekId} />
          <StandingCard weekId={weekId} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
