import type { Streak } from '@dayring/core/streak/replayStreak';
import { addDays } from '@dayring/core/time/localDate';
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
import { useToday } from '../../hooks/app/useClock';
import { useLastDefined } from '../../hooks/app/useLastDefined';
import { useDayStatuses, useRepairOffer, useStreak } from '../../hooks/streak/useStreak';

export function StreakScreen(): ReactNode {
  const { t } = useTranslation(['streak', 'common']);
  const streak = useLastDefined(useStreak());
  const repairOffer = useRepairOffer();
  const yesterday = addDays(useToday(), -1);
  const isYesterdayCovered = useDayStatuses([yesterday])?.[yesterday] === 'covered';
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
        message={t(getMessageKey(streak, isYesterdayCovered))}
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

function getMessageKey(
  { current, isTodaySuccessful }: Streak,
  isYesterdayCovered: boolean,
): 'todayDone' | 'todayAfterShield' | 'todayOpen' | 'todayFirst' {
  if (isTodaySuccessful) return 'todayDone';
  if (isYesterdayCovered) return 'todayAfterShield';
  return current > 0 ? 'todayOpen' : 'todayFirst';
}
