import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShieldCelebration } from './ShieldCelebration';
import { WALLET_ART } from '../../constants/walletArt';
import { useLastDefined } from '../../hooks/app/useLastDefined';
import { useRepairOffer, useStreak } from '../../hooks/streak/useStreak';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Tile } from '../ui/Tile';

export function StreakTile(): ReactNode {
  const { t } = useTranslation(['streak', 'common']);
  const navigation = useNavigation();
  const streak = useLastDefined(useStreak());
  const repairOffer = useRepairOffer();

  if (streak === undefined) {
    return (
      <Column grow>
        <Skeleton height={68} />
      </Column>
    );
  }

  const days = t('common:dayCount', { count: streak.current });
  const usualCaption = streak.current === 0 ? t('start') : t('shieldCount', { count: streak.shields });
  const caption = repairOffer ? t('canRepair') : usualCaption;
  return (
    <>
      <Tile
        art={repairOffer ? WALLET_ART.repair : WALLET_ART.daySuccess}
        title={days}
        caption={caption}
        label={t('tileLabel', { days, caption })}
        onPress={() => navigation.navigate('Streak')}
      />
      <ShieldCelebration streak={streak} />
    </>
  );
}
