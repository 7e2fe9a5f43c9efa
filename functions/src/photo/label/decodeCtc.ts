export interface DecodedCharacter {
  text: string;
  /** The position along the line, from 0 to 1. */
  fraction: number;
  confidence: number;
}

const BLANK_CLASS_INDEX = 0;

/** Decodes the most likely path. `probabilities` holds the blank and then `alphabet` for each frame. */
export function decodeCtc(probabilities: Float32Array, alphabet: string): DecodedCharacter[] {
  const classCount = alphabet.length + 1;
  const frameCount = probabilities.length / classCount;
  const characters: DecodedCharacter[] = [];
  let previousClassIndex = BLANK_CLASS_INDEX;

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const frame = probabilities.subarray(frameIndex * classCount, (frameIndex + 1) * classCount);
    const confidence = Math.max(...frame);
    const classIndex = frame.indexOf(confidence);
    const repeatedCharacter = classIndex === previousClassIndex ? characters.at(-1) : undefined;
    previousClassIndex = classIndex;

    if (classIndex === BLANK_CLASS_INDEX) continue;
    if (repeatedCharacter === undefined) {
      characters.push({
        text: alphabet.charAt(classIndex - 1),
        fraction: (frameIndex + 0.5) / frameCount,
        confidence,
      });
    } else {
      repeatedCharacter.confidence = Math.max(repeatedCharacter.confidence, confidence);
    }
  }
  return characters;
}
