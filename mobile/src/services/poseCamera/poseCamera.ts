import type { PoseFrame } from '@dayring/core/challenge/pose';
import type { ComponentType } from 'react';

export interface PoseCameraProps {
  /** Called for every analysed frame, with the landmarks where the preview shows them. */
  onFrame: (frame: PoseFrame) => void;
  /** Called when the camera or the model cannot run. */
  onError: (error: Error) => void;
}

/** Pose estimation on the front camera. No pixel leaves this service. */
export interface PoseCamera {
  /** The mirrored preview. It fills a parent with the aspect ratio of `TRACKING_FRAME_SIZE`. */
  View: ComponentType<PoseCameraProps>;
}
