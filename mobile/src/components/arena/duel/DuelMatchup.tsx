import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ARENA_ART, getAvatarArt } from '../../../constants/arenaArt';
import type { CurrentDuel } from '../../../hooks/arena/useCurrentDuel';
import { Matchup } from '../Matchup';

interface DuelMatchupProps {
  nickname: string;
  currentDuel: CurrentDuel;
  isLarge?: boolean;
}

export function DuelMatchup({
  nickname,
  currentDuel: { userScore, ghost },
  isLarge,
}: DuelMatchupProps): ReactNode {
  const { t } = useTranslation('arena');
  return (
    <Matchup
      variant={isLarge ? 'large' : 'compact'}
      own={{ art: getAvatarArt(nickname), name: t('you'), score: userScore }}
      opponent={{ art: ARENA_ART.ghost, name: t('duel.ghost'), score: ghost.ghostScore }}
    />
  );
}
