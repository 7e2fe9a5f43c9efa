import type { ClanSummary } from '@dayring/core/arena/clan';
import { MAX_CLAN_QUERY_LENGTH } from '@dayring/core/arena/clanContracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArenaGate } from '../../components/arena/ArenaGate';
import { Button } from '../../components/ui/Button';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { Row } from '../../components/ui/Stack';
import { StateMessage } from '../../components/ui/StateMessage';
import { ARENA_ART, EMBLEM_ART } from '../../constants/arenaArt';
import { useClanSearch } from '../../hooks/arena/useClanSearch';

export function ClansScreen(): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const query = useClanSearch(text);
  const isBrowsing = text.trim() === '';
  const canCreate = query.data?.ownClan === null;

  return (
    <Screen
      header={<ScreenHeader title={t('clans.title')} />}
      footer={
        canCreate && (
          <Button icon="add" label={t('clans.create')} onPress={() => navigation.navigate('ClanEditor')} />
        )
      }
    >
      <Row>
        <SearchField
          label={t('clans.search')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_CLAN_QUERY_LENGTH}
        />
      </Row>
      <ArenaGate query={query}>
        {({ clans, ownClan }) => (
          <>
            {isBrowsing && ownClan && <ClanList title={t('clans.own')} clans={[ownClan]} />}
            {clans.length > 0 ? (
              <ClanList
                title={t(isBrowsing ? 'clans.open' : 'clans.results')}
                footnote={t('clans.footnote')}
                clans={clans}
              />
            ) : (
              <StateMessage
                art={isBrowsing ? ARENA_ART.shield : ARENA_ART.magnifier}
                title={t(isBrowsing ? 'clans.emptyTitle' : 'clans.noMatchTitle')}
                message={t(isBrowsing ? 'clans.emptyMessage' : 'clans.noMatchMessage')}
              />
            )}
          </>
        )}
      </ArenaGate>
    </Screen>
  );
}

interface ClanListProps {
  title: string;
  footnote?: string;
  clans: ClanSummary[];
}

function ClanList({ title, footnote, clans }: ClanListProps): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  return (
    <ListGroup title={title} footnote={footnote}>
      {clans.map(({ id, name, emblem, memberCount, weekScore }) => (
        <ListRow
          key={id}
          art={EMBLEM_ART[emblem]}
          title={name}
          subtitle={`${t('clan.memberCount', { count: memberCount })} · ${t('pointCount', { count: weekScore })}`}
          onPress={() => navigation.navigate('Clan', { code: id })}
        />
      ))}
    </ListGroup>
  );
}
