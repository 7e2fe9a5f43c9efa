import type { ClanMember } from '@dayring/core/arena/clan';
import {
  type ClanDetails,
  removeMemberContract,
  transferClanContract,
} from '@dayring/core/arena/clanContracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ARENA_ART, getAvatarArt } from '../../../constants/arenaArt';
import { useArenaMutation } from '../../../hooks/arena/useArenaMutation';
import { Art } from '../../ui/Art';
import { ListGroup, ListRow } from '../../ui/List';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { MenuAction } from '../ActionMenu';
import { PlayerMenu } from '../PlayerMenu';

export function ClanMembers({ clan }: { clan: ClanDetails }): ReactNode {
  const { t } = useTranslation('arena');
  const [selectedMember, setSelectedMember] = useState<ClanMember | null>(null);
  return (
    <ListGroup title={t('clan.members')} footnote={t('clan.membersFootnote')}>
      {clan.members.map((member) => (
        <MemberRow
          key={member.nickname}
          member={member}
          clanScore={clan.weekScore}
          onPress={() => setSelectedMember(member)}
        />
      ))}
      {selectedMember && (
        <MemberMenu
          member={selectedMember}
          isViewerFounder={clan.viewerRole === 'founder'}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </ListGroup>
  );
}

interface MemberRowProps {
  member: ClanMember;
  clanScore: number;
  onPress: () => void;
}

function MemberRow({ member, clanScore, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation('arena');
  const { nickname, weekScore, isFounder, isViewer, isBlocked } = member;
  const percent = clanScore === 0 ? 0 : Math.round((100 * weekScore) / clanScore);
  const labels = [isViewer && t('you'), isFounder && t('clan.founder'), t('clan.share', { percent })];
  return (
    <ListRow
      art={isBlocked ? ARENA_ART.prohibited : getAvatarArt(nickname)}
      title={isBlocked ? t('moderation.blockedPlayer') : nickname}
      subtitle={labels.filter(Boolean).join(' · ')}
      trailing={
        <Row gap="sm">
          {isFounder && <Art source={ARENA_ART.crown} size={20} />}
          <Text variant="cardTitle" isTabular>
            {weekScore}
          </Text>
        </Row>
      }
      onPress={isViewer ? undefined : onPress}
    />
  );
}

interface MemberMenuProps {
  member: ClanMember;
  isViewerFounder: boolean;
  onClose: () => void;
}

function MemberMenu({
  member: { nickname, isBlocked },
  isViewerFounder,
  onClose,
}: MemberMenuProps): ReactNode {
  const { t } = useTranslation('arena');
  const transfer = useArenaMutation(transferClanContract);
  const removal = useArenaMutation(removeMemberContract);
  const founderActions: MenuAction[] = [
    {
      icon: 'key-outline',
      title: t('clan.transfer'),
      confirmation: t('clan.transferMessage'),
      run: () => transfer.run({ nickname }),
    },
    {
      icon: 'person-remove-outline',
      title: t('clan.remove'),
      confirmation: t('clan.removeMessage'),
      isDestructive: true,
      run: () => removal.run({ nickname }),
    },
  ];
  return (
    <PlayerMenu
      nickname={nickname}
      isBlocked={isBlocked}
      actions={isViewerFounder ? founderActions : []}
      onClose={onClose}
    />
  );
}
