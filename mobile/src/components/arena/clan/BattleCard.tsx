import { type Battle, type BattleSide, type BattleStatus, getBattleStatus } from '@dayring/core/arena/battle';
import { addDays } from '@dayring/core/time/localDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ARENA_ART, EMBLEM_ART } from '../../../constants/arenaArt';
import type { ColorName } from '../../../constants/themes';
import { useFormat } from '../../../hooks/app/useFormat';
import { useCountdown } from '../../../hooks/arena/useCountdown';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { CardHeading } from '../CardHeading';
import { Matchup, type Participant } from '../Matchup';

const RESULT_COLORS: Partial<Record<BattleStatus, ColorName>> = {
  win: 'success',
  loss: 'textSecondary',
  draw: 'textSecondary',
};

export function BattleCard({ battle, footnote }: { battle: Battle; footnote?: string }): ReactNode {
  const { t } = useTranslation('arena');
  const { formatDate } = useFormat();
  const { state, weekId, clan, opponent } = battle;
  const time = useCountdown(state === 'scheduled' ? battle.startsAt : battle.endsAt);
  const status = getBattleStatus(battle);
  const title = t(`battle.status.${status}`);
  const week = `${formatDate(weekId, 'dayMonth')} – ${formatDate(addDays(weekId, 6), 'dayMonth')}`;
  if (opponent === null)
    return <Notice art={ARENA_ART.sleep} title={title} message={t('battle.byeMessage', { week })} />;

  const captions = {
    scheduled: t('countdown.startsIn', { time }),
    live: t('countdown.endsIn', { time }),
    done: week,
  };
  const createParticipant = ({ emblem, name, score, isBlocked }: BattleSide): Participant => ({
    art: EMBLEM_ART[emblem],
    name: isBlocked ? t('moderation.blockedClan') : name,
    score: state === 'scheduled' ? null : score,
  });

  return (
    <Card gap="sm">
      <CardHeading title={title} caption={captions[state]} />
      <Matchup
        variant="wide"
        barColor={RESULT_COLORS[status]}
        own={createParticipant(clan)}
        opponent={createParticipant(opponent)}
      />
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Card>
  );
}
