import { getMonth } from '@dayring/core/time/localDate';
import { FlashList } from '@shopify/flash-list';
import { chunk, groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BodyPhotoImage } from './BodyPhotoImage';
import { spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { usePhotoWeightKg } from '../../hooks/bodyDiary/useBodyPhotos';
import type { BodyPhoto } from '../../hooks/bodyDiary/useBodyPhotos';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLUMN_COUNT = 3;

interface PhotoGridProps {
  photos: readonly BodyPhoto[];
  onOpen: (photo: BodyPhoto) => void;
}

export function PhotoGrid({ photos, onOpen }: PhotoGridProps): ReactNode {
  const { formatDate } = useFormat();
  const rows = Object.entries(groupBy(photos, ({ date }) => getMonth(date))).flatMap(([month, monthPhotos]) =>
    chunk(monthPhotos, COLUMN_COUNT).map((rowPhotos, rowIndex) => ({ month, rowIndex, rowPhotos })),
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ month, rowIndex }) => `${month}/${rowIndex}`}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      renderItem={({ item: { month, rowIndex, rowPhotos } }) => (
        <>
          {rowIndex === 0 && (
            <Text role="heading" variant="cardTitle" style={styles.month}>
              {formatDate(`${month}-01`, 'monthYear')}
            </Text>
          )}
          <Row align="flex-start">
            {rowPhotos.map((photo) => (
              <PhotoCell key={photo.id} photo={photo} onPress={() => onOpen(photo)} />
            ))}
          </Row>
        </>
      )}
    />
  );
}

function PhotoCell({ photo, onPress }: { photo: BodyPhoto; onPress: () => void }): ReactNode {
  const { t } = useTranslation('bodyDiary');
  const { formatDate, formatMeasure } = useFormat();
  const weightKg = usePhotoWeightKg(photo);
  return (
    <Touchable
      aria-label={t('photoLabel', { date: formatDate(photo.date, 'full') })}
      onPress={onPress}
      style={styles.cell}
    >
      <BodyPhotoImage photo={photo} aria-hidden style={styles.image} />
      <Text variant="captionStrong">{formatDate(photo.date, 'dayMonth')}</Text>
      {weightKg !== undefined && (
        <Text variant="caption" color="textSecondary">
          {formatMeasure('bodyWeight', weightKg)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  month: { padding: spacing.xs, paddingTop: spacing.md },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs },
  image: { aspectRatio: 3 / 4, marginBottom: spacing.xs },
});
