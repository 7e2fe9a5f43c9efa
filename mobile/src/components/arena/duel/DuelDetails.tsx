import { type ArenaOverview, startDuelContract } from '@dayring/core/arena/arenaContracts';
import { addDays, getTimestamp } from '@dayring/core/time/localDate';
import { EARNING_COINS } from '@dayring/core/wallet/earnings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayScoreBreakdown } from './DayScoreBreakdown';
import { DuelHistory } from './DuelHistory';
import { DuelMatchup } from './DuelMatchup';
import { useServices } from '../../../context/ServicesContext';
import { useToday } from '../../../hooks/app/useClock';
import { useArenaMutation } from '../../../hooks/arena/useArenaMutation';
import { useCountdown } from '../../../hooks/arena/useCountdown';
import { useCurrentDuel } from '../../../hooks/arena/useCurrentDuel';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CardHeading } from '../CardHeading';

export function DuelDetails({ overview }: { overview: ArenaOverview }): ReactNode {
  const { t } = useTranslation('arena');
  const { haptics } = useServices();
  const today = useToday();
  const currentDuel = useCurrentDuel(overview);
  const { duel, ghost, userScore, dayScore } = currentDuel;
  const endsAt = duel?.endsAt ?? getTimestamp(addDays(today, 1), 0);
  const time = useCountdown(endsAt);
  const start = useArenaMutation(startDuelContract, { onSuccess: () => haptics.play('success') });
  const isSettled = duel !== null && duel.result !== 'pending';

  function getTitle(): string {
    if (duel?.result !== 'pending') return t(`duel.status.${duel?.result ?? 'notStarted'}`);
    return userScore >= ghost.ghostScore
      ? t('duel.ahead')
      : t('duel.behind', { count: ghost.ghostScore - userScore });
  }

  return (
    <>
      <Card gap="lg">
        <CardHeading
          title={getTitle()}
          caption={isSettled ? t('duel.finished') : t('countdown.endsIn', { time })}
        />
        <DuelMatchup nickname={overview.nickname} currentDuel={currentDuel} isLarge />
        <Text variant="caption" color="textSecondary" align="center">
          {t(ghost.isDefaultGhost ? 'duel.defaultGhost' : 'duel.medianGhost', {
            tier: t(`tiers.${ghost.tier}`),
          })}
        </Text>
        <Column gap="sm">
          <Button
            icon="flash"
            label={t('duel.start')}
            disabled={duel !== null}
            isLoading={start.isPending}
            onPress={() => start.run({ date: today, endsAt })}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {duel ? t('duel.oneADay') : t('duel.invitation', { count: EARNING_COINS.duelWin })}
          </Text>
        </Column>
      </Card>
      {dayScore && <DayScoreBreakdown score={dayScore} />}
      <DuelHistory duels={overview.duels.filter(({ result }) => result !== 'pending')} />
    </>
  );
}
