import { listBattlesContract } from '@dayring/core/arena/clanContracts';
import { EARNING_COINS } from '@dayring/core/wallet/earnings';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArenaGate } from '../../components/arena/ArenaGate';
import { BattleCard } from '../../components/arena/clan/BattleCard';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { ARENA_ART } from '../../constants/arenaArt';
import { WALLET_ART } from '../../constants/walletArt';
import { useToday } from '../../hooks/app/useClock';
import { useArenaQuery } from '../../hooks/arena/useArenaQuery';

export function BattlesScreen({ route }: StaticScreenProps<{ clanId: string }>): ReactNode {
  const { t } = useTranslation('arena');
  const query = useArenaQuery(listBattlesContract, { clanId: route.params.clanId, today: useToday() });
  return (
    <Screen header={<ScreenHeader title={t('battle.history')} />}>
      <ArenaGate query={query}>
        {({ battles }) =>
          battles.length === 0 ? (
            <StateMessage
              art={ARENA_ART.swords}
              title={t('battle.emptyTitle')}
              message={t('battle.noneMessage')}
            />
          ) : (
            <>
              {battles.map((battle) => (
                <BattleCard key={battle.id} battle={battle} />
              ))}
              <Notice
                art={WALLET_ART.coin}
                title={t('battle.reward', { count: EARNING_COINS.battleWin })}
                message={t('battle.rules')}
              />
            </>
          )
        }
      </ArenaGate>
    </Screen>
  );
}
