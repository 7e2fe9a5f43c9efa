import { listVoiceParts } from './vocabulary/grammars';
import { createPhraseReader } from '../language/phraseReader';
import { tokenizeText } from '../language/tokenize';

const readAlias = createPhraseReader(listVoiceParts('exerciseAliases'));

/** Returns the id of the exercise that all of `name` commonly means: "отжимания" are push-ups, not dips. */
export function findAliasedExerciseId(name: string): string | null {
  const tokens = tokenizeText(name, 'en');
  const alias = readAlias(tokens, 0);
  return alias?.end === tokens.length ? alias.value : null;
}
