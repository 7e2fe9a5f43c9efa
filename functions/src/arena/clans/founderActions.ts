import { createRefusal } from '@dayring/core/api/apiError';
import type { ClanFields } from '@dayring/core/arena/clanContracts';
import type { PlayerReference } from '@dayring/core/arena/socialContracts';
import type { Transaction } from 'firebase-admin/firestore';

import { deleteClan, removeFromClan, writeClan } from './membership';
import { readClan } from './readClans';
import type { CallContext } from '../../server/createCallable';
import type { ClanDocument, PlayerDocument } from '../documents';
import { requireOtherPlayer, requirePlayer } from '../players';
import { reserveName } from '../reserveName';

const MAX_REMOVED_ID_COUNT = 200;

/** Runs `operation` in a transaction on the clan of which the caller is the founder. */
function runAsFounder(
  { firestore, uid }: CallContext<'account'>,
  operation: (clan: ClanDocument, transaction: Transaction) => Promise<void>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { clanId } = await requirePlayer(firestore, uid, transaction);
    const clan = clanId === null ? undefined : await readClan(firestore, clanId, transaction);
    if (clan?.ownerId !== uid) throw createRefusal('notFounder', 'The caller is not the founder of a clan');
    await operation(clan, transaction);
  });
}

export function updateClan({ name, emblem }: ClanFields, context: CallContext<'account'>): Promise<void> {
  return runAsFounder(context, async (clan, transaction) => {
    await reserveName(
      context.firestore,
      { collection: 'clanNames', holderId: clan.id, name, previousName: clan.name },
      transaction,
    );
    writeClan(context.firestore, { ...clan, name, emblem }, transaction);
  });
}

export function removeMember({ nickname }: PlayerReference, context: CallContext<'account'>): Promise<void> {
  return runAsFounder(context, async (clan, transaction) => {
    const member = await requireOtherPlayer(context, nickname, transaction);
    checkMembership(member, clan);
    const removedIds = [...clan.removedIds, member.uid].slice(-MAX_REMOVED_ID_COUNT);
    removeFromClan(context.firestore, { ...clan, removedIds }, member.uid, transaction);
  });
}

export function transferClan({ nickname }: PlayerReference, context: CallContext<'account'>): Promise<void> {
  return runAsFounder(context, async (clan, transaction) => {
    const member = await requireOtherPlayer(context, nickname, transaction);
    checkMembership(member, clan);
    writeClan(context.firestore, { ...clan, ownerId: member.uid }, transaction);
  });
}

export function disbandClan(_request: unknown, context: CallContext<'account'>): Promise<void> {
  return runAsFounder(context, async (clan, transaction) => deleteClan(context.firestore, clan, transaction));
}

function checkMembership(player: PlayerDocument, clan: ClanDocument): void {
  if (player.clanId !== clan.id)
    throw createRefusal('playerNotFound', `nickname is not a member of clan ${clan.id}`);
}
