import { attemptAsync } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import type { Photo, PhotoSource } from '../../services/photoPicker/photoPicker';
import { showErrorToast } from '../app/showToast';
import { usePermission } from '../app/usePermission';

/** The returned function resolves to null after a cancellation, a refused permission or a failure that it has shown. */
export function usePickPhoto(maxSidePixels: number): (source: PhotoSource) => Promise<Photo | null> {
  const { t } = useTranslation('photo');
  const { photoPicker } = useServices();
  const camera = usePermission('camera');

  return async (source) => {
    if (source === 'camera' && (await camera.requestPermission()) !== 'granted') return null;
    const [error, photo] = await attemptAsync(() => photoPicker.pickPhoto(source, maxSidePixels));
    if (error !== null) showErrorToast(t('pickFailed'));
    return photo;
  };
}
