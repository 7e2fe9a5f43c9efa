import type { ArenaOverview } from '@dayring/core/arena/arenaContracts';
import type { ClanSummary } from '@dayring/core/arena/clan';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ARENA_ART, EMBLEM_ART, TIER_ART } from '../../constants/arenaArt';
import { ListGroup, ListRow } from '../ui/List';

/** The rows of the Arena tab that lead to the clan, the leaderboards and the friends. */
export function PlayerLinks({ overview }: { overview: ArenaOverview }): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const { clan, battleStatus, battleScore, friendCount, friendRequestCount } = overview;

  function describeClan({ memberCount }: ClanSummary): string {
    const members = t('clan.memberCount', { count: memberCount });
    if (battleStatus === null) return members;
    return `${t(`battle.status.${battleStatus}`)} · ${battleScore ? t('scoreLine', battleScore) : members}`;
  }

  function describeFriends(): string {
    if (friendRequestCount > 0) return t('friends.requestCount', { count: friendRequestCount });
    return friendCount > 0 ? t('friends.friendCount', { count: friendCount }) : t('friends.subtitle');
  }

  return (
    <ListGroup footnote={battleStatus === 'live' && battleScore ? t('battle.hourlyScore') : undefined}>
      {clan ? (
        <ListRow
          art={EMBLEM_ART[clan.emblem]}
          title={clan.name}
          subtitle={describeClan(clan)}
          onPress={() => navigation.navigate('Clan', { code: clan.id })}
        />
      ) : (
        <ListRow
          art={ARENA_ART.shield}
          title={t('clans.title')}
          subtitle={t('clans.subtitle')}
          onPress={() => navigation.navigate('Clans')}
        />
      )}
      <ListRow
        art={TIER_ART.gold}
        title={t('leaderboards.title')}
        subtitle={t('leaderboards.subtitle')}
        onPress={() => navigation.navigate('Leaderboards')}
      />
      <ListRow
        art={ARENA_ART.handshake}
        title={t('friends.title')}
        subtitle={describeFriends()}
        onPress={() => navigation.navigate('Friends')}
      />
    </ListGroup>
  );
}
