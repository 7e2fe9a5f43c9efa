import { createRefusal } from '@dayring/core/api/apiError';
import type { ResponseOf } from '@dayring/core/api/contract';
import type { FriendList, PlayerReference, requestFriendContract } from '@dayring/core/arena/socialContracts';
import { without } from 'es-toolkit';

import { getPlayers, type PlayerDocument } from './documents';
import { readPlayerReferences, requireOtherPlayer, requirePlayer, writePlayer } from './players';
import { readQuery } from './readDocuments';
import type { CallContext } from '../server/createCallable';

/** Another player is in at most one of these lists. */
export const FRIEND_FIELDS = ['friendIds', 'incomingRequestIds', 'outgoingRequestIds'] as const;
type FriendField = (typeof FRIEND_FIELDS)[number];

/** Friends and requests together. */
const MAX_FRIEND_COUNT = 100;

export async function listFriends(
  _request: unknown,
  { firestore, uid }: CallContext<'account'>,
): Promise<FriendList> {
  const player = await requirePlayer(firestore, uid);
  const [friends, incomingRequests, outgoingRequests] = await Promise.all([
    readPlayerReferences(firestore, player.friendIds),
    readPlayerReferences(firestore, player.incomingRequestIds),
    readPlayerReferences(firestore, player.outgoingRequestIds),
  ]);
  return { friendCode: player.friendCode, friends, incomingRequests, outgoingRequests };
}

/** Two players who request each other become friends at once. */
export function requestFriend(
  { code }: { code: string },
  { firestore, uid }: CallContext<'account'>,
): Promise<ResponseOf<typeof requestFriendContract>> {
  return firestore.runTransaction(async (transaction) => {
    const sender = await requirePlayer(firestore, uid, transaction);
    if (code === sender.friendCode) throw createRefusal('ownCode', "code is the caller's own");
    const [recipient] = await readQuery(
      getPlayers(firestore).where('friendCode', '==', code).limit(1),
      transaction,
    );
    // A blocked sender gets the same reply as for an unknown code.
    if (recipient === undefined || recipient.blockedPlayerIds.includes(uid)) {
      throw createRefusal('codeNotFound', 'code belongs to no player');
    }
    if (sender.blockedPlayerIds.includes(recipient.uid)) {
      throw createRefusal('playerBlocked', 'code belongs to a player whom the caller has blocked');
    }
    checkFriendLimit(unlinkPlayer(sender, recipient.uid));
    checkFriendLimit(unlinkPlayer(recipient, uid));

    const isFriend = [...sender.friendIds, ...sender.incomingRequestIds].includes(recipient.uid);
    writePlayer(
      firestore,
      linkPlayer(sender, isFriend ? 'friendIds' : 'outgoingRequestIds', recipient.uid),
      transaction,
    );
    writePlayer(
      firestore,
      linkPlayer(recipient, isFriend ? 'friendIds' : 'incomingRequestIds', uid),
      transaction,
    );
    return { nickname: recipient.nickname, isFriend };
  });
}

export function acceptFriend({ nickname }: PlayerReference, context: CallContext<'account'>): Promise<void> {
  const { firestore, uid } = context;
  return firestore.runTransaction(async (transaction) => {
    const player = await requirePlayer(firestore, uid, transaction);
    const sender = await requireOtherPlayer(context, nickname, transaction);
    if (player.friendIds.includes(sender.uid)) return;
    if (!player.incomingRequestIds.includes(sender.uid)) {
      throw createRefusal('playerNotFound', 'nickname has sent the caller no request');
    }
    writePlayer(firestore, linkPlayer(player, 'friendIds', sender.uid), transaction);
    writePlayer(firestore, linkPlayer(sender, 'friendIds', uid), transaction);
  });
}

export function removeFriend({ nickname }: PlayerReference, context: CallContext<'account'>): Promise<void> {
  const { firestore, uid } = context;
  return firestore.runTransaction(async (transaction) => {
    const player = await requirePlayer(firestore, uid, transaction);
    const friend = await requireOtherPlayer(context, nickname, transaction);
    writePlayer(firestore, unlinkPlayer(player, friend.uid), transaction);
    writePlayer(firestore, unlinkPlayer(friend, uid), transaction);
  });
}

/** Returns `player` without a friendship or a request with `otherUid`. */
export function unlinkPlayer(player: PlayerDocument, otherUid: string): PlayerDocument {
  return {
    ...player,
    friendIds: without(player.friendIds, otherUid),
    incomingRequestIds: without(player.incomingRequestIds, otherUid),
    outgoingRequestIds: without(player.outgoingRequestIds, otherUid),
  };
}

function linkPlayer(player: PlayerDocument, field: FriendField, otherUid: string): PlayerDocument {
  const unlinkedPlayer = unlinkPlayer(player, otherUid);
  return { ...unlinkedPlayer, [field]: [...unlinkedPlayer[field], otherUid] };
}

function checkFriendLimit(player: PlayerDocument): void {
  if (FRIEND_FIELDS.flatMap((field) => player[field]).length >= MAX_FRIEND_COUNT) {
    throw createRefusal('friendLimit', `A player can have at most ${MAX_FRIEND_COUNT} friends and requests`);
  }
}
