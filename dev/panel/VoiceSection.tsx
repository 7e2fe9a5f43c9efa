import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';

import { PanelButton, PanelNote, PanelSection } from './PanelControls';
import type { FakeSpeech } from '../fakeSpeech';

export function VoiceSection({ speech }: { speech: FakeSpeech }): ReactNode {
  const { isListening, spokenText, failure } = useStore(speech.activity);
  const [transcript, setTranscript] = useState('add a glass of water');

  function changeTranscript(text: string): void {
    setTranscript(text);
    speech.emitInterimTranscript(text);
  }

  return (
    <PanelSection title="Voice">
      <PanelNote>
        {isListening ? 'Listening. Type what you say, and press Enter.' : 'Tap the app’s microphone first.'}
      </PanelNote>
      <TextInput
        aria-label="Transcript"
        value={transcript}
        onChangeText={changeTranscript}
        onSubmitEditing={() => speech.emitFinalTranscript(transcript)}
        style={styles.input}
      />
      <PanelButton label="Say it" onPress={() => speech.emitFinalTranscript(transcript)} />
      <PanelButton
        label="No language pack"
        isActive={failure !== null}
        onPress={() => speech.activity.setState({ failure: failure === null ? 'languageMissing' : null })}
      />
      {spokenText !== null && <PanelNote>Spoken: {spokenText}</PanelNote>}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  input: { width: '100%', padding: 10, borderRadius: 10, color: '#FFFFF0', backgroundColor: '#403C36' },
});
