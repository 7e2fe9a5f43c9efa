import { DAYS_PER_SHIELD, type Streak } from '@dayring/core/streak/replayStreak';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WALLET_ART } from '../../constants/walletArt';
import { Celebration } from '../ui/Celebration';

/** Celebrates a shield earned since mounting. It waits for its screen, so it never interrupts logging. */
export function ShieldCelebration({ streak }: { streak: Streak }): ReactNode {
  const { t } = useTranslation('streak');
  const isFocused = useIsFocused();
  const [seenDate, setSeenDate] = useState(streak.lastSuccessDate);

  const hasEarnedShield = streak.isTodaySuccessful && streak.current % DAYS_PER_SHIELD === 0;
  if (!isFocused || !hasEarnedShield || streak.lastSuccessDate === seenDate) return null;
  return (
    <Celebration
      art={WALLET_ART.shield}
      title={t('celebration.title', { count: streak.current })}
      message={t('celebration.message')}
      onClose={() => setSeenDate(streak.lastSuccessDate)}
    />
  );
}
