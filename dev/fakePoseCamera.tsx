import { getWeekId } from '@dayring/core/arena/week';
import { getWeekMovement } from '@dayring/core/challenge/challenge';
import type { Pose } from '@dayring/core/challenge/pose';
import { TRACKING_FRAME_SIZE } from '@dayring/core/challenge/poseTracker';
import { getLocalDate } from '@dayring/core/time/localDate';
import type { Clock } from '@dayring/mobile/src/services/clock/clock';
import type { PoseCamera, PoseCameraProps } from '@dayring/mobile/src/services/poseCamera/poseCamera';
import { type ReactNode, useEffect } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { type BodyAction, generateActionPose } from './challenge/generateActionPose';
import { Silhouette } from './challenge/Silhouette';

const FRAME_INTERVAL_MS = 50;

interface CameraActivity {
  /** What the body does in real time. Null stops the frames, and with them the attempt's clock. */
  liveAction: BodyAction | null;
  pose: Pose | null;
}

export interface FakePoseCamera extends PoseCamera {
  activity: StoreApi<CameraActivity>;
  setLiveAction(action: BodyAction | null): void;
  /** Delivers `durationMs` of frames at once. */
  playAction(action: BodyAction, durationMs: number): void;
  emitError(): void;
}

/** Generates the landmarks of someone who does the week's movement. The app's own counter counts them. */
export function createFakePoseCamera(clock: Clock): FakePoseCamera {
  const activity = createStore<CameraActivity>(() => ({ liveAction: 'fullReps', pose: null }));
  const listeners = new Set<PoseCameraProps>();
  let timeMs = 0;

  function emitFrame(action: BodyAction, elapsedMs: number): void {
    const movement = getWeekMovement(getWeekId(getLocalDate(clock.getNow())));
    const pose = generateActionPose(movement, action, elapsedMs);
    timeMs += FRAME_INTERVAL_MS;
    activity.setState({ pose });
    listeners.forEach(({ onFrame }) => onFrame({ ...TRACKING_FRAME_SIZE, timeMs, pose }));
  }

  function FakePoseView(props: PoseCameraProps): ReactNode {
    const { liveAction, pose } = useStore(activity);
    useEffect(() => {
      listeners.add(props);
      return () => void listeners.delete(props);
    }, [props]);
    useEffect(() => {
      if (liveAction === null) return;
      const timer = setInterval(() => emitFrame(liveAction, timeMs), FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [liveAction]);
    return <Silhouette pose={pose} />;
  }

  return {
    View: FakePoseView,
    activity,
    setLiveAction: (liveAction) => activity.setState({ liveAction }),
    playAction(action, durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS)
        emitFrame(action, elapsedMs);
    },
    emitError: () => listeners.forEach(({ onError }) => onError(new Error('The camera is in use'))),
  };
}
