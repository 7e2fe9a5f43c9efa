import { putSetting } from '@dayring/core/settings/setting';
import { voiceLanguageSetting, voiceOnSetting } from '@dayring/core/voice/voiceSettings';
import { sumWaterMl } from '@dayring/core/water/waterLog';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MicrophoneButton } from './MicrophoneButton';
import { flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';

async function renderMicrophone(options?: Parameters<typeof renderScreen>[1]) {
  const rendered = await renderScreen(<MicrophoneButton />, options);
  const { speech } = rendered.services;

  async function pressButton(name: string) {
    await rendered.user.press(screen.getByRole('button', { name }));
    await flushUpdates();
  }
  async function speakTranscript(transcript: string) {
    await pressButton('Speak');
    await act(async () => speech.emitFinalTranscript(transcript));
    await flushUpdates();
  }
  const readWaterMl = async () => sumWaterMl(await rendered.diary.readDay(TODAY));
  return { ...rendered, speech, pressButton, speakTranscript, readWaterMl };
}

it('does not listen before a tap', async () => {
  const { speech } = await renderMicrophone();

  expect(speech.activity.getState().isListening).toBe(false);
});

it('runs what was heard on a second tap', async () => {
  const { speech, pressButton, readWaterMl } = await renderMicrophone();
  await pressButton('Speak');
  act(() => speech.emitInterimTranscript('add water'));

  await pressButton('Stop listening');

  expect(await readWaterMl()).toBe(250);
});

it('stops listening when the app goes to the background', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { speech, pressButton } = await renderMicrophone();
  await pressButton('Speak');

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

  expect(speech.activity.getState().isListening).toBe(false);
});

it('undoes a command from the screen', async () => {
  const { speakTranscript, pressButton, readWaterMl } = await renderMicrophone();
  await speakTranscript('add water');

  await pressButton('Undo');

  expect(await readWaterMl()).toBe(0);
});

it('undoes only the last command by voice', async () => {
  const { speakTranscript, readWaterMl } = await renderMicrophone();
  await speakTranscript('add water');
  await speakTranscript('add a bottle of water');

  await speakTranscript('undo');

  expect(await readWaterMl()).toBe(250);
});

it('speaks in the language of the voice setting', async () => {
  const { speech, speakTranscript } = await renderMicrophone({
    changes: [putSetting(voiceLanguageSetting, 'ru')],
  });

  await speakTranscript('какая завтра погода');

  expect(speech.activity.getState().spokenText).toBe('Извините, я не понял.');
});

it('is hidden while voice is off', async () => {
  await renderMicrophone({ changes: [putSetting(voiceOnSetting, false)] });

  expect(screen.queryByRole('button', { name: 'Speak' })).toBeNull();
});

it('hides itself with an explanation when the permission is refused', async () => {
  const { services, pressButton } = await renderMicrophone();
  services.permissions.setStatus('microphone', 'denied');

  await pressButton('Speak');

  expect(screen.queryByRole('button', { name: 'Speak' })).toBeNull();
  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
});
