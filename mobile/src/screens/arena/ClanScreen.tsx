import { getClanContract } from '@dayring/core/arena/clanContracts';
import { parseInviteCode } from '@dayring/core/arena/inviteCode';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArenaGate } from '../../components/arena/ArenaGate';
import { ClanMenuButton } from '../../components/arena/clan/ClanMenuButton';
import { ClanOverview } from '../../components/arena/clan/ClanOverview';
import { MissingClan } from '../../components/arena/clan/MissingClan';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useToday } from '../../hooks/app/useClock';
import { useArenaQuery } from '../../hooks/arena/useArenaQuery';

/** `code` can come from a link, so it may be any text. */
export function ClanScreen({ route }: StaticScreenProps<{ code: string }>): ReactNode {
  const { t } = useTranslation('arena');
  const clanId = parseInviteCode(route.params.code);
  if (clanId !== null) return <ClanDetailsScreen clanId={clanId} />;
  return (
    <Screen header={<ScreenHeader title={t('clan.title')} />}>
      <MissingClan />
    </Screen>
  );
}

function ClanDetailsScreen({ clanId }: { clanId: string }): ReactNode {
  const { t } = useTranslation('arena');
  const query = useArenaQuery(getClanContract, { clanId, today: useToday() });
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('clan.title')}
          actions={query.isSuccess && <ClanMenuButton clan={query.data} />}
        />
      }
    >
      <ArenaGate query={query}>{(clan) => <ClanOverview clan={clan} />}</ArenaGate>
    </Screen>
  );
}
