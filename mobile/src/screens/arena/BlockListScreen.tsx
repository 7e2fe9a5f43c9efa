import {
  listBlocksContract,
  type ModerationTarget,
  setBlockContract,
} from '@dayring/core/arena/socialContracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArenaGate } from '../../components/arena/ArenaGate';
import { Button } from '../../components/ui/Button';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { ARENA_ART, EMBLEM_ART, getAvatarArt } from '../../constants/arenaArt';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { useArenaMutation } from '../../hooks/arena/useArenaMutation';
import { useArenaQuery } from '../../hooks/arena/useArenaQuery';

export function BlockListScreen(): ReactNode {
  const { t } = useTranslation('arena');
  const query = useArenaQuery(listBlocksContract, {});
  return (
    <Screen header={<ScreenHeader title={t('moderation.title')} />}>
      <ArenaGate query={query}>
        {({ players, clans }) =>
          players.length + clans.length === 0 ? (
            <StateMessage
              art={ARENA_ART.shield}
              title={t('moderation.emptyTitle')}
              message={t('moderation.emptyMessage')}
            />
          ) : (
            <ListGroup>
              {players.map(({ nickname }) => (
                <BlockedRow
                  key={nickname}
                  art={getAvatarArt(nickname)}
                  name={nickname}
                  target={{ kind: 'player', nickname }}
                />
              ))}
              {clans.map(({ id, name, emblem }) => (
                <BlockedRow
                  key={id}
                  art={EMBLEM_ART[emblem]}
                  name={name}
                  target={{ kind: 'clan', clanId: id }}
                />
              ))}
            </ListGroup>
          )
        }
      </ArenaGate>
    </Screen>
  );
}

function BlockedRow({
  art,
  name,
  target,
}: {
  art: number;
  name: string;
  target: ModerationTarget;
}): ReactNode {
  const { t } = useTranslation('arena');
  const block = useArenaMutation(setBlockContract);
  const isNarrow = useIsNarrowScreen();
  return (
    <ListRow
      art={isNarrow ? undefined : art}
      title={name}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t('moderation.unblock')}
          disabled={block.isPending}
          onPress={() => block.run({ target, isBlocked: false })}
        />
      }
    />
  );
}
