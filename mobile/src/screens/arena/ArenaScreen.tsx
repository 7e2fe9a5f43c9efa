import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementsRow } from '../../components/arena/achievements/AchievementsRow';
import { OverviewGate } from '../../components/arena/ArenaGate';
import { DuelCard } from '../../components/arena/duel/DuelCard';
import { PlayerLinks } from '../../components/arena/PlayerLinks';
import { PlayerSettings } from '../../components/arena/PlayerSettings';
import { ProfileScoreCard } from '../../components/arena/score/ProfileScoreCard';
import { WinCelebration } from '../../components/arena/WinCelebration';
import { ChallengeCard } from '../../components/challenge/ChallengeCard';
import { TabHeader } from '../../components/navigation/TabHeader';
import { Screen } from '../../components/ui/Screen';
import { CoinPill } from '../../components/wallet/CoinPill';

export function ArenaScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.Arena')} actions={<CoinPill />} />}>
      <ProfileScoreCard />
      <ChallengeCard />
      <OverviewGate isCompact>
        {(overview) => (
          <>
            <DuelCard overview={overview} />
            <PlayerLinks overview={overview} />
          </>
        )}
      </OverviewGate>
      <AchievementsRow />
      <PlayerSettings />
      <WinCelebration />
    </Screen>
  );
}
