import { type Achievement, ACHIEVEMENT_CATEGORIES } from '@dayring/core/arena/achievements';
import { EARNING_COINS } from '@dayring/core/wallet/earnings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementGrid } from '../../components/arena/achievements/AchievementGrid';
import { Button } from '../../components/ui/Button';
import { Celebration } from '../../components/ui/Celebration';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonList } from '../../components/ui/Skeleton';
import { ACHIEVEMENT_ART } from '../../constants/achievementArt';
import { ARENA_ART } from '../../constants/arenaArt';
import { useAchievements, useClaimAchievements } from '../../hooks/arena/useAchievements';

export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation('arena');
  const achievements = useAchievements();
  const claimAchievements = useClaimAchievements();
  const [claimed, setClaimed] = useState<Achievement[]>([]);
  const unclaimed = achievements?.filter(({ status }) => status === 'unclaimed') ?? [];
  const lastClaimed = claimed.at(-1);
  const summary =
    achievements &&
    t('achievements.summary', {
      unlockedCount: achievements.filter(({ status }) => status !== 'locked').length,
      totalCount: achievements.length,
    });

  async function claimCoins(): Promise<void> {
    if (await claimAchievements(unclaimed)) setClaimed(unclaimed);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('achievements.title')} subtitle={summary} />}
      footer={
        unclaimed.length > 0 && (
          <Button
            label={t('achievements.claim', { count: unclaimed.length * EARNING_COINS.achievement })}
            onPress={claimCoins}
          />
        )
      }
    >
      {achievements ? (
        ACHIEVEMENT_CATEGORIES.map((category) => (
          <AchievementGrid
            key={category}
            title={t(`achievements.categories.${category}`)}
            achievements={achievements.filter((achievement) => achievement.category === category)}
          />
        ))
      ) : (
        <SkeletonList />
      )}
      {lastClaimed && (
        <Celebration
          art={claimed.length === 1 ? ACHIEVEMENT_ART[lastClaimed.id] : ARENA_ART.medal}
          title={
            claimed.length === 1
              ? t(`achievements.names.${lastClaimed.id}`)
              : t('achievements.claimed', { count: claimed.length })
          }
          message={t('coinsAdded', { count: claimed.length * EARNING_COINS.achievement })}
          onClose={() => setClaimed([])}
        />
      )}
    </Screen>
  );
}
