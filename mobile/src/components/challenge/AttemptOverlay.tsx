import type { AttemptStatus } from '@dayring/core/challenge/attemptStatus';
import type { Movement } from '@dayring/core/challenge/challenge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LargeNumber } from './LargeNumber';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useFramingAdvice } from '../../hooks/challenge/useSpeakCue';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const COUNTDOWN_SIZE = 148;

/** What lies over the camera's picture in each phase. */
export function AttemptOverlay({
  movement,
  status,
}: {
  movement: Movement;
  status: AttemptStatus;
}): ReactNode {
  const { t } = useTranslation('challenge');
  const { colors } = useTheme();
  const getAdvice = useFramingAdvice(movement);
  const scrim = { backgroundColor: colors.scrim };

  switch (status.phase) {
    case 'framing':
      return (
        status.framing === 'noBody' && (
          <Column style={styles.outline}>
            <Icon name="body-outline" size={200} />
          </Column>
        )
      );
    case 'countdown':
      return (
        <Column align="center" justify="center" style={[styles.countdown, scrim]}>
          <LargeNumber value={status.countdownSeconds} />
        </Column>
      );
    case 'counting':
      return (
        status.isLastRepHalf && (
          <Column style={[styles.advice, { backgroundColor: colors.carbs }]}>
            <Text variant="heading" color="onPrimary" align="center">
              {t(`movements.${movement}.halfRep`)}
            </Text>
          </Column>
        )
      );
    case 'paused':
      return (
        <Column
          role="alert"
          align="center"
          justify="center"
          gap="sm"
          style={[StyleSheet.absoluteFill, styles.pause, scrim]}
        >
          <Icon name="pause-circle" size={72} />
          <Text variant="title">{t('attempt.paused')}</Text>
          <Text variant="cardTitle" align="center">
            {getAdvice(status.framing)}
          </Text>
          <Text align="center" isTabular>
            {t('attempt.endsIn', { seconds: status.remainingPauseSeconds })}
          </Text>
        </Column>
      );
    case 'finished':
      return null;
  }
}

const styles = StyleSheet.create({
  outline: { opacity: 0.5 },
  countdown: { width: COUNTDOWN_SIZE, height: COUNTDOWN_SIZE, borderRadius: radius.round },
  advice: {
    position: 'absolute',
    bottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  pause: { padding: spacing.lg },
});
