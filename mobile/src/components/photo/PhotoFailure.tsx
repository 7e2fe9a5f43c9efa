import {
  DAILY_PHOTO_QUOTA,
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_PIXEL_COUNT,
} from '@dayring/core/photo/photoUpload';
import antennaArt from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import cameraArt from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import magnifierArt from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import pictureArt from '@lobehub/fluent-emoji-3d/assets/1f5bc-fe0f.webp';
import thinkingArt from '@lobehub/fluent-emoji-3d/assets/1f914.webp';
import hourglassArt from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoScreen } from './PhotoScreen';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { useProAccess } from '../../hooks/billing/useProAccess';
import type { PhotoFailureReason, PhotoKind } from '../../hooks/photo/usePhotoRecognition';
import { useSearchInstead } from '../../hooks/photo/useSearchInstead';
import type { Photo } from '../../services/photoPicker/photoPicker';
import { ProLockedState } from '../billing/ProLockedState';
import { type Action, Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StateMessage } from '../ui/StateMessage';

const FAILURES: Record<PhotoFailureReason, { art: number; actionName: 'retry' | 'retake' | 'search' }> = {
  nothingFound: { art: magnifierArt, actionName: 'retake' },
  needsConnection: { art: antennaArt, actionName: 'retry' },
  proRequired: { art: cameraArt, actionName: 'retry' },
  quotaExceeded: { art: hourglassArt, actionName: 'search' },
  photoTooLarge: { art: pictureArt, actionName: 'retake' },
  photoUnreadable: { art: pictureArt, actionName: 'retake' },
  unexpected: { art: thinkingArt, actionName: 'retry' },
};

const LIMITS = {
  quota: DAILY_PHOTO_QUOTA,
  megabytes: MAX_PHOTO_BYTE_COUNT / 1e6,
  megapixels: MAX_PHOTO_PIXEL_COUNT / 1e6,
};

interface PhotoFailureProps {
  kind: PhotoKind;
  photo: Photo;
  reason: PhotoFailureReason;
  manualAction?: Action;
  onRetry: () => void;
  onRetake: () => void;
}

/** Says why a photo gave no result. The photo is kept for a retry, and search is always one tap away. */
export function PhotoFailure({
  kind,
  photo,
  reason,
  manualAction,
  onRetry,
  onRetake,
}: PhotoFailureProps): ReactNode {
  const { t } = useTranslation(['photo', 'common']);
  const { isPro } = useProAccess();
  const isNarrow = useIsNarrowScreen();
  const search = useSearchInstead();
  const { art, actionName } = FAILURES[reason];
  const actions = {
    retry: { label: t('common:retry'), onPress: onRetry },
    retake: { label: t('tryAnother'), onPress: onRetake },
    search,
  };
  const messageKey =
    reason === 'nothingFound' ? (`kinds.${kind}.nothingFound` as const) : (`failures.${reason}` as const);
  const Message = isNarrow ? Notice : StateMessage;

  return (
    <PhotoScreen
      photo={photo}
      onRetake={onRetake}
      footer={manualAction && <Button variant="secondary" {...manualAction} />}
    >
      {reason === 'proRequired' && !isPro ? (
        <ProLockedState feature={kind} isCompact={isNarrow} secondaryAction={search} />
      ) : (
        <Message
          art={art}
          title={t(`${messageKey}.title`)}
          message={t(`${messageKey}.message`, LIMITS)}
          action={actions[actionName]}
          secondaryAction={actionName === 'search' ? undefined : search}
        />
      )}
    </PhotoScreen>
  );
}
