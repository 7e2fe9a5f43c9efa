import targetArt from '@lobehub/fluent-emoji-3d/assets/1f3af.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BodyDiaryTile } from '../../components/bodyDiary/BodyDiaryTile';
import { TabHeader } from '../../components/navigation/TabHeader';
import { GoalReachedNotice } from '../../components/profile/GoalReachedNotice';
import { MorningWeightCard } from '../../components/profile/MorningWeightCard';
import { TargetProposalNotice } from '../../components/profile/TargetProposalNotice';
import { ExpenditureRow } from '../../components/progress/ExpenditureRow';
import { WeekNutritionCard } from '../../components/progress/WeekNutritionCard';
import { WeightTrendCard } from '../../components/progress/WeightTrendCard';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { Row } from '../../components/ui/Stack';
import { WalletTile } from '../../components/wallet/WalletTile';
import { useFormat } from '../../hooks/app/useFormat';
import { useProfile } from '../../hooks/profile/useProfile';

export function AboutMeScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'settings']);
  const navigation = useNavigation();
  const { formatKcal } = useFormat();
  const { targets } = useProfile();

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('settings:title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen header={<TabHeader title={t('title')} actions={settingsButton} />}>
      <MorningWeightCard />
      <GoalReachedNotice />
      <TargetProposalNotice />
      <WeightTrendCard />
      <Row gap="sm" align="stretch">
        <BodyDiaryTile />
        <WalletTile />
      </Row>
      <ListGroup>
        <ListRow
          art={targetArt}
          title={t('goals.title')}
          subtitle={t('goals.perDay', { kcal: formatKcal(targets.kcal) })}
          onPress={() => navigation.navigate('Goals')}
        />
        <ExpenditureRow />
      </ListGroup>
      <WeekNutritionCard />
    </Screen>
  );
}
