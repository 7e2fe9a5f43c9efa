import { type ClanDetails, disbandClanContract, leaveClanContract } from '@dayring/core/arena/clanContracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useArenaMutation } from '../../../hooks/arena/useArenaMutation';
import { IconButton } from '../../ui/IconButton';
import { ActionMenu, type MenuAction } from '../ActionMenu';
import { useModerationActions } from '../useModerationActions';

export function ClanMenuButton({ clan }: { clan: ClanDetails }): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const leave = useArenaMutation(leaveClanContract, { onSuccess: () => navigation.goBack() });
  const disband = useArenaMutation(disbandClanContract, { onSuccess: () => navigation.goBack() });
  const { reportAction, blockAction } = useModerationActions(
    { kind: 'clan', clanId: clan.id },
    clan.isBlocked,
  );

  function getLeaveMessage(): string {
    if (clan.memberCount === 1) return t('clan.leaveMessage.lastMember');
    return t(clan.viewerRole === 'founder' ? 'clan.leaveMessage.founder' : 'clan.leaveMessage.member');
  }

  async function openEditor(): Promise<boolean> {
    navigation.navigate('ClanEditor', { name: clan.name, emblem: clan.emblem });
    return true;
  }

  const editAction: MenuAction = { icon: 'create-outline', title: t('clan.edit'), run: openEditor };
  const leaveAction: MenuAction = {
    icon: 'exit-outline',
    title: t('clan.leave'),
    confirmation: getLeaveMessage(),
    isDestructive: true,
    run: () => leave.run({}),
  };
  const disbandAction: MenuAction = {
    icon: 'trash-outline',
    title: t('clan.disband'),
    confirmation: t('clan.disbandMessage'),
    isDestructive: true,
    run: () => disband.run({}),
  };
  const actionsByRole = {
    founder: [editAction, leaveAction, disbandAction],
    member: [reportAction, leaveAction],
    otherClanMember: [reportAction, blockAction],
    visitor: [reportAction, blockAction],
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('clan.menu')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionMenu
          title={clan.isBlocked ? t('moderation.blockedClan') : clan.name}
          actions={actionsByRole[clan.viewerRole]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
