import type { PersonalRecord } from '@dayring/core/workouts/personalRecords';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../constants/tokens';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Card } from '../../ui/Card';
import { Confetti } from '../../ui/Confetti';
import { RecordLabel } from '../history/RecordLabel';

const VISIBLE_MS = 4000;

/** A banner with confetti that takes no touches and leaves by itself, so logging never waits for it. */
export function RecordCelebration({
  record,
  onEnd,
}: {
  record: PersonalRecord;
  onEnd: () => void;
}): ReactNode {
  const { t } = useTranslation('workouts');
  const { haptics } = useServices();
  const { colors } = useTheme();
  const { formatMetric } = useWorkoutFormat();
  const insets = useSafeAreaInsets();
  const endCelebration = useEffectEvent(onEnd);
  const announcement = t('records.new', { value: formatMetric(record.metric, record.value) });

  useEffect(() => {
    haptics.play('success');
    AccessibilityInfo.announceForAccessibility(announcement);
    const timeout = setTimeout(() => endCelebration(), VISIBLE_MS);
    return () => clearTimeout(timeout);
  }, [haptics, announcement]);

  return (
    <Portal>
      <View style={[styles.overlay, { paddingTop: insets.top }]}>
        <Animated.View entering={FadeInUp}>
          <Card style={[styles.banner, { borderColor: colors.carbs }]}>
            <RecordLabel record={record} artSize={36} />
          </Card>
        </Animated.View>
      </View>
      <Confetti />
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: spacing.md, pointerEvents: 'none' },
  banner: { paddingVertical: spacing.sm, borderWidth: 2 },
});
