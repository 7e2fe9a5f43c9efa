import { listFriendsContract } from '@dayring/core/arena/socialContracts';
import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArenaGate } from '../../components/arena/ArenaGate';
import { AddFriendSheet } from '../../components/arena/friends/AddFriendSheet';
import { FriendGroups } from '../../components/arena/friends/FriendGroups';
import { InviteCard } from '../../components/arena/InviteCard';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useArenaQuery } from '../../hooks/arena/useArenaQuery';

/** An invite link supplies `code`. The request is sent only when the user confirms it. */
export function FriendsScreen({ route }: StaticScreenProps<{ code?: string } | undefined>): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const query = useArenaQuery(listFriendsContract, {});
  const [isAdding, setIsAdding] = useState(false);
  const linkCode = route.params?.code;

  function closeSheet(): void {
    setIsAdding(false);
    navigation.dispatch(CommonActions.setParams({ code: undefined }));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('friends.title')} />}
      footer={
        query.isSuccess && (
          <Button icon="person-add" label={t('friends.add')} onPress={() => setIsAdding(true)} />
        )
      }
    >
      <ArenaGate query={query}>
        {(friendList) => (
          <>
            <InviteCard kind="friend" code={friendList.friendCode} />
            <FriendGroups friendList={friendList} />
          </>
        )}
      </ArenaGate>
      {query.data && (isAdding || linkCode !== undefined) && (
        <AddFriendSheet key={linkCode} initialCode={linkCode ?? ''} onClose={closeSheet} />
      )}
    </Screen>
  );
}
