import type { Achievement } from '@dayring/core/arena/achievements';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACHIEVEMENT_ART } from '../../../constants/achievementArt';
import { spacing } from '../../../constants/tokens';
import { WALLET_ART } from '../../../constants/walletArt';
import { Art } from '../../ui/Art';
import { Ring } from '../../ui/Ring';

/** An achievement's picture in a ring that closes as it is earned. */
export function AchievementBadge({
  achievement: { id, value, threshold, status },
  size,
}: {
  achievement: Achievement;
  size: number;
}): ReactNode {
  const isLocked = status === 'locked';
  return (
    <View>
      <Ring
        progress={value / threshold}
        size={size}
        thickness={size / 16}
        color={isLocked ? 'textSecondary' : 'carbs'}
      >
        <View style={isLocked && styles.locked}>
          <Art source={ACHIEVEMENT_ART[id]} size={size * 0.56} />
        </View>
      </Ring>
      {status === 'unclaimed' && (
        <View style={styles.coin}>
          <Art source={WALLET_ART.coin} size={size / 3} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  locked: { opacity: 0.3 },
  coin: { position: 'absolute', top: 0, right: -spacing.xs },
});
