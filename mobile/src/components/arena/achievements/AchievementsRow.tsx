import { EARNING_COINS } from '@dayring/core/wallet/earnings';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ARENA_ART } from '../../../constants/arenaArt';
import { useAchievements } from '../../../hooks/arena/useAchievements';
import { ListGroup, ListRow } from '../../ui/List';
import { CoinAmount } from '../../wallet/CoinAmount';

export function AchievementsRow(): ReactNode {
  // A tab stays mounted, and recounting the whole diary behind it would slow every write.
  return useIsFocused() ? <CountedRow /> : <LinkRow />;
}

function CountedRow(): ReactNode {
  const { t } = useTranslation('arena');
  const achievements = useAchievements();
  if (achievements === undefined) return <LinkRow />;
  const unlockedCount = achievements.filter(({ status }) => status !== 'locked').length;
  const unclaimedCount = achievements.filter(({ status }) => status === 'unclaimed').length;
  return (
    <LinkRow
      subtitle={t('achievements.summary', { unlockedCount, totalCount: achievements.length })}
      trailing={
        unclaimedCount > 0 ? (
          <CoinAmount coins={unclaimedCount * EARNING_COINS.achievement} isEarned />
        ) : undefined
      }
    />
  );
}

function LinkRow({ subtitle, trailing }: { subtitle?: string; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        art={ARENA_ART.medal}
        title={t('achievements.title')}
        subtitle={subtitle ?? t('achievements.subtitle')}
        trailing={trailing}
        onPress={() => navigation.navigate('Achievements')}
      />
    </ListGroup>
  );
}
