import type { Streak } from '@dayring/core/streak/replayStreak';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RepairNotice } from '../../components/streak/RepairNotice';
import { ShieldCard } from '../../components/streak/ShieldCard';
import { StreakCalendar } from '../../components/streak/StreakCalendar';
import { HeroCard } from '../../components/ui/HeroCard';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonList } from '../../components/ui/Skeleton';
import { WALLET_ART } from '../../constants/walletArt';
import { useLastDefined } from '../../hooks/app/useLastDefined';
import { useRepairOffer, useStreak } from '../../hooks/streak/useStreak';

export function StreakScreen(): ReactNode {
  const { t } = useTranslation(['streak', 'common']);
  const streak = useLastDefined(useStreak());
  const repairOffer = useRepairOffer();
  const header = <ScreenHeader title={t('title')} />;
  if (streak === undefined)
    return (
      <Screen header={header}>
        <SkeletonList />
      </Screen>
    );

  return (
    <Screen header={header}>
      <HeroCard
        art={WALLET_ART.daySuccess}
        value={streak.current}
        unit={t('inARow', { count: streak.current })}
        message={t(getMessageKey(streak))}
      />
      {repairOffer && <RepairNotice {...repairOffer} />}
      <ShieldCard streak={streak} />
      <StreakCalendar />
      <ListGroup>
        <ListRow
          art={WALLET_ART.achievement}
          title={t('best')}
          value={t('common:dayCount', { count: streak.best })}
        />
      </ListGroup>
      <ListGroup title={t('rules.title')}>
        <ListRow art={WALLET_ART.daySuccess} title={t('rules.entry')} subtitle={t('rules.entryDetail')} />
        <ListRow art={WALLET_ART.shield} title={t('rules.shield')} subtitle={t('rules.shieldDetail')} />
        <ListRow art={WALLET_ART.repair} title={t('rules.repair')} subtitle={t('rules.repairDetail')} />
      </ListGroup>
    </Screen>
  );
}

function getMessageKey({ current, isTodaySuccessful }: Streak): 'todayDone' | 'todayOpen' | 'todayFirst' {
  if (isTodaySuccessful) return 'todayDone';
  return current > 0 ? 'todayOpen' : 'todayFirst';
}
