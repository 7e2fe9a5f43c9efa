import { insertExercise, type PlannedExercise, removeExercise } from '@dayring/core/workouts/routine';
import { countWorkingSets } from '@dayring/core/workouts/workout';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { motion } from '../../../constants/tokens';
import { useExerciseResolver } from '../../../hooks/workouts/useExercises';
import { type RoutineAddress, useRoutineEditor } from '../../../hooks/workouts/useRoutineEditor';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/List';
import { SectionTitle } from '../../ui/SectionTitle';
import { ExerciseRow } from '../library/ExerciseRow';
import { type MenuItem, MenuSheet } from '../MenuSheet';
import { TargetSheet } from './TargetSheet';

interface RoutineExercisesProps {
  address: RoutineAddress;
  onOpenExercise: (planned: PlannedExercise, index: number) => void;
}

/** The editable exercise list of a plan day or a workout. */
export function RoutineExercises({ address, onOpenExercise }: RoutineExercisesProps): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const { formatName, formatTargetRange, formatRest } = useWorkoutFormat();
  const resolveExercise = useExerciseResolver();
  const { routine, workout, saveExercises } = useRoutineEditor(address);
  const [isReordering, setIsReordering] = useState(false);
  const { exercises } = routine;

  function renderExercise(planned: PlannedExercise, index: number): ReactNode {
    const exercise = resolveExercise(planned.exerciseId);
    const name = formatName(exercise);
    const subtitle = workout
      ? t('today.progress', { done: countWorkingSets(workout, exercise.id), total: planned.setCount })
      : `${planned.setCount} × ${formatTargetRange(planned, exercise)} · ${formatRest(planned)}`;
    const moveExercise = (offset: number): Promise<boolean> =>
      saveExercises(insertExercise(exercises, planned, index + offset));

    return (
      <Animated.View key={exercise.id} layout={LinearTransition.duration(motion.fastMs)}>
        <ExerciseRow
          exercise={exercise}
          subtitle={subtitle}
          isCompact={isReordering}
          onPress={() => onOpenExercise(planned, index)}
        >
          {isReordering ? (
            <>
              <IconButton
                icon="arrow-up"
                variant="fill"
                label={t('routine.moveUp', { name })}
                disabled={index === 0}
                onPress={() => moveExercise(-1)}
              />
              <IconButton
                icon="arrow-down"
                variant="fill"
                label={t('routine.moveDown', { name })}
                disabled={index === exercises.length - 1}
                onPress={() => moveExercise(1)}
              />
            </>
          ) : (
            <ExerciseMenu address={address} planned={planned} name={name} />
          )}
        </ExerciseRow>
      </Animated.View>
    );
  }

  return (
    <>
      {exercises.length > 0 && (
        <>
          <SectionTitle
            title={t('routine.exercises')}
            action={{
              label: isReordering ? t('common:done') : t('routine.reorder'),
              onPress: () => setIsReordering(!isReordering),
            }}
          />
          <ListGroup>{exercises.map(renderExercise)}</ListGroup>
        </>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('routine.add')}
        onPress={() => navigation.navigate('ExercisePicker', { address })}
      />
    </>
  );
}

function ExerciseMenu({
  address,
  planned,
  name,
}: {
  address: RoutineAddress;
  planned: PlannedExercise;
  name: string;
}): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const editor = useRoutineEditor(address);
  const [openSheet, setOpenSheet] = useState<'menu' | 'target' | null>(null);
  const { exerciseId } = planned;
  const items: MenuItem[] = [
    { icon: 'options-outline', title: t('target.title'), onPress: () => setOpenSheet('target') },
    {
      icon: 'swap-horizontal',
      title: t('routine.swap'),
      onPress: () => navigation.navigate('ExercisePicker', { address, replacedId: exerciseId }),
    },
    {
      icon: 'trash-outline',
      title: t('routine.remove'),
      isDestructive: true,
      onPress: () =>
        editor.saveExercises(
          removeExercise(editor.routine.exercises, exerciseId),
          t('routine.removed', { name }),
        ),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t('routine.options', { name })}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <MenuSheet title={name} items={items} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'target' && (
        <TargetSheet planned={planned} editor={editor} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
