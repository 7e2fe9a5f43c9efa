import { describe, expect, it } from 'vitest';

import { splitWords } from './normalizeText';

describe('splitWords', () => {
  it.each([
    ['folds case and "ё"', 'СВЁКЛА Raw', ['свекла', 'raw']],
    ['removes Latin accents', 'Crème brûlée', ['creme', 'brulee']],
    ['keeps a decomposed "й" as one letter', 'чаи\u0306', ['чай']],
    ['joins the parts around an apostrophe', 'Hershey’s', ['hersheys']],
    ['reads a decimal comma', 'молоко 3,2%', ['молоко', '3.2']],
    ['removes zeros after the decimal point only', '5.0 2,50 100', ['5', '2.5', '100']],
    ['separates a number from a word', 'творог5%', ['творог', '5']],
    ['treats punctuation and emoji as separators', '"low-fat"* 🍎pie', ['low', 'fat', 'pie']],
  ])('%s', (_, text, expectedWords) => {
    expect(splitWords(text)).toEqual(expectedWords);
  });
});
