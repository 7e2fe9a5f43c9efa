import cameraArt from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPhotoButtons } from './AddPhotoButtons';
import { PhotoComparison } from './PhotoComparison';
import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';
import { useBodyPhotos } from '../../hooks/bodyDiary/useBodyPhotos';
import { Button } from '../ui/Button';
import { ListScreen, Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SkeletonList } from '../ui/Skeleton';
import { StateMessage } from '../ui/StateMessage';

/** The unlocked diary. Its views are not routes, so that one lock covers them all. */
export function BodyPhotoGallery(): ReactNode {
  const { t } = useTranslation('bodyDiary');
  const photos = useBodyPhotos();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const [isComparing, setIsComparing] = useState(false);
  const header = <ScreenHeader title={t('title')} subtitle={t('tileCaption')} />;
  if (photos === undefined)
    return (
      <Screen header={header}>
        <SkeletonList />
      </Screen>
    );

  const [latestPhoto, earliestPhoto] = [photos[0], photos.at(-1)];
  if (latestPhoto === undefined || earliestPhoto === undefined) {
    return (
      <Screen header={header} footer={<AddPhotoButtons />}>
        <StateMessage art={cameraArt} title={t('empty.title')} message={t('empty.message')} />
      </Screen>
    );
  }

  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  if (openPhoto) return <PhotoViewer photo={openPhoto} onClose={() => setOpenPhotoId(null)} />;
  if (isComparing) {
    return (
      <PhotoComparison
        photos={photos}
        initialBefore={earliestPhoto}
        initialAfter={latestPhoto}
        onClose={() => setIsComparing(false)}
      />
    );
  }

  const footer = (
    <>
      {photos.length > 1 && (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('comparison.title')}
          onPress={() => setIsComparing(true)}
        />
      )}
      <AddPhotoButtons />
    </>
  );
  return (
    <ListScreen header={header} footer={footer}>
      <PhotoGrid photos={photos} onOpen={({ id }) => setOpenPhotoId(id)} />
    </ListScreen>
  );
}
