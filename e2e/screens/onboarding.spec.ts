import { answerOnboarding } from '../support/onboarding';
import { test } from '../support/test';

test('onboarding and the first Home', async ({ app, capture }) => {
  await app.open({ diary: 'none', time: '2027-01-07T09:41' });
  await capture('onboarding-welcome');
  await answerOnboarding(app, (question) => capture(`onboarding-${question}`));
  await capture('onboarding-plan');
  await app.press(app.t('onboarding:plan.start'));
  await app.press(app.t('notNow'));
  await capture('home-first-use');
});
