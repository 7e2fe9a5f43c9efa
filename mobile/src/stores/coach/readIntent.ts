import type { Intent } from '@dayring/core/coach/intent';
import { type IntentContext, parseIntent } from '@dayring/core/coach/parseIntent';

import type { CoachDependencies } from './coachDependencies';
import { listOwnFoods } from './readFoods';
import { findExerciseByName } from './readTraining';

/** Parses `text` with the foods and exercises that this user has. */
export function readIntent(
  dependencies: CoachDependencies,
  text: string,
  conversation: Pick<IntentContext, 'today' | 'previousIntent'>,
): Promise<Intent | null> {
  const { diary, catalog, locale } = dependencies;
  return parseIntent(text, {
    ...conversation,
    locale,
    catalog,
    ownFoods: listOwnFoods(diary).map((food) => ({ food, useCount: 0 })),
    findExercise: (name) => findExerciseByName(dependencies, name),
  });
}
