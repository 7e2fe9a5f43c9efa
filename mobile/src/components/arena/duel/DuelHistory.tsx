import type { Duel } from '@dayring/core/arena/duel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ARENA_ART } from '../../../constants/arenaArt';
import { useToday } from '../../../hooks/app/useClock';
import { useFormat } from '../../../hooks/app/useFormat';
import { ListGroup, ListRow } from '../../ui/List';

export function DuelHistory({ duels }: { duels: Duel[] }): ReactNode {
  const { t } = useTranslation('arena');
  const { formatDay } = useFormat();
  const today = useToday();
  if (duels.length === 0) return null;
  return (
    <ListGroup title={t('duel.history')}>
      {duels.map(({ date, result, userScore, ghostScore }) => (
        <ListRow
          key={date}
          art={result === 'win' ? ARENA_ART.trophy : ARENA_ART.ghost}
          title={t(`duel.status.${result}`)}
          subtitle={formatDay(date, today)}
          value={t('scoreLine', { own: userScore, opponent: ghostScore })}
        />
      ))}
    </ListGroup>
  );
}
