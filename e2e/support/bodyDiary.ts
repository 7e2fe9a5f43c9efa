import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** Draws a figure in front of a wall, as a data URI. */
function drawFigure(waistWidth: number): string {
  const [left, right] = [300 - waistWidth / 2, 300 + waistWidth / 2];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <path d="M0 0H600V800H0Z" fill="#D9D2C7"/><path d="M0 700H600V800H0Z" fill="#A98F72"/>
    <g stroke="#C68E68" stroke-linecap="round" stroke-linejoin="round" fill="none">
      <path d="M222 215L190 330L186 430M378 215L410 330L414 430M300 140V190" stroke-width="38"/>
      <path d="M265 450L258 720M335 450L342 720" stroke-width="56"/></g>
    <ellipse cx="300" cy="110" rx="42" ry="52" fill="#C68E68"/>
    <path d="M215 195Q300 165 385 195Q${right} 320 ${right} 410H${left}Q${left} 320 215 195" fill="#4F7C8A"/>
    <path d="M${left} 405H${right}L376 520H306L300 470L294 520H224Z" fill="#2D2A26"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export async function openBodyDiary(app: AppDriver): Promise<void> {
  await app.openTab('Me');
  await app.press(new RegExp(app.t('bodyDiary:title')));
}

export function getBodyPhotos(app: AppDriver): Locator {
  return app.getButton(new RegExp(`^${app.t('bodyDiary:photoLabel', { date: '' })}`));
}

export async function takeBodyPhoto(app: AppDriver, waistWidth = 140): Promise<void> {
  const photoCount = await getBodyPhotos(app).count();
  await app.control(({ services }, uri) => services.photoPicker.setCameraPhoto(uri), drawFigure(waistWidth));
  await app.press(app.t('bodyDiary:takePhoto'));
  await expect(getBodyPhotos(app)).toHaveCount(photoCount + 1);
}
