import { ENGLISH_VOICE } from './english';
import { RUSSIAN_VOICE } from './russian';
import type { VoiceGrammar } from './voiceGrammar';

/** Returns one part of the grammar in every language. */
export function listVoiceParts<Part extends keyof VoiceGrammar>(part: Part): VoiceGrammar[Part][] {
  return [ENGLISH_VOICE[part], RUSSIAN_VOICE[part]];
}
