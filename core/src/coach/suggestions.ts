import { type Intent, type IntentKind, isConcern } from './intent';
import { getKindTraits } from './kindTraits';

/** A question that the chat offers as a chip. */
// prettier-ignore
export type Suggestion =
  | 'remaining' | 'mealIdeas' | 'recipeIdeas' | 'review' | 'amount' | 'topSources' | 'weightChange' | 'goalDate'
  | 'weightStall' | 'plannedWorkout' | 'strength' | 'lastWeek';

export const STARTER_SUGGESTIONS: readonly Suggestion[] = [
  'remaining',
  'mealIdeas',
  'amount',
  'review',
  'weightChange',
  'plannedWorkout',
];

const RELATED_SUGGESTIONS: Partial<Record<IntentKind, Suggestion[]>> = {
  remaining: ['mealIdeas', 'amount'],
  amount: ['remaining', 'topSources'],
  mealIdeas: ['recipeIdeas', 'remaining'],
  currentWeight: ['weightChange', 'goalDate'],
  weightChange: ['goalDate', 'weightStall'],
  goalDate: ['weightStall', 'review'],
  plannedWorkout: ['strength', 'remaining'],
  liftRecord: ['strength', 'plannedWorkout'],
  avoidFood: ['mealIdeas', 'recipeIdeas'],
};

/** Lists what to offer after the reply to `intent`. Nothing about calories follows a concern. */
export function listSuggestions(intent: Intent | null): readonly Suggestion[] {
  if (intent === null) return STARTER_SUGGESTIONS;
  if (isConcern(intent.kind)) return [];

  const related =
    RELATED_SUGGESTIONS[intent.kind] ??
    STARTER_SUGGESTIONS.filter((suggestion) => suggestion !== intent.kind);
  const takesPeriod = getKindTraits(intent.kind).parameters.includes('period');
  return takesPeriod && intent.period.name === 'thisWeek' ? ['lastWeek', ...related] : related;
}
