import { type Pose, transformPose } from '@dayring/core/challenge/pose';
import {
  createModelInput,
  type Crop,
  readModelOutputs,
  startSearch,
  TRACKING_FRAME_SIZE,
} from '@dayring/core/challenge/poseTracker';
import modelAssetId from '@mediapipe/pose/pose_landmark_lite.tflite';
import { Asset } from 'expo-asset';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import { Camera, CommonResolutions, type Frame, useFrameOutput } from 'react-native-vision-camera';
import { type GPUFrame, type Resizer, useResizer } from 'react-native-vision-camera-resizer';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import type { PoseCamera, PoseCameraProps } from './poseCamera';

async function loadModel(): Promise<TfliteModel> {
  // The library opens its source as a URL, which an asset of an Android release build does not have.
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (localUri === null) throw new Error('The pose model has no localUri after downloadAsync');
  return loadTensorflowModel({ url: localUri }, []);
}

/** Disposes of `frame` and its resized copy even on failure, since the camera stalls while they are held. */
function extractModelInput(frame: Frame, resizer: Resizer, crop: Crop): ArrayBuffer {
  'worklet';
  let resizedFrame: GPUFrame | undefined;
  try {
    resizedFrame = resizer.resize(frame);
    return createModelInput(new Uint8Array(resizedFrame.getPixelBuffer()), TRACKING_FRAME_SIZE, crop).buffer;
  } finally {
    resizedFrame?.dispose();
    frame.dispose();
  }
}

/** Inside the component, the React Compiler would turn the `map` callback into a non-worklet function. */
function runModel(model: TfliteModel, input: ArrayBuffer): Float32Array[] {
  'worklet';
  return model.runSync([input]).map((output) => new Float32Array(output));
}

function DevicePoseView({ onFrame, onError }: PoseCameraProps): ReactNode {
  useKeepAwake();
  const [model, setModel] = useState<TfliteModel>();
  const [sharedTracker] = useState(() => createSynchronizable(startSearch(TRACKING_FRAME_SIZE)));
  // The resizer also turns the frame upright. It cannot crop a region, so `createModelInput` does.
  const { resizer, error: resizerError } = useResizer({
    ...TRACKING_FRAME_SIZE,
    channelOrder: 'rgb',
    dataType: 'uint8',
    scaleMode: 'cover',
    pixelLayout: 'interleaved',
  });

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    loadModel().then(setModel, (error: Error) => reportError(error));
  }, []);
  useEffect(() => {
    if (resizerError !== undefined) reportError(resizerError);
  }, [resizerError]);

  // In the default mirror mode, the front camera's preview is mirrored and its frames are not.
  function reportPose(pose: Pose | null, timeMs: number): void {
    const mirroredPose = pose && transformPose(pose, ({ x }) => ({ x: TRACKING_FRAME_SIZE.width - x }));
    onFrame({ ...TRACKING_FRAME_SIZE, timeMs, pose: mirroredPose });
  }

  function reportFailure(message: string): void {
    onError(new Error(message));
  }

  function analyzeFrame(frame: Frame): void {
    'worklet';
    if (model === undefined || resizer === undefined) {
      frame.dispose();
      return;
    }
    // `frame.timestamp` is in seconds on iOS and in nanoseconds on Android.
    const timeMs = performance.now();
    try {
      const tracker = sharedTracker.getBlocking();
      const input = extractModelInput(frame, resizer, tracker.crop);
      const result = readModelOutputs(runModel(model, input), tracker, TRACKING_FRAME_SIZE);
      sharedTracker.setBlocking(result.tracker);
      scheduleOnRN(reportPose, result.pose, timeMs);
    } catch (error) {
      // The library would only log it, and the user would wait for a pose forever.
      scheduleOnRN(reportFailure, String(error));
    }
  }

  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    onFrame: analyzeFrame,
    // Frames are dropped by design while the model runs, and the library would warn of each.
    onFrameDropped: () => undefined,
  });

  return (
    <Camera
      isActive
      device="front"
      outputs={[frameOutput]}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView cannot be clipped to rounded corners.
      implementationMode="compatible"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const devicePoseCamera: PoseCamera = { View: DevicePoseView };
