import type { ListenFailure } from '@dayring/mobile/src/services/speech/speech';
import type { Route } from '@playwright/test';
import { kebabCase } from 'es-toolkit';

import { signUp } from '../support/account';
import { sendMessage, speakTranscript, startListening } from '../support/coach';
import { openSettings } from '../support/openSettings';
import { test } from '../support/test';

const MESSAGE_URL = '**/coachMessage';

const TEXTS = {
  en: {
    meal: 'salmon 150 g and a baked potato for dinner',
    unclearMeal: 'a bowl of autumn lentil soup and 50 g of zorblax',
    allergy: 'I’m allergic to nuts and shrimp',
    concern: 'I feel guilty after every meal',
    nutrition: 'calories in a banana',
    water: 'add a glass of water',
  },
  ru: {
    meal: 'лосось 150 г и печёная картошка на ужин',
    unclearMeal: 'тарелка осеннего чечевичного супа и 50 г зюзюблика',
    allergy: 'У меня аллергия на орехи и креветки',
    concern: 'Мне стыдно после каждой еды',
    nutrition: 'калорийность банана',
    water: 'добавь стакан воды',
  },
};

test('the coach’s replies', async ({ app, capture }) => {
  test.slow();
  const texts = TEXTS[app.locale];
  await app.open({ diary: 21, beforeStart: () => signUp(app) });
  await app.press(app.t('coach:title'));
  await app.expectText(app.t('coach:intro.title'));
  await capture('coach-first-use');

  await sendMessage(app, app.t('coach:suggestions.amount'));
  await sendMessage(app, texts.meal);
  await capture('coach-chart-and-draft');
  await sendMessage(app, app.t('coach:suggestions.remaining'));
  await capture('coach-remaining');
  await sendMessage(app, app.t('coach:suggestions.mealIdeas'));
  await capture('coach-ideas');
  await sendMessage(app, app.t('coach:suggestions.plannedWorkout'));
  await sendMessage(app, app.t('coach:suggestions.goalDate'));
  await capture('coach-trend');
  await sendMessage(app, texts.allergy);
  await sendMessage(app, texts.concern);
  await sendMessage(app, texts.nutrition);
  await capture('coach-care');

  await app.press(app.t('coach:menu'));
  await capture('coach-menu');
  await app.press(app.t('coach:clear.action'));
  await capture('coach-clear');
  await app.press(app.t('cancel'));
  await app.press(app.t('coach:menu'));
  await app.press(app.t('coach:memory.title'));
  await capture('coach-memory');
});

test('the draft card and the chat’s states', async ({ app, capture, page }) => {
  test.slow();
  await app.open({ beforeStart: () => signUp(app) });
  await app.press(app.t('coach:title'));
  await app.press(app.t('coach:menu'));
  await app.press(app.t('coach:memory.title'));
  await capture('coach-memory-empty');
  await app.goBack();
  await app.fill(app.t('coach:composer.label'), 'rice and beans '.repeat(140));
  await capture('coach-too-long');

  await sendMessage(app, TEXTS[app.locale].unclearMeal);
  await capture('coach-draft-unresolved');
  await page
    .getByRole('button', { name: app.t('units.kcal') })
    .last()
    .click();
  await capture('coach-draft-swap');
  await app.press(app.t('close'));
  await app.press(new RegExp(app.t('coach:draft.changeOccasion', { occasion: '' })));
  await capture('coach-draft-occasion');
  await app.press(app.t('done'));
  await app.press(app.t('coach:draft.confirm'));
  await capture('coach-draft-logged');
  await app.getButton(app.t('undo')).waitFor({ state: 'hidden' });

  const messageRequest = new Promise<Route>((resolve) => void page.route(MESSAGE_URL, resolve, { times: 1 }));
  await app.fill(app.t('coach:composer.label'), app.t('coach:suggestions.remaining'));
  await app.press(app.t('coach:composer.send'));
  await capture('coach-typing');
  await (await messageRequest).continue();

  await app.control(({ services }) => services.network.setOnline(false));
  await sendMessage(app, app.t('coach:suggestions.review'));
  await capture('coach-offline');
  await app.control(({ services }) => services.network.setOnline(true));
  await app.control(({ services }) => services.billing.endOpenDays());
  await app.expectText(app.t('billing:features.coach.locked'));
  await capture('coach-locked');
});

test('the microphone', async ({ app, capture, page }) => {
  test.slow();
  const texts = TEXTS[app.locale];
  await app.open();
  await startListening(app);
  await capture('voice-listening');
  await app.control(({ services }, text) => services.speech.emitInterimTranscript(text), texts.water);
  await capture('voice-transcript');
  await app.press(app.t('voice:stop'));
  await app.expectText(app.t('undo'));
  await capture('voice-done');
  await speakTranscript(app, texts.meal);
  await app.expectText(app.t('voice:replies.needsAccount'));
  await capture('voice-signed-out');

  await app.control(({ services }) => services.speech.activity.setState({ failure: 'languageMissing' }));
  await app.press(app.t('voice:listen'));
  await capture('voice-language-missing');
  await app.press(app.t('coach:title'));
  await capture('coach-signed-out');

  await app.control(({ services }) => services.permissions.setStatus('microphone', 'denied'));
  await app.restart();
  await openSettings(app);
  await page.getByText(app.t('voice:settings.footnote')).scrollIntoViewIfNeeded();
  await capture('voice-settings');
});

test('the locked coach without a history, and a discarded draft', async ({ app, capture }) => {
  await app.open({ beforeStart: () => signUp(app) });
  await app.control(({ services }) => services.billing.endOpenDays());
  await app.press(app.t('coach:title'));
  await app.expectText(app.t('billing:features.coach.locked'));
  await capture('coach-locked-empty');

  await app.control(({ services }) => services.billing.setSubscription('active'));
  await sendMessage(app, TEXTS[app.locale].meal);
  await app.press(app.t('coach:draft.discard'));
  await app.expectText(app.t('coach:draft.discardedToast'));
  await capture('coach-draft-discarded');
});

test('the microphone’s problems', async ({ app, capture }) => {
  async function listenWithFailure(failure: ListenFailure) {
    await app.control(({ services }, name) => services.speech.activity.setState({ failure: name }), failure);
    await app.press(app.t('voice:listen'));
    await app.expectText(app.t(`voice:problems.${failure}.title`));
  }

  await app.open();
  for (const failure of ['noSpeech', 'failed', 'dictationOff', 'unsupported'] as const) {
    await listenWithFailure(failure);
    await capture(`voice-${kebabCase(failure)}`);
  }

  await listenWithFailure('languageMissing');
  await app.press(app.t('voice:download'));
  await capture('voice-language-downloading');
  await listenWithFailure('languageMissing');
  await app.control(({ services }) => {
    services.speech.downloadLanguage = () => Promise.reject(new Error('The download failed'));
  });
  await app.press(app.t('voice:download'));
  await capture('voice-download-failed');

  await app.control(({ services }) => {
    services.permissions.setStatus('microphone', 'undetermined');
    services.permissions.request = async () => 'denied';
  });
  await app.control((controls) => controls.restartApp());
  await app.press(app.t('voice:listen'));
  await app.expectText(app.t('voice:problems.permissionDenied.title'));
  await capture('voice-permission-denied');
});
