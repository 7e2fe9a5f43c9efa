import { EARNING_COINS } from '@dayring/core/wallet/earnings';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ARENA_ART } from '../../constants/arenaArt';
import { useUnseenWin } from '../../hooks/arena/useUnseenWin';
import { Celebration } from '../ui/Celebration';

export function WinCelebration(): ReactNode {
  const { t } = useTranslation('arena');
  const isFocused = useIsFocused();
  const win = useUnseenWin();
  if (!isFocused || win === null) return null;
  return (
    <Celebration
      key={win.reason}
      art={ARENA_ART.trophy}
      title={t(`wins.${win.reason}`)}
      message={t('coinsAdded', { count: EARNING_COINS[win.reason] })}
      onClose={win.markSeen}
    />
  );
}
