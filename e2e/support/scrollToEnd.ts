import type { AppDriver } from './appDriver';

const SCROLL_DISTANCE = 10_000;

/** Scrolls the content at the left gutter, halfway down the screen, to its end. */
export async function scrollToEnd({ page }: AppDriver): Promise<void> {
  const middleY = await page.evaluate(() => window.innerHeight / 2);
  await page.mouse.move(8, middleY);
  await page.mouse.wheel(0, SCROLL_DISTANCE);
}
