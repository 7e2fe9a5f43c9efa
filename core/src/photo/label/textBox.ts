/** A character and its horizontal position in the photo, in pixels. */
export interface RecognizedCharacter {
  text: string;
  x: number;
  /** The recognizer's probability, from 0 to 1. */
  confidence: number;
}

/** A run of text on one line of an upright photo. Coordinates are pixels, and y grows downwards. */
export interface TextBox {
  characters: RecognizedCharacter[];
  left: number;
  right: number;
  /** The y of the box's centre. */
  y: number;
  height: number;
  /** The change in y for each pixel in x. */
  slope: number;
}
