import type { EntryBlockKind } from '../blocks/dayPlan';
import type { LocalDate } from '../time/localDate';
import type { LibraryExercise } from '../workouts/ownExercise';

// prettier-ignore
export type ScreenName =
  | 'home' | 'food' | 'workouts' | 'arena' | 'me' | 'coach' | 'settings' | 'water' | 'recipes' | 'search'
  | 'barcode' | 'camera' | 'streak' | 'wallet' | 'strength' | 'day' | 'steps';

/** Amounts are metric, and not yet checked against their ranges. */
export type VoiceCommand =
  | { kind: 'addWater'; ml: number; date: LocalDate }
  | { kind: 'logWeight'; kg: number; date: LocalDate }
  | SetCommand
  | { kind: 'startWorkout' }
  /** `blockKind` is null when `name` can only be the title of the user's own block. */
  | { kind: 'checkBlock'; blockKind: EntryBlockKind | null; name: string }
  | { kind: 'openScreen'; screen: ScreenName }
  | { kind: 'undo' };

/** A field that was not said is null. Without `exercise`, the set belongs to the current one. */
export interface SetCommand {
  kind: 'logSet';
  exercise: LibraryExercise | null;
  weightKg: number | null;
  reps: number | null;
  durationSeconds: number | null;
}
