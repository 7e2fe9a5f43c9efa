// Pre- and post-processing for MediaPipe's pose landmark model, which expects an upright, centred body.
// The functions are worklets, since the phone calls them on the camera's thread. Worklets are not
// hoisted, so each is defined before its callers.
import type { BodySide, FrameSize, Landmark, Pose } from './pose';

/** The upright camera frame that the phone tracks on. */
export const TRACKING_FRAME_SIZE: FrameSize = { width: 360, height: 480 };

export const MODEL_INPUT_SIZE = 256;
export const CHANNEL_COUNT = 3;

/** x, y, z, and the logits of visibility and presence. */
const VALUES_PER_LANDMARK = 5;
const LANDMARK_OUTPUT_LENGTH = 39 * VALUES_PER_LANDMARK;
const NOSE_INDEX = 0;
/** Each right joint follows its left one. */
const LEFT_INDEXES = { shoulder: 11, elbow: 13, wrist: 15, hip: 23, knee: 25, ankle: 27 };
const BODY_CENTER_INDEX = 33;
/** The point beyond the head on the circle that encloses the body. */
const BODY_TOP_INDEX = 34;

const CROP_MARGIN_RATIO = 1.25;
const MIN_CROP_SIZE = 48;
const MIN_PRESENCE = 0.5;

/** Tried in turn while nobody is tracked: standing, standing far away, and lying either way. */
const SEARCH_WINDOWS = [
  { scale: 1, rotation: 0 },
  { scale: 0.6, rotation: 0 },
  { scale: 0.9, rotation: Math.PI / 2 },
  { scale: 0.9, rotation: -Math.PI / 2 },
] as const;

/** A square in the frame's pixels. */
export interface Crop {
  centerX: number;
  centerY: number;
  size: number;
  /** Radians, clockwise. */
  rotation: number;
}

export interface Tracker {
  /** The part of the next frame that the model gets. */
  crop: Crop;
  /** The index of the search window that `crop` is, or null while `crop` follows a body. */
  searchIndex: number | null;
}

export function startSearch({ width, height }: FrameSize, searchIndex = 0): Tracker {
  'worklet';
  const { scale, rotation } = SEARCH_WINDOWS[searchIndex] ?? SEARCH_WINDOWS[0];
  const size = scale * Math.max(width, height);
  return { searchIndex, crop: { centerX: width / 2, centerY: height / 2, size, rotation } };
}

/** Samples `crop` from interleaved RGB `pixels` into values from 0 to 1. Outside the frame is black. */
export function createModelInput(
  pixels: Uint8Array,
  { width, height }: FrameSize,
  crop: Crop,
): Float32Array<ArrayBuffer> {
  'worklet';
  const input = new Float32Array(MODEL_INPUT_SIZE * MODEL_INPUT_SIZE * CHANNEL_COUNT);
  const stepX = (Math.cos(crop.rotation) * crop.size) / MODEL_INPUT_SIZE;
  const stepY = (Math.sin(crop.rotation) * crop.size) / MODEL_INPUT_SIZE;
  const firstOffset = (1 - MODEL_INPUT_SIZE) / 2;

  // Nearest-neighbour sampling without function calls, since Hermes interprets this loop for every frame.
  let inputIndex = 0;
  for (let row = 0; row < MODEL_INPUT_SIZE; row++) {
    let x = crop.centerX + firstOffset * stepX - (firstOffset + row) * stepY;
    let y = crop.centerY + firstOffset * stepY + (firstOffset + row) * stepX;
    for (let column = 0; column < MODEL_INPUT_SIZE; column++) {
      if (x >= 0 && x < width && y >= 0 && y < height) {
        const pixelIndex = ((y | 0) * width + (x | 0)) * CHANNEL_COUNT;
        input[inputIndex] = (pixels[pixelIndex] ?? 0) / 255;
        input[inputIndex + 1] = (pixels[pixelIndex + 1] ?? 0) / 255;
        input[inputIndex + 2] = (pixels[pixelIndex + 2] ?? 0) / 255;
      }
      inputIndex += CHANNEL_COUNT;
      x += stepX;
      y += stepY;
    }
  }
  return input;
}

