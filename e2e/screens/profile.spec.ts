import { putWeight } from '@dayring/core/profile/weightLog';

import { TODAY } from '../support/appDriver';
import { scrollToEnd } from '../support/scrollToEnd';
import { test } from '../support/test';

test('About Me, goals and settings', async ({ app, capture, page }) => {
  const openRow = (title: string) => page.getByRole('button', { name: title }).last().click();
  await app.open({ diary: 30 });
  await app.openTab('Me');
  await capture('me');
  await openRow(`${app.t('profile:weight.title')}:`);
  await capture('me-weight');
  await app.press(app.t('close'));

  await openRow(app.t('profile:goals.title'));
  await capture('me-goals');
  await app.press(app.t('edit'));
  await app.fill(app.t('nutrients.kcal'), '900');
  await app.press(app.t('save'));
  await capture('me-targets-error');
  await app.goBack();
  await capture('me-discard');
  await app.press(app.t('discard.confirm'));
  await app.goBack();

  await app.press(app.t('settings:title'));
  await capture('settings');
  await scrollToEnd(app);
  await capture('settings-end');
  await openRow(app.t('settings:units.title'));
  await capture('settings-units');
  await app.press(app.t('close'));
  await openRow(app.t('settings:privacy.title'));
  await capture('settings-privacy');
  await scrollToEnd(app);
  await capture('settings-privacy-end');
  await app.goBack();
  await openRow(app.t('settings:about.title'));
  await capture('settings-about');
});

test('new targets', async ({ app, capture }) => {
  await app.open({ records: [putWeight(TODAY, { kg: 68, loggedAt: 0 })] });
  await app.openTab('Me');
  await app.expectText(app.t('profile:proposal.title'));
  await capture('me-proposal');
  await app.press(new RegExp(app.t('profile:goals.title')));
  await app.press(new RegExp(`^${app.t('onboarding:fields.activityLevel')}`));
  await app.choose(app.t('onboarding:options.sedentary.title'));
  await app.press(app.t('continue'));
  await capture('me-new-plan');
});

test('a goal that is reached', async ({ app, capture }) => {
  await app.open({ records: [putWeight(TODAY, { kg: 66.5, loggedAt: 0 })] });
  await app
    .getButton(app.t('reminders:offer.accept'))
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await capture('home-reminders-offer');
  await app.openTab('Me');
  await app.expectText(app.t('profile:goalReached.action'));
  await capture('me-goal-reached');
});
