import { ApiError } from '@dayring/core/api/apiError';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { Photo } from '../../services/photoPicker/photoPicker';

export type PhotoKind = 'plate' | 'label';

export type PhotoFailureReason =
  | 'nothingFound'
  | 'needsConnection'
  | 'proRequired'
  | 'quotaExceeded'
  | 'photoTooLarge'
  | 'photoUnreadable'
  | 'unexpected';

/** Resolves to null when the photo does not show what was asked for. */
export type RecognizePhoto<Result> = (photo: Photo) => Promise<Result | null>;

type RecognitionState<Result> =
  | { status: 'idle' }
  | { status: 'processing'; photo: Photo }
  | { status: 'failed'; photo: Photo; reason: PhotoFailureReason }
  | { status: 'recognized'; photo: Photo; result: Result };

interface PhotoRecognition<Result> {
  state: RecognitionState<Result>;
  submitPhoto: (photo: Photo) => void;
  discardPhoto: () => void;
}

export function usePhotoRecognition<Result>(
  recognizePhoto: RecognizePhoto<Result>,
): PhotoRecognition<Result> {
  const { haptics } = useServices();
  const mutation = useMutation({
    mutationFn: recognizePhoto,
    onSettled: (result) => haptics.play(result ? 'success' : 'error'),
    // The photo leaves memory with its screen.
    gcTime: 0,
  });

  function getState(): RecognitionState<Result> {
    if (mutation.isIdle) return { status: 'idle' };
    const photo = mutation.variables;
    if (mutation.isPending) return { status: 'processing', photo };
    if (mutation.isError) return { status: 'failed', photo, reason: getFailureReason(mutation.error) };
    if (mutation.data === null) return { status: 'failed', photo, reason: 'nothingFound' };
    return { status: 'recognized', photo, result: mutation.data };
  }

  return { state: getState(), submitPhoto: mutation.mutate, discardPhoto: mutation.reset };
}

function getFailureReason(error: Error): PhotoFailureReason {
  if (!(error instanceof ApiError)) return 'unexpected';
  switch (error.code) {
    case 'needsConnection':
    case 'proRequired':
    case 'quotaExceeded':
      return error.code;
    case 'requestTooLarge':
      return 'photoTooLarge';
    case 'refused':
      return error.refusal === 'photoTooLarge' ? 'photoTooLarge' : 'photoUnreadable';
    default:
      return 'unexpected';
  }
}
