import {
  type Board,
  BOARDS,
  getLeaderboardContract,
  setLeaderboardContract,
} from '@dayring/core/arena/socialContracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArenaGate } from '../../components/arena/ArenaGate';
import { Standings } from '../../components/arena/leaderboard/Standings';
import { ListGroup, SwitchRow } from '../../components/ui/List';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StateMessage } from '../../components/ui/StateMessage';
import { ARENA_ART } from '../../constants/arenaArt';
import { useArenaMutation } from '../../hooks/arena/useArenaMutation';
import { useArenaQuery } from '../../hooks/arena/useArenaQuery';

export function LeaderboardsScreen(): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const [board, setBoard] = useState<Board>('global');
  const query = useArenaQuery(getLeaderboardContract, { board });
  const toggle = useArenaMutation(setLeaderboardContract);
  const options = BOARDS.map((value) => ({ value, label: t(`leaderboards.${value}.name`) }));

  return (
    <Screen header={<ScreenHeader title={t('leaderboards.title')} />}>
      <SegmentedControl label={t('leaderboards.title')} options={options} value={board} onChange={setBoard} />
      <ArenaGate query={query}>
        {({ leaderboard }) => (
          <>
            <ListGroup>
              <SwitchRow
                title={t(`leaderboards.${board}.switch`)}
                isOn={leaderboard !== null}
                disabled={toggle.isPending}
                onChange={(isOn) => toggle.run({ board, isOn })}
              />
            </ListGroup>
            {board === 'friends' && leaderboard?.rows.length === 1 && (
              <Notice
                art={ARENA_ART.handshake}
                title={t('leaderboards.aloneTitle')}
                message={t('leaderboards.aloneMessage')}
                action={{ label: t('friends.add'), onPress: () => navigation.navigate('Friends') }}
              />
            )}
            {leaderboard ? (
              <Standings leaderboard={leaderboard} />
            ) : (
              <StateMessage
                art={board === 'global' ? ARENA_ART.globe : ARENA_ART.handshake}
                title={t(`leaderboards.${board}.offTitle`)}
                message={t('leaderboards.offMessage')}
              />
            )}
          </>
        )}
      </ArenaGate>
    </Screen>
  );
}
