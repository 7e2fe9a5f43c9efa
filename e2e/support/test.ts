import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base } from '@playwright/test';

import { AppDriver } from './appDriver';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PAINT_DELAY_MS = 400;

// A phone scrolls by touch, and reads a slider as one element without its rows.
const WEB_ONLY_RULES = ['scrollable-region-focusable'];

interface Fixtures {
  app: AppDriver;
  /** Saves screenshots/PROJECT/NAME.png, and fails the test on a serious accessibility violation. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  app: async ({ page, locale }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack ?? error.message}`));
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      const isOwnServer = ['localhost', '127.0.0.1'].includes(hostname);
      if (protocol.startsWith('http') && !isOwnServer)
        problems.push(`Request to a foreign host: ${hostname}`);
    });

    const app = new AppDriver(page, locale?.startsWith('ru') ? 'ru' : 'en');
    await provide(app);
    await expect(app.getButton(app.t('crash.action'))).toBeHidden();
    expect(problems).toEqual([]);
  },

  capture: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(PAINT_DELAY_MS);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`) });

      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .exclude('[role="slider"]')
        .disableRules(WEB_ONLY_RULES)
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.failureSummary} ${nodes[0]?.html.slice(0, 300)}`);
      expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
    });
  },
});
