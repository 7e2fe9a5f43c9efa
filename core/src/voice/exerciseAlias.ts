import { ENGLISH_VOICE } from './vocabulary/english';
import { RUSSIAN_VOICE } from './vocabulary/russian';
import { createPhraseReader } from '../language/phraseReader';
import { tokenizeText } from '../language/tokenize';

const readAlias = createPhraseReader([ENGLISH_VOICE.exerciseAliases, RUSSIAN_VOICE.exerciseAliases]);

/** Returns the id of the exercise that all of `name` commonly means: "отжимания" are push-ups, not dips. */
export function findAliasedExerciseId(name: string): string | null {
  const tokens = tokenizeText(name, 'en');
  const alias = readAlias(tokens, 0);
  return alias?.end === tokens.length ? alias.value : null;
}
