import { EMPTY_ROUTINE } from '@dayring/core/workouts/routine';
import { getWorkoutAddress } from '@dayring/core/workouts/workout';
import medalArt from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import lifterArt from '@lobehub/fluent-emoji-3d/assets/1f3cb-fe0f.webp';
import fireArt from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import sleepArt from '@lobehub/fluent-emoji-3d/assets/1f634.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoutineTiles } from './RoutineTiles';
import { spacing } from '../../../constants/tokens';
import { useOpenWorkout } from '../../../hooks/workouts/useWorkoutActions';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { useTodayWorkout } from '../../../hooks/workouts/useWorkouts';
import { Art } from '../../ui/Art';
import { Button } from '../../ui/Button';
import { GradientCard } from '../../ui/GradientCard';
import { ProgressBar } from '../../ui/ProgressBar';
import { Skeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import type { StateMessageProps } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';

/** The Workouts tab's main card: what to do today, and the button that does it. */
export function TodayCard(): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const { formatTitle, describeRoutine, describeSummary } = useWorkoutFormat();
  const today = useTodayWorkout();
  const openWorkout = useOpenWorkout();
  if (today === undefined) return <Skeleton height={220} />;

  const emptyWorkoutButton = (
    <Button
      isCompact
      variant="plain"
      icon="add"
      label={t('today.startEmpty')}
      onPress={() => openWorkout(EMPTY_ROUTINE)}
      style={styles.plainButton}
    />
  );

  switch (today.status) {
    case 'active': {
      const { summary } = today;
      const progressText = t('today.progress', { done: summary.setCount, total: summary.plannedSetCount });
      return (
        <CardLayout
          art={fireArt}
          eyebrow={t('today.active')}
          title={formatTitle(summary)}
          message={progressText}
        >
          <ProgressBar
            progress={summary.setCount / Math.max(1, summary.plannedSetCount)}
            label={progressText}
          />
          <Button
            icon="play"
            label={t('today.resume')}
            onPress={() => navigation.navigate('Workout', getWorkoutAddress(summary))}
          />
        </CardLayout>
      );
    }
    case 'planned':
      return (
        <CardLayout
          art={lifterArt}
          eyebrow={t('today.planned')}
          title={formatTitle(today.routine)}
          message={describeRoutine(today.routine)}
        >
          <RoutineTiles routine={today.routine} />
          <Button icon="play" label={t('today.start')} onPress={() => openWorkout(today.routine)} />
          {emptyWorkoutButton}
        </CardLayout>
      );
    case 'logged':
      return (
        <CardLayout
          art={medalArt}
          eyebrow={t('today.logged')}
          title={formatTitle(today.summary)}
          message={describeSummary(today.summary)}
        >
          <Button
            label={t('today.viewSummary')}
            onPress={() => navigation.navigate('WorkoutSummary', getWorkoutAddress(today.summary))}
          />
          {emptyWorkoutButton}
        </CardLayout>
      );
    case 'rest':
      return (
        <CardLayout art={sleepArt} title={t('today.rest')} message={t('today.restMessage')}>
          <Button
            label={t('today.next')}
            onPress={() => navigation.navigate('PlanDay', { weekday: today.nextWeekday })}
          />
          {emptyWorkoutButton}
        </CardLayout>
      );
    case 'noPlan':
      return (
        <CardLayout art={lifterArt} title={t('plan.emptyTitle')} message={t('plan.emptyMessage')}>
          <Button label={t('plan.create')} onPress={() => navigation.navigate('PlanSetup')} />
          {emptyWorkoutButton}
        </CardLayout>
      );
  }
}

interface CardLayoutProps extends Pick<StateMessageProps, 'art' | 'title' | 'message'> {
  eyebrow?: string;
  children: ReactNode;
}

function CardLayout({ art, eyebrow, title, message, children }: CardLayoutProps): ReactNode {
  return (
    <GradientCard>
      <Row gap="md">
        <Column grow gap="xxs">
          {eyebrow !== undefined && <Text variant="caption">{eyebrow}</Text>}
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </Column>
        <Art source={art} size={56} />
      </Row>
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  // A plain button has no box, so its own padding spaces it.
  plainButton: { marginVertical: -spacing.sm },
});
