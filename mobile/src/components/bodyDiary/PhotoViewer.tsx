import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BodyPhotoImage } from './BodyPhotoImage';
import { radius, spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { useHardwareBack } from '../../hooks/app/useHardwareBack';
import { useBodyPhotoActions, usePhotoWeightKg } from '../../hooks/bodyDiary/useBodyPhotos';
import type { BodyPhoto } from '../../hooks/bodyDiary/useBodyPhotos';
import { PastDateSheet } from '../diary/PastDateSheet';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { ListScreen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function PhotoViewer({ photo, onClose }: { photo: BodyPhoto; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['bodyDiary', 'common']);
  const { formatDate, formatMeasure } = useFormat();
  const { changeDate, removePhoto } = useBodyPhotoActions();
  const weightKg = usePhotoWeightKg(photo);
  const [dialog, setDialog] = useState<'date' | 'deletion' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const date = formatDate(photo.date, 'full');
  useHardwareBack(onClose);

  const header = (
    <ScreenHeader
      title={date}
      subtitle={weightKg === undefined ? undefined : formatMeasure('bodyWeight', weightKg)}
      onBack={onClose}
      actions={
        <IconButton icon="trash-outline" label={t('common:delete')} onPress={() => setDialog('deletion')} />
      }
    />
  );

  return (
    <ListScreen
      header={header}
      footer={
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={t('changeDate')}
          onPress={() => setDialog('date')}
        />
      }
    >
      <BodyPhotoImage
        photo={photo}
        contentFit="contain"
        accessible
        role="img"
        aria-label={t('photoLabel', { date })}
        style={styles.image}
      />
      {dialog === 'date' && (
        <PastDateSheet
          title={t('changeDate')}
          date={photo.date}
          onSelect={(newDate) => changeDate(photo, newDate).then(closeDialog)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'deletion' && (
        <ConfirmDialog
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => removePhoto(photo).then(onClose)}
          onCancel={closeDialog}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, marginHorizontal: spacing.lg, marginVertical: spacing.xs, borderRadius: radius.card },
});
