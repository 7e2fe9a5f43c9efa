import { MAX_CLAN_MEMBER_COUNT } from '@dayring/core/arena/clan';
import { type ClanDetails, joinClanContract } from '@dayring/core/arena/clanContracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BattleCard } from './BattleCard';
import { ClanBanner } from './ClanBanner';
import { ClanMembers } from './ClanMembers';
import { ARENA_ART } from '../../../constants/arenaArt';
import { useServices } from '../../../context/ServicesContext';
import { useArenaMutation } from '../../../hooks/arena/useArenaMutation';
import { Button } from '../../ui/Button';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { InviteCard } from '../InviteCard';

export function ClanOverview({ clan }: { clan: ClanDetails }): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const { battle, viewerRole } = clan;
  const isMember = viewerRole === 'founder' || viewerRole === 'member';
  const hasJoinedLate = isMember && battle?.state === 'live' && !battle.isViewerOnRoster;

  return (
    <>
      <ClanBanner clan={clan} />
      {!isMember && <JoinButton clan={clan} />}
      {battle ? (
        <BattleCard battle={battle} footnote={t(hasJoinedLate ? 'battle.joinedLate' : 'battle.scoring')} />
      ) : (
        <Notice art={ARENA_ART.swords} title={t('battle.noneTitle')} message={t('battle.noneMessage')} />
      )}
      {isMember && <InviteCard kind="clan" code={clan.id} />}
      <ClanMembers clan={clan} />
      <ListGroup>
        <ListRow
          icon="time-outline"
          title={t('battle.history')}
          onPress={() => navigation.navigate('Battles', { clanId: clan.id })}
        />
        {isMember && (
          <ListRow
            icon="search"
            title={t('clans.browse')}
            onPress={() => navigation.navigate('Clans', undefined, { pop: true })}
          />
        )}
      </ListGroup>
    </>
  );
}

function JoinButton({ clan }: { clan: ClanDetails }): ReactNode {
  const { t } = useTranslation('arena');
  const { haptics } = useServices();
  const join = useArenaMutation(joinClanContract, { onSuccess: () => haptics.play('success') });
  const isFull = clan.memberCount >= MAX_CLAN_MEMBER_COUNT;
  if (clan.viewerRole === 'otherClanMember' || isFull) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t(isFull ? 'failures.clanFull' : 'failures.alreadyInClan')}
      </Text>
    );
  }
  return (
    <Button label={t('clan.join')} isLoading={join.isPending} onPress={() => join.run({ clanId: clan.id })} />
  );
}
