import type { ReactNode } from 'react';

import { FramingAdvice } from './FramingAdvice';
import { PhotoFailure } from './PhotoFailure';
import { PhotoProcessing } from './PhotoProcessing';
import {
  type PhotoKind,
  type RecognizePhoto,
  usePhotoRecognition,
} from '../../hooks/photo/usePhotoRecognition';
import { usePickPhoto } from '../../hooks/photo/usePickPhoto';
import type { Photo, PhotoSource } from '../../services/photoPicker/photoPicker';
import type { Action } from '../ui/Button';

// Small print needs more pixels than a plate does.
const MAX_SIDE_PIXELS: Record<PhotoKind, number> = { plate: 1024, label: 1600 };

export interface PhotoResultProps<Result> {
  photo: Photo;
  result: Result;
  onRetake: () => void;
}

interface PhotoFlowProps<Result> {
  kind: PhotoKind;
  recognizePhoto: RecognizePhoto<Result>;
  /** Returns a `PhotoScreen`. */
  renderResult: (props: PhotoResultProps<Result>) => ReactNode;
  /** Offered after a failure, beside search. */
  manualAction?: Action;
}

/** Every state from the framing advice to a recognized photo. */
export function PhotoFlow<Result>({
  kind,
  recognizePhoto,
  renderResult,
  manualAction,
}: PhotoFlowProps<Result>): ReactNode {
  const { state, submitPhoto, discardPhoto } = usePhotoRecognition(recognizePhoto);
  const pickPhoto = usePickPhoto(MAX_SIDE_PIXELS[kind]);

  async function capturePhoto(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source);
    if (photo !== null) submitPhoto(photo);
  }

  switch (state.status) {
    case 'idle':
      return <FramingAdvice kind={kind} onCapture={capturePhoto} />;
    case 'processing':
      return <PhotoProcessing kind={kind} photo={state.photo} onRetake={discardPhoto} />;
    case 'failed':
      return (
        <PhotoFailure
          kind={kind}
          photo={state.photo}
          reason={state.reason}
          manualAction={manualAction}
          onRetry={() => submitPhoto(state.photo)}
          onRetake={discardPhoto}
        />
      );
    case 'recognized':
      return renderResult({ photo: state.photo, result: state.result, onRetake: discardPhoto });
  }
}
