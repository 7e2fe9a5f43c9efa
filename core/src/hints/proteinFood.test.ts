import { expect, it } from 'vitest';

import { findProteinFood } from './proteinFood';
import type { Fact } from '../coach/fact';

function createAllergy(subject: string): Fact {
  return { id: subject, kind: 'allergy', subject };
}

it('skips a food that the user told the coach to avoid', () => {
  expect(findProteinFood('vegetarian', [createAllergy('dairy')])?.en).toBe('Tofu');
});

it('names no food when every one is ruled out', () => {
  expect(findProteinFood('vegan', [createAllergy('soy'), createAllergy('legumes')])).toBeNull();
});
