import type { ArenaOverview } from '@dayring/core/arena/arenaContracts';
import { findBestImprovement, getAvailablePoints } from '@dayring/core/arena/dayScore';
import { EARNING_COINS } from '@dayring/core/wallet/earnings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DuelMatchup } from './DuelMatchup';
import { useCurrentDuel } from '../../../hooks/arena/useCurrentDuel';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { CardHeading } from '../CardHeading';

export function DuelCard({ overview }: { overview: ArenaOverview }): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const currentDuel = useCurrentDuel(overview);
  const { duel, dayScore } = currentDuel;

  function getHint(): string {
    if (duel === null) return t('duel.invitation', { count: EARNING_COINS.duelWin });
    if (duel.result !== 'pending') return t('duel.oneADay');
    const part = dayScore && findBestImprovement(dayScore);
    if (!dayScore || !part) return t('duel.nothingLeft');
    return t('duel.hint', { action: t(`duel.actions.${part}`), count: getAvailablePoints(dayScore, part) });
  }

  return (
    <Card gap="sm" onPress={() => navigation.navigate('Duel')}>
      <CardHeading title={t('duel.title')} caption={t(`duel.status.${duel?.result ?? 'notStarted'}`)} />
      <DuelMatchup nickname={overview.nickname} currentDuel={currentDuel} />
      <Text variant="caption" color="textSecondary">
        {getHint()}
      </Text>
    </Card>
  );
}
