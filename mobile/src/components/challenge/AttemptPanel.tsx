import type { AttemptStatus } from '@dayring/core/challenge/attemptStatus';
import { ATTEMPT_DURATION_MS, type Movement } from '@dayring/core/challenge/challenge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LargeNumber } from './LargeNumber';
import { spacing } from '../../constants/tokens';
import { useFramingAdvice } from '../../hooks/challenge/useSpeakCue';
import { Ring } from '../ui/Ring';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const FINAL_SECONDS = 10;

/** Below the viewfinder: framing advice at first, then the count and the time. */
export function AttemptPanel({ movement, status }: { movement: Movement; status: AttemptStatus }): ReactNode {
  const { t } = useTranslation('challenge');
  const getAdvice = useFramingAdvice(movement);
  const { phase, framing, repCount, remainingSeconds } = status;

  if (phase === 'framing' || phase === 'countdown') {
    return (
      <Column justify="center" gap="xs" style={styles.panel}>
        <Text aria-live="polite" variant="title" align="center">
          {getAdvice(framing)}
        </Text>
        <Text color="textSecondary" align="center">
          {phase === 'framing' ? t('attempt.framingHint') : t(`movements.${movement}.rule`)}
        </Text>
      </Column>
    );
  }

  return (
    <Row justify="space-between" style={styles.panel}>
      <Column accessible role="group" aria-label={t('reps', { count: repCount })}>
        <LargeNumber value={repCount} />
        <Text variant="bodyStrong" color="textSecondary">
          {t(`movements.${movement}.unit`, { count: repCount })}
        </Text>
      </Column>
      <Ring
        size={104}
        thickness={9}
        initialProgress={1}
        progress={(1000 * remainingSeconds) / ATTEMPT_DURATION_MS}
        color={remainingSeconds <= FINAL_SECONDS ? 'accent' : 'primary'}
      >
        <Column accessible align="center">
          <Text variant="title" isTabular maxFontSizeMultiplier={1}>
            {remainingSeconds}
          </Text>
          <Text variant="micro" color="textSecondary">
            {t('attempt.seconds')}
          </Text>
        </Column>
      </Ring>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Both layouts take the same height, so that the viewfinder keeps its size.
  panel: { minHeight: 124, paddingHorizontal: spacing.sm },
});
