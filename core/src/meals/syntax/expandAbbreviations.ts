import { type Token, tokenizeText } from '../../language/tokenize';
import { ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

const EXPANSIONS = new Map(
  Object.entries({ ...ENGLISH_MEALS.abbreviations, ...RUSSIAN_MEALS.abbreviations }),
);

function findExpansion(tokens: readonly Token[], index: number): string | undefined {
  const text = tokens[index]?.text ?? '';
  return EXPANSIONS.get(text) ?? (tokens[index + 1]?.text === '.' ? EXPANSIONS.get(`${text}.`) : undefined);
}

/** Writes out "кур. грудка отв." and "2 lg. eggs", and removes the full stops, which end no sentence. */
export function expandAbbreviations(tokens: readonly Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    if (token.text === '.' && findExpansion(tokens, index - 1) !== undefined) return [];
    const expansion = findExpansion(tokens, index);
    if (expansion === undefined) return [token];
    return tokenizeText(expansion, 'en').map((word, wordIndex) => ({
      ...word,
      gap: wordIndex === 0 ? token.gap || ' ' : word.gap,
    }));
  });
}
