import type { TextBox } from '../textBox';

const CHARACTER_WIDTH = 16;
const LINE_HEIGHT = 36;

interface LayoutOptions {
  slope?: number;
  /** Characters of a cell that contains this text get a low confidence. */
  blurredText?: string;
}

/** Turns monospaced `text` into the recognizer's output. Two or more spaces separate boxes. */
export function layOutText(text: string, { slope = 0, blurredText }: LayoutOptions = {}): TextBox[] {
  return text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+( \S+)*/g)].map(({ 0: cell, index }) => {
      const left = index * CHARACTER_WIDTH - slope * lineIndex * LINE_HEIGHT;
      const right = left + cell.length * CHARACTER_WIDTH;
      const confidence = blurredText !== undefined && cell.includes(blurredText) ? 0.4 : 1;
      const characters = [...cell].map((character, offset) => ({
        text: character,
        x: left + (offset + 0.5) * CHARACTER_WIDTH,
        confidence,
      }));
      return {
        characters,
        left,
        right,
        y: lineIndex * LINE_HEIGHT + (slope * (left + right)) / 2,
        height: LINE_HEIGHT,
        slope,
      };
    }),
  );
}
