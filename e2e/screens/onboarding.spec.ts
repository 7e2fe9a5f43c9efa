import { answerOnboarding } from '../support/onboarding';
import { scrollToEnd } from '../support/scrollToEnd';
import { test } from '../support/test';

test('onboarding and the first Home', async ({ app, capture }) => {
  await app.open({ diary: 'none', time: '2027-01-07T09:41' });
  await capture('onboarding-welcome');
  await answerOnboarding(app, (question) => capture(`onboarding-${question}`));
  await capture('onboarding-plan');
  await scrollToEnd(app);
  await capture('onboarding-plan-end');
  await app.press(app.t('onboarding:plan.start'));
  await app.press(app.t('notNow'));
  await capture('home-first-use');
});

test('imperial units and a refused goal', async ({ app, capture }) => {
  await app.open({ diary: 'none' });
  await app.press(app.t('onboarding:welcome.start'));
  await app.choose(app.t('onboarding:sex.female'));
  await app.press(app.t('continue'));
  await app.press(app.t('continue'));
  await app.choose(app.t('settings:units.imperial'));
  await capture('onboarding-imperial');
  await app.press(app.t('continue'));
  await app.press(app.t('continue'));
  await app.choose(app.t('onboarding:options.lose.title'));
  await app.press(app.t('continue'));
  await app.fill(app.t('onboarding:fields.goalWeightKg'), '80');
  await app.press(app.t('continue'));
  await capture('onboarding-goal-refused');
});
