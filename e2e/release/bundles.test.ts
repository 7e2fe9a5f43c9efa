import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { MOBILE_DIRECTORY, runProductionExpo } from '@dayring/dev/scripts/productionExpo';
import { beforeAll, describe, expect, it } from 'vitest';

beforeAll(() => runProductionExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps']));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  /** Returns each module's path from the repository's root, as in `/mobile/index.ts`. */
  async function listModulePaths(): Promise<string[]> {
    const bundleDirectory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
    const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
    return JSON.parse(await readFile(path.join(bundleDirectory, sourceMapName!), 'utf8')).sources;
  }

  it('is built from the production entry', async () => {
    expect(await listModulePaths()).toContain('/mobile/index.ts');
  });

  it('holds no dev, server or test file', async () => {
    const forbiddenPattern = /^\/(dev|functions|e2e|benchmarks)\/|^\/(core|mobile)\/.*(\/test\/|\.test\.)/;

    expect((await listModulePaths()).filter((modulePath) => forbiddenPattern.test(modulePath))).toEqual([]);
  });
});
