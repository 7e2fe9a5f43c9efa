import { extendRestTimer, getRemainingSeconds } from '@dayring/core/workouts/restTimer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/tokens';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import { useRestTimer, useSaveRestTimer } from '../../../hooks/workouts/useRestTimer';
import { useSecondsValue } from '../../../hooks/workouts/useSecondsValue';
import { formatClock } from '../../../hooks/workouts/useWorkoutFormat';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Ring } from '../../ui/Ring';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const EXTENSION_SECONDS = 15;

export function RestTimerBar(): ReactNode {
  const { t } = useTranslation('workouts');
  const timer = useRestTimer();
  const saveTimer = useSaveRestTimer();
  const isNarrow = useIsNarrowScreen();
  const remainingSeconds = useSecondsValue((now) => (timer ? getRemainingSeconds(timer, now) : 0));
  if (!timer || remainingSeconds === 0) return null;

  const progress = remainingSeconds / timer.durationSeconds;
  return (
    <Card gap="sm" style={styles.bar}>
      <Ring
        size={isNarrow ? 32 : 42}
        thickness={4}
        color="accent"
        progress={progress}
        initialProgress={progress}
      >
        <Icon name="timer-outline" size={17} />
      </Ring>
      <Column grow accessible role="timer">
        <Text variant="cardTitle" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatClock(remainingSeconds)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t('rest.title')}
        </Text>
      </Column>
      <Chip
        label={t('rest.extend', { seconds: EXTENSION_SECONDS })}
        onPress={() => saveTimer(extendRestTimer(timer, EXTENSION_SECONDS))}
      />
      <Chip label={t('rest.skip')} onPress={() => saveTimer(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
