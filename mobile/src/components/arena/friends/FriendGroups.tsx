import {
  acceptFriendContract,
  type FriendList,
  removeFriendContract,
} from '@dayring/core/arena/socialContracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ARENA_ART, getAvatarArt } from '../../../constants/arenaArt';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import { useArenaMutation } from '../../../hooks/arena/useArenaMutation';
import { IconButton } from '../../ui/IconButton';
import { ListGroup, ListRow } from '../../ui/List';
import { Row } from '../../ui/Stack';
import { StateMessage } from '../../ui/StateMessage';
import type { MenuAction } from '../ActionMenu';
import { PlayerMenu } from '../PlayerMenu';

const GROUPS = ['incomingRequests', 'friends', 'outgoingRequests'] as const;

interface SelectedFriend {
  nickname: string;
  group: (typeof GROUPS)[number];
}

export function FriendGroups({ friendList }: { friendList: FriendList }): ReactNode {
  const { t } = useTranslation('arena');
  const [selected, setSelected] = useState<SelectedFriend | null>(null);
  const acceptance = useArenaMutation(acceptFriendContract);
  const isNarrow = useIsNarrowScreen();
  const groups = GROUPS.filter((group) => friendList[group].length > 0);
  if (groups.length === 0) {
    return (
      <StateMessage
        art={ARENA_ART.handshake}
        title={t('friends.emptyTitle')}
        message={t('friends.emptyMessage')}
      />
    );
  }

  return (
    <>
      {groups.map((group) => (
        <ListGroup key={group} title={t(`friends.groups.${group}`)}>
          {friendList[group].map(({ nickname }) => (
            <ListRow
              key={nickname}
              // Beside two buttons, an avatar would break a long nickname in the middle of a word.
              art={isNarrow && group === 'incomingRequests' ? undefined : getAvatarArt(nickname)}
              title={nickname}
              trailing={
                <Row>
                  {group === 'incomingRequests' && (
                    <IconButton
                      icon="checkmark"
                      variant="primary"
                      label={t('friends.accept', { nickname })}
                      disabled={acceptance.isPending}
                      onPress={() => acceptance.run({ nickname })}
                    />
                  )}
                  <IconButton
                    icon="ellipsis-horizontal"
                    variant="plain"
                    label={t('friends.menu', { nickname })}
                    onPress={() => setSelected({ nickname, group })}
                  />
                </Row>
              }
            />
          ))}
        </ListGroup>
      ))}
      {selected && <FriendMenu {...selected} onClose={() => setSelected(null)} />}
    </>
  );
}

function FriendMenu({ nickname, group, onClose }: SelectedFriend & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('arena');
  const removal = useArenaMutation(removeFriendContract);
  const removeAction: MenuAction = {
    icon: 'person-remove-outline',
    title: t(`friends.remove.${group}`),
    confirmation: group === 'friends' ? t('friends.removeMessage') : undefined,
    run: () => removal.run({ nickname }),
  };
  return <PlayerMenu nickname={nickname} actions={[removeAction]} onClose={onClose} />;
}
