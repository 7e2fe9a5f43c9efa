import type { LocalDate } from '@dayring/core/time/localDate';
import { moveWorkout } from '@dayring/core/workouts/editWorkout';
import { ISO_WEEKDAYS, putPlanDay } from '@dayring/core/workouts/planDay';
import { routineSchema } from '@dayring/core/workouts/routine';
import { getWorkoutAddress, type Workout } from '@dayring/core/workouts/workout';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '../../../hooks/diary/useSave';
import { useEditWorkout, useOpenWorkout, useWorkoutExits } from '../../../hooks/workouts/useWorkoutActions';
import { useActiveWorkout } from '../../../hooks/workouts/useWorkouts';
import { PastDateSheet } from '../../diary/PastDateSheet';
import { IconButton } from '../../ui/IconButton';
import { type MenuItem, MenuSheet } from '../MenuSheet';
import { WeekdaySheet } from '../plan/WeekdaySheet';

export function SummaryMenu({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const save = useSave();
  const editWorkout = useEditWorkout(workout);
  const openWorkout = useOpenWorkout();
  const hasActiveWorkout = Boolean(useActiveWorkout());
  const { discardWorkout } = useWorkoutExits(workout);
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | 'saveToPlan' | null>(null);
  const address = getWorkoutAddress(workout);
  const routine = routineSchema.parse(workout);

  async function moveToDate(date: LocalDate): Promise<void> {
    setOpenSheet(null);
    if (await editWorkout((storedWorkout) => moveWorkout(storedWorkout, date)))
      navigation.dispatch(CommonActions.setParams({ date }));
  }

  const items = compact<MenuItem | false>([
    {
      icon: 'barbell-outline',
      title: t('summary.editSets'),
      onPress: () => navigation.navigate('Workout', { ...address, exerciseIndex: 0 }),
    },
    {
      icon: 'create-outline',
      title: t('summary.editDetails'),
      onPress: () => navigation.navigate('WorkoutDetails', address),
    },
    { icon: 'calendar-outline', title: t('plan.move'), onPress: () => setOpenSheet('move') },
    !hasActiveWorkout && { icon: 'repeat', title: t('summary.repeat'), onPress: () => openWorkout(routine) },
    { icon: 'bookmark-outline', title: t('summary.saveToPlan'), onPress: () => setOpenSheet('saveToPlan') },
    { icon: 'trash-outline', title: t('summary.delete'), isDestructive: true, onPress: discardWorkout },
  ]);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('session.options')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={t('session.options')} items={items} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'move' && (
        <PastDateSheet
          title={t('plan.move')}
          date={workout.date}
          onSelect={moveToDate}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'saveToPlan' && (
        <WeekdaySheet
          title={t('summary.saveToPlan')}
          weekdays={ISO_WEEKDAYS}
          describeConflict={(title) => t('summary.replaces', { title })}
          onSelect={(weekday) =>
            save([putPlanDay(weekday, routine)], { undoMessage: t('summary.savedToPlan') })
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
