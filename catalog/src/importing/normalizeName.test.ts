import { describe, expect, it } from 'vitest';

import { normalizeBrand, normalizeGenericName, normalizeProductName } from './normalizeName';

describe('normalizeProductName', () => {
  it.each([
    ['Guava Nectar, Guava, Guava', 'Guava Nectar'],
    ['Sweet Chili Wings, Sweet Chi', 'Sweet Chili Wings'],
    ['Apple Sauce, Cinnamon', 'Apple Sauce, Cinnamon'],
    ['ACME, HONEY BBQ WINGS', 'Honey BBQ Wings'],
    ['ЙОГУРТ «ЧЕРНИКА» 2,5%', 'Йогурт «черника» 2,5%'],
    ['Пирожок С Капустой', 'Пирожок с капустой'],
    ['  mac &amp;  cheese®,', 'Mac & cheese'],
  ])('turns "%s" into "%s"', (name, expectedName) => {
    expect(normalizeProductName(name, 'Acme')).toBe(expectedName);
  });

  it('shortens a very long name between words', () => {
    expect(normalizeProductName('Chocolate '.repeat(20), undefined)).toBe(
      `${'Chocolate '.repeat(7)}Chocolate…`,
    );
  });
});

describe('normalizeGenericName', () => {
  it.each([
    ['Cheese, NFS', 'Cheese'],
    ["Apples, raw (Includes foods for USDA's Food Distribution Program)", 'Apples, raw'],
    ["McDONALD'S, BIG MAC sandwich", "McDonald's, Big Mac sandwich"],
  ])('turns "%s" into "%s"', (name, expectedName) => {
    expect(normalizeGenericName(name)).toBe(expectedName);
  });
});

describe('normalizeBrand', () => {
  it('returns undefined for a placeholder', () => {
    expect(normalizeBrand('N/A')).toBeUndefined();
  });
});
