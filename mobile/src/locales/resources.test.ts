import { flattenObject, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import { englishResources } from './englishResources';
import { russianResources } from './russianResources';

function listPlaceholders(message: string) {
  return uniq([...message.matchAll(/{{(\w+)/g)].map(([, name]) => name)).filter((name) => name !== 'count');
}

it('uses in Russian only the placeholders that the English message has', () => {
  const englishMessages = flattenObject(englishResources);

  const mismatchedKeys = Object.entries(flattenObject(russianResources)).filter(([key, message]) => {
    const expectedNames = listPlaceholders(englishMessages[key.replace(/_(one|few|many)$/, '_other')]);
    return listPlaceholders(message).some((name) => !expectedNames.includes(name));
  });

  expect(mismatchedKeys).toEqual([]);
});
