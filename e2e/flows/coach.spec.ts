import { expect } from '@playwright/test';

import { signUp } from '../support/account';
import { sendMessage, speakTranscript } from '../support/coach';
import { test } from '../support/test';

test('acceptance 9: a typed meal gives a draft card, and confirming it creates a lunch entry', async ({
  app,
  page,
}) => {
  await app.open({ time: '2027-01-07T08:00', beforeStart: () => signUp(app) });
  await app.control(({ services }) => services.billing.setSubscription('active'));
  await app.press('Coach');

  await sendMessage(app, 'chicken breast 200 grams for lunch');
  await app.expectText('Lunch, today');
  await app.press('Add to diary');

  await app.goBack();
  await app.openTab('Food');
  await app.press(/^Chicken breast.*200/);
  await expect(page.getByRole('radio', { name: 'Lunch' })).toBeChecked();
});

test('a message that failed offline survives a restart, and its retry does not double it', async ({
  app,
  page,
}) => {
  await app.open({ beforeStart: () => signUp(app) });
  await app.press('Coach');
  await app.expectText(app.t('coach:intro.title'));
  await app.control(({ services }) => services.network.setOnline(false));
  await sendMessage(app, 'How much protein is left?');
  await app.control(({ services }) => services.network.setOnline(true));

  await app.restart('/coach');
  await app.press('Try again');

  await app.expectText(/of protein left today/);
  await expect(page.getByText('How much protein is left?')).toHaveCount(1);
});

test('a spoken meal opens its draft in the chat', async ({ app }) => {
  await app.open({ beforeStart: () => signUp(app) });

  await speakTranscript(app, 'two eggs and a banana for breakfast');

  await app.expectText('Breakfast, today');
});

test('a spoken command opens another tab', async ({ app, page }) => {
  await app.open();

  await speakTranscript(app, 'open workouts');

  await expect(page.getByRole('tab', { name: 'Workouts', selected: true })).toBeVisible();
});
