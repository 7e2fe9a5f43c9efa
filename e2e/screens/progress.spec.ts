import { addDays } from '@dayring/core/time/localDate';

import { TODAY } from '../support/appDriver';
import { getBodyPhotos, openBodyDiary, takeBodyPhoto } from '../support/bodyDiary';
import { scrollToEnd } from '../support/scrollToEnd';
import { setDate } from '../support/streak';
import { test } from '../support/test';

test('progress and the body diary', async ({ app, capture }) => {
  await app.open({ diary: 45 });
  await app.openTab('Me');
  await capture('progress');
  await app.choose(app.t('progress:trend.ranges.all'));
  await app.press(app.t('progress:week.previous'));
  await scrollToEnd(app);
  await capture('progress-week');
  await app.press(new RegExp(app.t('progress:expenditure.title')));
  await capture('progress-expenditure');
  await app.goBack();

  await openBodyDiary(app);
  for (const daysAgo of [35, 21, 9, 0]) {
    await setDate(app, addDays(TODAY, -daysAgo));
    await takeBodyPhoto(app, 125 + daysAgo);
  }
  await capture('body-diary');
  await app.press(app.t('bodyDiary:comparison.title'));
  await capture('body-diary-comparison');
  await app.goBack();
  await getBodyPhotos(app).first().click();
  await capture('body-diary-photo');
  await app.press(app.t('bodyDiary:changeDate'));
  await capture('body-diary-date');
  await app.press(app.t('close'));
  await app.press(app.t('delete'));
  await capture('body-diary-deletion');
});

test('progress and the body diary at first use', async ({ app, capture }) => {
  await app.open({
    beforeStart: () => app.control(({ services }) => services.permissions.setStatus('camera', 'denied')),
  });
  await app.openTab('Me');
  await capture('progress-empty');
  await scrollToEnd(app);
  await capture('progress-empty-end');
  await app.press(new RegExp(app.t('progress:expenditure.title')));
  await capture('progress-expenditure-pending');
  await app.goBack();

  await app.control(({ services }) => services.privacyLock.setResult('unavailable'));
  await openBodyDiary(app);
  await capture('body-diary-no-screen-lock');
  await app.control(({ services }) => services.privacyLock.setResult('failed'));
  await app.press(app.t('bodyDiary:lock.unlock'));
  await capture('body-diary-failed');
  await app.control(({ services }) => services.privacyLock.setResult('passed'));
  await app.press(app.t('bodyDiary:lock.unlock'));
  await capture('body-diary-empty');
  await app.press(app.t('bodyDiary:takePhoto'));
  await capture('body-diary-camera-denied');
});

test('the body diary while its first check is open', async ({ app, capture }) => {
  await app.open();
  await app.control(({ services }) => {
    services.privacyLock.authenticate = () => new Promise(() => undefined);
  });
  await openBodyDiary(app);
  await app.expectText(app.t('bodyDiary:lock.locked.title'));
  await capture('body-diary-locked');
});