function readLandmark(values: Float32Array, index: number, crop: Crop): Landmark {
  'worklet';
  const [inputX = 0, inputY = 0, , visibilityLogit = 0] = values.subarray(index * VALUES_PER_LANDMARK);
  const offsetX = (inputX / MODEL_INPUT_SIZE - 0.5) * crop.size;
  const offsetY = (inputY / MODEL_INPUT_SIZE - 0.5) * crop.size;
  return {
    x: crop.centerX + offsetX * Math.cos(crop.rotation) - offsetY * Math.sin(crop.rotation),
    y: crop.centerY + offsetX * Math.sin(crop.rotation) + offsetY * Math.cos(crop.rotation),
    visibility: 1 / (1 + Math.exp(-visibilityLogit)),
  };
}

function readBodySide(values: Float32Array, indexOffset: number, crop: Crop): BodySide {
  'worklet';
  return {
    shoulder: readLandmark(values, LEFT_INDEXES.shoulder + indexOffset, crop),
    elbow: readLandmark(values, LEFT_INDEXES.elbow + indexOffset, crop),
    wrist: readLandmark(values, LEFT_INDEXES.wrist + indexOffset, crop),
    hip: readLandmark(values, LEFT_INDEXES.hip + indexOffset, crop),
    knee: readLandmark(values, LEFT_INDEXES.knee + indexOffset, crop),
    ankle: readLandmark(values, LEFT_INDEXES.ankle + indexOffset, crop),
  };
}

function readNextCrop(values: Float32Array, crop: Crop): Crop {
  'worklet';
  const center = readLandmark(values, BODY_CENTER_INDEX, crop);
  const top = readLandmark(values, BODY_TOP_INDEX, crop);
  return {
    centerX: center.x,
    centerY: center.y,
    size: 2 * CROP_MARGIN_RATIO * Math.hypot(top.x - center.x, top.y - center.y),
    rotation: Math.atan2(top.x - center.x, center.y - top.y),
  };
}

/** A crop that has collapsed, grown without bound or left the frame would never find the body again. */
function isCropUsable({ centerX, centerY, size }: Crop, { width, height }: FrameSize): boolean {
  'worklet';
  // The hips of someone close to the camera are below the frame.
  const isInside = centerX >= 0 && centerX <= width && centerY >= 0 && centerY <= 2 * height;
  return isInside && size >= MIN_CROP_SIZE && size <= 5 * Math.max(width, height);
}

/** Turns the model's `outputs` for `tracker.crop` into a pose and the tracker of the next frame. */
export function readModelOutputs(
  outputs: readonly Float32Array[],
  { crop, searchIndex }: Tracker,
  frameSize: FrameSize,
): { pose: Pose | null; tracker: Tracker } {
  'worklet';
  const values = outputs.find((output) => output.length === LANDMARK_OUTPUT_LENGTH);
  const presence = outputs.find((output) => output.length === 1)?.[0];
  if (values === undefined || presence === undefined) {
    throw new RangeError(`outputs must include tensors of length ${LANDMARK_OUTPUT_LENGTH} and 1`);
  }

  const nextCrop = readNextCrop(values, crop);
  if (presence < MIN_PRESENCE || !isCropUsable(nextCrop, frameSize)) {
    const nextIndex = searchIndex === null ? 0 : (searchIndex + 1) % SEARCH_WINDOWS.length;
    return { pose: null, tracker: startSearch(frameSize, nextIndex) };
  }

  const tracker = { crop: nextCrop, searchIndex: null };
  // Landmarks from a search window are accurate enough only to aim the next crop.
  if (searchIndex !== null) return { pose: null, tracker };
  const nose = readLandmark(values, NOSE_INDEX, crop);
  return {
    pose: { nose, left: readBodySide(values, 0, crop), right: readBodySide(values, 1, crop) },
    tracker,
  };
}
