import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { ListScreen, Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { ExerciseAbout } from '../../components/workouts/library/ExerciseAbout';
import { ExerciseHistory } from '../../components/workouts/library/ExerciseHistory';
import { ExerciseRecords } from '../../components/workouts/library/ExerciseRecords';
import { spacing } from '../../constants/tokens';
import { useExercise } from '../../hooks/workouts/useExercises';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';

type Section = 'about' | 'history' | 'records';

export function ExerciseScreen({ route }: StaticScreenProps<{ exerciseId: string }>): ReactNode {
  const { exerciseId } = route.params;
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const { formatName } = useWorkoutFormat();
  const exercise = useExercise(exerciseId);
  const [section, setSection] = useState<Section>('about');
  const sections: { value: Section; label: string }[] = [
    { value: 'about', label: t('detail.about') },
    { value: 'history', label: t('history.title') },
    { value: 'records', label: t('records.title') },
  ];

  const header = (
    <>
      <ScreenHeader
        title={formatName(exercise)}
        actions={
          exercise.movementId === null && (
            <IconButton
              icon="create-outline"
              label={t('own.edit')}
              onPress={() => navigation.navigate('OwnExercise', { exerciseId })}
            />
          )
        }
      />
      <View style={styles.sections}>
        <SegmentedControl
          label={formatName(exercise)}
          options={sections}
          value={section}
          onChange={setSection}
        />
      </View>
    </>
  );

  if (section === 'history')
    return (
      <ListScreen header={header}>
        <ExerciseHistory exerciseId={exerciseId} />
      </ListScreen>
    );
  return (
    <Screen key={section} header={header}>
      {section === 'about' ? <ExerciseAbout exercise={exercise} /> : <ExerciseRecords exercise={exercise} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
