import { type AttemptStatus, getAttemptStatus, selectCue } from '@dayring/core/challenge/attemptStatus';
import type { Movement } from '@dayring/core/challenge/challenge';
import {
  advanceAttempt,
  createLiveAttempt,
  finishAttempt,
  isUnderWay,
  type LiveAttempt,
} from '@dayring/core/challenge/liveAttempt';
import type { PoseFrame } from '@dayring/core/challenge/pose';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useSpeakCue } from './useSpeakCue';
import { useAppStateChange } from '../app/useAppStateChange';

interface LiveAttemptControls {
  status: AttemptStatus;
  addFrame: (frame: PoseFrame) => void;
  /** Ends an attempt that is under way, with the reps that it has. */
  finishEarly: () => void;
}

/** Runs one attempt. A frame re-renders the caller only when it changes `status`. */
export function useLiveAttempt(
  movement: Movement,
  onFinish: (attempt: LiveAttempt) => void,
): LiveAttemptControls {
  const [store] = useState(() => createStore(() => createLiveAttempt(movement)));
  const status = useStore(store, useShallow(getAttemptStatus));
  const speakCue = useSpeakCue(movement);

  const handleChange = useEffectEvent((attempt: LiveAttempt, previous: LiveAttempt) => {
    const cue = selectCue(getAttemptStatus(previous), getAttemptStatus(attempt));
    if (cue !== null) speakCue(cue);
    if (cue?.kind === 'finished') onFinish(attempt);
  });
  useEffect(() => store.subscribe((attempt, previous) => handleChange(attempt, previous)), [store]);

  function finishEarly(): void {
    if (isUnderWay(store.getState().phase)) store.setState(finishAttempt);
  }

  // The system may end an app in the background, which would lose the reps.
  useAppStateChange((appState) => {
    if (appState === 'background') finishEarly();
  });

  return {
    status,
    finishEarly,
    addFrame: (frame) => store.setState((attempt) => advanceAttempt(attempt, frame)),
  };
}
