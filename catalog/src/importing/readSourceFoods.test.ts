import { describe, expect, it } from 'vitest';

import { findFoodDataDirectory } from './readSourceFoods';
import { createTemporaryDirectory, writeFoodData } from '../test/fixtures';

describe('findFoodDataDirectory', () => {
  const emptyDirectory = createTemporaryDirectory();
  const dataDirectory = writeFoodData([]);

  it('prefers the configured directory', () => {
    expect(findFoodDataDirectory(emptyDirectory, [dataDirectory])).toBe(emptyDirectory);
  });

  it('takes the first default directory that has data', () => {
    expect(findFoodDataDirectory(undefined, [emptyDirectory, dataDirectory, writeFoodData([])])).toBe(
      dataDirectory,
    );
  });

  it('returns null when no default directory has data', () => {
    expect(findFoodDataDirectory(undefined, [emptyDirectory])).toBeNull();
  });

  it('returns null for an empty setting', () => {
    expect(findFoodDataDirectory('', [dataDirectory])).toBeNull();
  });

  it('rejects a configured directory that does not exist', () => {
    expect(() => findFoodDataDirectory(`${emptyDirectory}/missing`)).toThrow(
      /FOOD_DATA_DIRECTORY .* does not exist/,
    );
  });
});
