import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './PanelControls';
import type { BodyAction } from '../challenge/generateActionPose';
import type { FakePoseCamera } from '../fakePoseCamera';

const ACTION_LABELS: [BodyAction, string][] = [
  ['fullReps', 'Full reps'],
  ['halfReps', 'Half reps'],
  ['rest', 'Hold still'],
  ['tooClose', 'Too close'],
  ['absent', 'Leave the frame'],
];

export function ChallengeSection({ camera }: { camera: FakePoseCamera }): ReactNode {
  const liveAction = useStore(camera.activity, (activity) => activity.liveAction);
  return (
    <PanelSection title="In front of the challenge camera">
      {ACTION_LABELS.map(([action, label]) => (
        <PanelButton
          key={action}
          label={label}
          isActive={action === liveAction}
          onPress={() => camera.setLiveAction(action)}
        />
      ))}
      <PanelButton label="Camera error" onPress={camera.emitError} />
    </PanelSection>
  );
}
