import { type LabelRow, renderLabel } from '@dayring/functions/photo/label/test/renderLabel';
import { expect } from '@playwright/test';

import type { AppDriver } from './appDriver';

const SKEW_DEGREES = -4;
/** Longer than the app's own timeout for a call. */
const RECOGNITION_TIMEOUT_MS = 20_000;

export const US_LABEL_WITHOUT_WEIGHT: LabelRow[] = [
  ['Nutrition Facts'],
  ['Serving size 1 bar'],
  ['Calories 200', '', '% Daily Value'],
  ['Total Fat 8g', '', '10%'],
  ['Saturated Fat 1g', '', '5%'],
  ['Total Carbohydrate 27g', '', '10%'],
  ['Total Sugars 12g'],
  ['Protein 5g'],
];

/** Photographs a rendered label, and waits for the real function to read it. */
export async function photographLabel(app: AppDriver, rows: readonly LabelRow[]): Promise<void> {
  const uri = `data:image/jpeg;base64,${(await renderLabel(rows, SKEW_DEGREES)).toString('base64')}`;
  await app.control(({ services }, photoUri) => services.photoPicker.setCameraPhoto(photoUri), uri);
  await app.press(app.t('photo:takePhoto'));
  const outcome = app.getButton(app.t('label:showPhoto')).or(app.getButton(app.t('photo:tryAnother')));
  await expect(outcome).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
}
