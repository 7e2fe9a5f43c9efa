import { challengeVoiceOnSetting } from '@dayring/core/challenge/challenge';
import phoneArt from '@lobehub/fluent-emoji-3d/assets/1f4f1.webp';
import speakerArt from '@lobehub/fluent-emoji-3d/assets/1f50a.webp';
import lockArt from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BestsCard } from '../../components/challenge/BestsCard';
import { MovementCard } from '../../components/challenge/MovementCard';
import { StandingCard } from '../../components/challenge/StandingCard';
import { Button } from '../../components/ui/Button';
import { ListGroup, ListRow, SwitchRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useChallenge } from '../../hooks/challenge/useChallenge';
import { useSetting } from '../../hooks/settings/useSetting';

export function ChallengeScreen(): ReactNode {
  const { t } = useTranslation('challenge');
  const navigation = useNavigation();
  const { weekId, movement, remainingDayCount } = useChallenge();
  const [isVoiceOn, setIsVoiceOn] = useSetting(challengeVoiceOnSetting);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={t('daysLeft', { count: remainingDayCount })} />}
      footer={
        <Button
          icon="videocam"
          label={t('setup.openCamera')}
          onPress={() => navigation.navigate('ChallengeAttempt', { weekId })}
        />
      }
    >
      <MovementCard movement={movement} />
      <ListGroup>
        <ListRow
          art={phoneArt}
          title={t('setup.placePhone')}
          subtitle={t(`movements.${movement}.placement`)}
        />
        <ListRow art={lockArt} title={t('setup.privacy.title')} subtitle={t('setup.privacy.message')} />
        <SwitchRow art={speakerArt} title={t('setup.countAloud')} isOn={isVoiceOn} onChange={setIsVoiceOn} />
      </ListGroup>
      <BestsCard weekId={weekId} />
      <StandingCard weekId={weekId} />
    </Screen>
  );
}
