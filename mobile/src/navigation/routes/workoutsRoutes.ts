import { ExerciseLibraryScreen } from '../../screens/workouts/ExerciseLibraryScreen';
import { ExercisePickerScreen } from '../../screens/workouts/ExercisePickerScreen';
import { ExerciseScreen } from '../../screens/workouts/ExerciseScreen';
import { OwnExerciseScreen } from '../../screens/workouts/OwnExerciseScreen';
import { PlanDayScreen } from '../../screens/workouts/PlanDayScreen';
import { PlanSetupScreen } from '../../screens/workouts/PlanSetupScreen';
import { StrengthScreen } from '../../screens/workouts/StrengthScreen';
import { WorkoutDetailsScreen } from '../../screens/workouts/WorkoutDetailsScreen';
import { WorkoutExercisesScreen } from '../../screens/workouts/WorkoutExercisesScreen';
import { WorkoutHistoryScreen } from '../../screens/workouts/WorkoutHistoryScreen';
import { WorkoutScreen } from '../../screens/workouts/WorkoutScreen';
import { WorkoutSummaryScreen } from '../../screens/workouts/WorkoutSummaryScreen';

export const workoutsRoutes = {
  Exercise: ExerciseScreen,
  ExerciseLibrary: { screen: ExerciseLibraryScreen, linking: 'exercises' },
  ExercisePicker: ExercisePickerScreen,
  OwnExercise: OwnExerciseScreen,
  PlanDay: PlanDayScreen,
  PlanSetup: PlanSetupScreen,
  Strength: { screen: StrengthScreen, linking: 'strength' },
  Workout: WorkoutScreen,
  WorkoutDetails: WorkoutDetailsScreen,
  WorkoutExercises: WorkoutExercisesScreen,
  WorkoutHistory: WorkoutHistoryScreen,
  WorkoutSummary: WorkoutSummaryScreen,
};
