import { describe, expect, it } from 'vitest';

import { switchKeyboardLayout } from './keyboardLayout';

describe('switchKeyboardLayout', () => {
  it.each([
    ['switches Latin to Russian', 'Uhtxrf', 'гречка'],
    ['switches Russian to Latin', 'ифтфтф', 'banana'],
    ['reads punctuation keys as letters', '{kt,', 'хлеб'],
    ['keeps the separator of a decimal number', 'vjkjrj 3,2', 'молоко 3,2'],
  ])('%s', (_, text, expectedText) => {
    expect(switchKeyboardLayout(text)).toBe(expectedText);
  });
});
