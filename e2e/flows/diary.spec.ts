import { putTestEntry } from '@dayring/core/test/fixtures';
import { expect } from '@playwright/test';

import { answerOnboarding } from '../support/onboarding';
import { test } from '../support/test';

test('acceptance 1: 150 g of a 200 kcal food leaves 1,700 of 2,000 kcal', async ({ app }) => {
  await app.open({ diary: 'none' });
  await answerOnboarding(app);
  await app.fill('Calories', '2000');
  await app.press('Start my diary');
  await app.press('Not now');

  await app.press('Add food');
  await app.choose('My foods');
  await app.press('New food');
  await app.fill('Name', 'House granola');
  await app.fill('Calories', '200');
  await app.press('Save');
  await app.search('house granola');
  await app.page
    .getByRole('button', { name: /^House granola/ })
    .first()
    .click();
  await app.fill('Amount', '150');
  await app.press('Add to lunch');
  await app.goBack();

  await expect(app.getButton(/^1,700 kcal left/)).toBeVisible();
});

test('a catalogue food logged offline is there after a restart', async ({ app }) => {
  await app.open();
  await app.control(({ services }) => services.network.setOnline(false));

  await app.press('Add food');
  await app.search('banana 100 g');
  await app
    .getButton(/^Log Banana, 100/)
    .first()
    .click();
  await app.expectText('Lunch: Banana');
  await app.restart();

  await expect(app.getButton(/^1,911 kcal left/)).toBeVisible();
});

test('Back in onboarding keeps the answers', async ({ app, page }) => {
  await app.open({ diary: 'none' });
  await answerOnboarding(app);

  await app.goBack();

  await expect(page.getByRole('radio', { name: 'At a gym' })).toBeChecked();
});

test("yesterday's entry can be edited, moved, deleted and restored", async ({ app }) => {
  await app.open({ records: [putTestEntry({ date: '2027-01-06' })] });
  const editedEntry = app.getButton(/^Test granola 50\sg 100/);
  await app.openTab('Food');
  await app.press('Previous day');

  await app.press(/^Test granola/);
  await app.fill('Amount', '50');
  await app.press('Next day');
  await app.press('Save');
  await expect(app.getButton(/^Test granola/)).toBeHidden();

  await app.press('Next day');
  await editedEntry.click();
  await app.press('Delete');
  await expect(editedEntry).toBeHidden();

  await app.press('Undo');
  await expect(editedEntry).toBeVisible();
});

test('a weight typed in pounds is stored in kilograms', async ({ app }) => {
  await app.open();
  await app.openTab('Me');
  await app.press('Settings');
  await app.press(/^Units/);
  await app.choose('Imperial');
  await app.goBack();

  await app.getButton('Add weight').first().click();
  await app.fill('Morning weight', '154,5');
  await app.press('Save');
  await expect(app.getButton(/^Morning weight: 154.5\slb/)).toBeVisible();

  const records = await app.control((controls) => controls.readDay('2027-01-07'));
  expect(records.find(({ type }) => type === 'weightLog')?.data?.kg).toBeCloseTo(70.08, 2);
});

test.describe('in UTC-8', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('water logged at 23:30 belongs to the local date', async ({ app }) => {
    await app.open({ time: '2027-01-07T23:30' });

    await app
      .getButton(/^Add 250\sml of water/)
      .first()
      .click();
    await app.expectText(/^Added 250/);

    const records = await app.control((controls) => controls.readDay('2027-01-07'));
    expect(records.map(({ type }) => type)).toContain('waterLog');
  });
});
