import { expect } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** Sends a message from the chat, and waits for its reply or its failure. */
export async function sendMessage(app: AppDriver, text: string): Promise<void> {
  await app.fill(app.t('coach:composer.label'), text);
  await app.press(app.t('coach:composer.send'));
  await app.expectText(text);
  await expect(app.page.getByRole('progressbar', { name: app.t('coach:typing') })).toBeHidden({
    timeout: 20_000,
  });
}

export async function startListening(app: AppDriver): Promise<void> {
  await app.press(app.t('voice:listen'));
  await app.expectText(app.t('voice:listening'));
}

/** Taps the microphone, speaks `transcript` and falls silent. */
export async function speakTranscript(app: AppDriver, transcript: string): Promise<void> {
  await startListening(app);
  await app.control(({ services }, text) => services.speech.emitFinalTranscript(text), transcript);
}
